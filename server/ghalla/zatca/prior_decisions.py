"""Decisions that devices return to the server after a restore from backup.

ZATCA detects a duplicate for only 24 hours, so a replayed document could be reported twice.
"""

from datetime import timedelta

from sqlalchemy import Connection, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.devices.models import Device
from ghalla.stores.versioning import lock_store
from ghalla.zatca.client import ValidationResult, ZatcaMessage
from ghalla.zatca.models import Csid, PriorDecision, Submission
from ghalla.zatca.schemas import PriorDecisionData

MAX_HOLD_DURATION = timedelta(days=7)
"""After this, the documents of a device that has not returned are sent."""


def hold_all_queues(connection: Connection) -> None:
    """A document that is pending in a backup may since have been reported, or replaced."""
    connection.execute(update(Csid).values(held_until=get_current_time() + MAX_HOLD_DURATION))


def end_queue_hold(session: Session, device: Device) -> None:
    """Call it for each push: a device uploads its decisions before it pushes to a new epoch."""
    is_held = Csid.held_until.is_not(None)
    session.execute(
        update(Csid).where(Csid.device_id == device.id, is_held).values(held_until=None)
    )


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
