"""Registering an install as a device, and binding logins to it."""

import hmac
import secrets

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ghalla.auth.tokens import generate_token, hash_token
from ghalla.devices.models import Device, Enrollment
from ghalla.devices.schemas import BindingRequest, RegistrationRequest, RegistrationResponse
from ghalla.errors import ConflictError, ForbiddenError
from ghalla.stores.access import Caller
from ghalla.stores.audit import AuditAction, AuditEntry
from ghalla.stores.models import Branch
from ghalla.stores.versioning import lock_store

# No vowels, which could spell a word, and no characters that are confused in print.
PREFIX_ALPHABET = "BCDFGHJKMNPQRTVWXY"
PREFIX_LENGTH = 4


def register_device(caller: Caller, request: RegistrationRequest) -> RegistrationResponse:
    lock_store(caller.session, caller.store_id)
    branch = caller.get_row(Branch, request.branch_id)
    if not branch.is_active:
        raise ConflictError("branch_inactive", f"branch_id={branch.id} is deactivated")
    secret = generate_token()
    device = Device(
        store_id=caller.store_id,
        branch_id=branch.id,
        label=request.label,
        invoice_prefix=_generate_invoice_prefix(caller),
        secret_hash=hash_token(secret),
    )
    caller.session.add(device)
    caller.session.flush()
    audit_device_action(caller, device, AuditAction.DEVICE_REGISTERED)
    _enroll_caller(caller, device)
    return RegistrationResponse.model_validate({"device": device, "secret": secret})


def bind_login(caller: Caller, request: BindingRequest) -> Device:
    device = caller.session.scalar(caller.select_rows(Device).filter_by(id=request.device_id))
    if device is None or not _is_secret_accepted(device, request.secret):
        raise ForbiddenError(
            "device_not_permitted",
            f"device_id={request.device_id} is outside the member's branches or secret is wrong",
        )
    if not device.admits_role(caller.member.role):
        raise ForbiddenError("device_retired", f"device_id={device.id} is retired")
    _enroll_caller(caller, device)
    return device


def audit_device_action(caller: Caller, device: Device, action: AuditAction) -> None:
    caller.session.add(
        AuditEntry(
            store_id=device.store_id,
            action=action,
            actor_id=caller.member.id,
            branch_id=device.branch_id,
            device_id=device.id,
            subject=device.label,
        )
    )


def is_device_secret(secret: str, secret_hash: str) -> bool:
    return hmac.compare_digest(secret_hash, hash_token(secret))


def _is_secret_accepted(device: Device, secret: str | None) -> bool:
    if secret is None:
        return device.retired_at is not None
    return is_device_secret(secret, device.secret_hash)


def _enroll_caller(caller: Caller, device: Device) -> None:
    caller.login.device_id = device.id
    caller.session.execute(
        insert(Enrollment)
        .values(device_id=device.id, member_id=caller.member.id)
        .on_conflict_do_nothing()
    )
    audit_device_action(caller, device, AuditAction.SIGNED_IN)


def _generate_invoice_prefix(caller: Caller) -> str:
    """Draw at random: a counter would repeat a prefix after a restore from backup."""
    used_prefixes = set(
        caller.session.scalars(select(Device.invoice_prefix).filter_by(store_id=caller.store_id))
    )
    while True:
        prefix = "".join(secrets.choice(PREFIX_ALPHABET) for _ in range(PREFIX_LENGTH))
        if prefix not in used_prefixes:
            return prefix
