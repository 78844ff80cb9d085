"""Onboarding of a device with ZATCA. The key stays on the device, so it takes two requests."""

from dataclasses import dataclass

from sqlalchemy import select

from ghalla.config import CurrentSettings
from ghalla.devices.dependencies import BoundDevice
from ghalla.devices.models import EgsStatus
from ghalla.devices.registration import audit_device_action
from ghalla.errors import ConflictError
from ghalla.stores.access import DeviceManager
from ghalla.stores.audit import AuditAction
from ghalla.stores.versioning import lock_store
from ghalla.zatca.client import Credentials, CurrentZatcaClient, ZatcaRefusedError
from ghalla.zatca.credentials import decrypt_credentials, encrypt_credentials
from ghalla.zatca.models import Csid, CsidType
from ghalla.zatca.verification import VerifiedDocument, load_certificate, verify_document


@dataclass(frozen=True)
class DeviceOnboarding:
    caller: DeviceManager
    device: BoundDevice
    settings: CurrentSettings
    zatca_client: CurrentZatcaClient

    def request_compliance_certificate(self, otp: str, csr: str) -> str:
        self._check_preconditions()
        self.caller.session.commit()  # Release the connection before the network call.
        try:
            credentials = self.zatca_client.onboard_device(otp, csr)
        except ZatcaRefusedError:
            self._mark_failed()
            raise
        self._store_credentials(CsidType.COMPLIANCE, credentials)
        return credentials.certificate

    def request_production_certificate(self, xml_documents: list[str]) -> str:
        self._check_preconditions()
        documents = [verify_document(xml.encode()) for xml in xml_documents]
        compliance_credentials = self._load_compliance_credentials(documents[0].certificate)
        self.caller.session.commit()  # Release the connection before the network calls.
        try:
            for document in documents:
                self._check_compliance(compliance_credentials, document)
            credentials = self.zatca_client.request_production_credentials(compliance_credentials)
        except ZatcaRefusedError:
            self._mark_failed()
            raise
        self._store_credentials(CsidType.PRODUCTION, credentials)
        self.device.egs_status = EgsStatus.ONBOARDED
        certificate = load_certificate(credentials.certificate)
        self.device.certificate_expires_at = certificate.not_valid_after_utc
        audit_device_action(self.caller, self.device, AuditAction.DEVICE_ONBOARDED)
        return credentials.certificate

    def _check_preconditions(self) -> None:
        if self.device.retired_at:
            raise ConflictError("device_retired", f"device_id={self.device.id} is retired")
        if self.device.store.cr_number is None:
            raise ConflictError("cr_number_required", "the store has no cr_number")

    def _load_compliance_credentials(self, certificate: str) -> Credentials:
        csid = self.caller.session.scalar(
            select(Csid).filter_by(
                device_id=self.device.id, type=CsidType.COMPLIANCE, certificate=certificate
            )
        )
        if csid is None:
            raise ConflictError(
                "unknown_certificate", "documents are not signed with a compliance certificate"
            )
        return decrypt_credentials(self.settings, csid)

    def _check_compliance(self, credentials: Credentials, document: VerifiedDocument) -> None:
        result = self.zatca_client.check_compliance(credentials, document)
        if not result.is_accepted:
            texts = (message.text for message in result.messages)
            raise ZatcaRefusedError("compliance_failed", " ".join(texts))

    def _store_credentials(self, csid_type: CsidType, credentials: Credentials) -> None:
        session = self.caller.session
        lock_store(session, self.device.store_id)
        session.add(encrypt_credentials(self.settings, self.device, csid_type, credentials))

    def _mark_failed(self) -> None:
        lock_store(self.caller.session, self.device.store_id)
        if self.device.egs_status is EgsStatus.PENDING:
            self.device.egs_status = EgsStatus.FAILED
        self.caller.session.commit()  # The error that follows would roll the status back.
