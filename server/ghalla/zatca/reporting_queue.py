"""One queue of pending documents for each certificate.

A worker leases a whole queue, so a device has at most one request in flight: its documents go
oldest first, and its failures occupy one thread. Every function that changes a queue, except
claim_queue, requires the store lock.
"""

from datetime import timedelta

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.zatca.client import ValidationResult
from ghalla.zatca.models import Csid, ReportingFault, Submission, ZatcaState

LEASE_DURATION = timedelta(minutes=1)
FIRST_RETRY_DELAY = timedelta(seconds=2)
MAX_BACKOFF_EXPONENT = 9
MAX_BLOCKING_ATTEMPTS = 5
OVERSIZE_RETRY_DELAY = timedelta(hours=6)


def activate_queue(csid: Csid) -> None:
    """Make a queue due after it gained a document, unless it is leased or backing off."""
    now = get_current_time()
    is_idle = csid.next_report_at is None or (
        csid.failure_count == 0 and csid.next_report_at > now + LEASE_DURATION
    )
    if is_idle:
        csid.next_report_at = now


def claim_queue(session: Session) -> Csid | None:
    """Lease the queue that has been due longest. The lease of a killed worker expires by itself."""
    now = get_current_time()
    csid = session.scalar(
        select(Csid)
        .where(Csid.next_report_at <= now, Csid.held_until.is_(None) | (Csid.held_until <= now))
        .order_by(Csid.next_report_at)
        .limit(1)
        .with_for_update(skip_locked=True, key_share=True)
    )
    if csid is not None:
        csid.next_report_at = now + LEASE_DURATION
    return csid


def find_due_submission(session: Session, csid: Csid) -> Submission | None:
    return session.scalar(
        select_sendable_submissions(csid)
        .where(Submission.next_attempt_at <= get_current_time())
        .order_by(Submission.arrival_index)
        .limit(1)
    )


def release_queue(session: Session, csid: Csid, has_failed: bool) -> None:
    """End the lease, and move the queue behind every other one that is due."""
    now = get_current_time()
    csid.failure_count = csid.failure_count + 1 if has_failed else 0
    if has_failed:
        csid.next_report_at = now + _compute_backoff(csid.failure_count)
    elif find_due_submission(session, csid):
        csid.next_report_at = now
    else:
        earliest_attempt = func.min(Submission.next_attempt_at)
        statement = select_sendable_submissions(csid).with_only_columns(earliest_attempt)
        csid.next_report_at = session.scalar(statement)


def save_decision(session: Session, submission: Submission, result: ValidationResult) -> None:
    submission.state = ZatcaState.REPORTED if result.is_accepted else ZatcaState.REJECTED
    submission.messages = [message.model_dump() for message in result.messages]
    submission.fault = None
    if result.is_accepted:
        _unblock_notes(session, submission)


def save_fault(submission: Submission, fault: ReportingFault) -> None:
    """A document that may itself be the cause is deferred, so that later ones get their turn."""
    submission.fault = fault
    submission.attempt_count += 1
    if fault is ReportingFault.DOCUMENT_TOO_LARGE:
        submission.next_attempt_at = get_current_time() + OVERSIZE_RETRY_DELAY
    elif (
        fault is not ReportingFault.INVALID_CREDENTIALS
        and submission.attempt_count >= MAX_BLOCKING_ATTEMPTS
    ):
        delay = 2 * _compute_backoff(submission.attempt_count)
        submission.next_attempt_at = get_current_time() + delay


def select_sendable_submissions(csid: Csid) -> Select[Submission]:
    return select(Submission).filter_by(
        csid_id=csid.id, state=ZatcaState.PENDING, awaited_invoice_number=None
    )


def _unblock_notes(session: Session, invoice: Submission) -> None:
    statement = select(Submission).filter_by(
        store_id=invoice.store_id, awaited_invoice_number=invoice.document.invoice_number
    )
    for note in session.scalars(statement).all():
        note.awaited_invoice_number = None
        activate_queue(session.get_one(Csid, note.csid_id))


def _compute_backoff(failure_count: int) -> timedelta:
    return FIRST_RETRY_DELAY * (1 << min(failure_count - 1, MAX_BACKOFF_EXPONENT))
