"""Decisions that devices return to the server after a restore from backup.

ZATCA detects a duplicate for only 24 hours, so a replayed document could be reported twice.
"""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ghalla.devices.models import Device
from ghalla.stores.versioning import lock_store
from ghalla.zatca.client import ValidationResult, ZatcaMessage
from ghalla.zatca.models import PriorDecision, Submission
from ghalla.zatca.schemas import PriorDecisionData


def save_prior_decisions(
    session: Session, device: Device, decisions: list[PriorDecisionData]
) -> None:
    lock_store(session, device.store_id)
    origin = {"store_id": device.store_id, "device_id": device.id}
    rows = [decision.model_dump() | origin for decision in decisions]
    session.execute(insert(PriorDecision).on_conflict_do_nothing(), rows)


def find_prior_decision(session: Session, submission: Submission) -> ValidationResult | None:
    decision = session.get(PriorDecision, (submission.device_id, submission.document_id))
    if decision is None:
        return None
    messages = [ZatcaMessage.model_validate(message) for message in decision.messages]
    return ValidationResult(decision.is_accepted, messages)
