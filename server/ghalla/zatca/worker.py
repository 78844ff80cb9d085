"""The worker that reports archived documents to ZATCA."""

from dataclasses import dataclass
from datetime import timedelta
from threading import Event

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.config import Settings
from ghalla.database import SessionFactory
from ghalla.stores.versioning import lock_store
from ghalla.zatca.client import (
    SignedDocument,
    ZatcaClient,
    ZatcaRefusedError,
    ZatcaUnavailableError,
)
from ghalla.zatca.credentials import decrypt_credentials
from ghalla.zatca.models import Submission, ZatcaState

POLL_INTERVAL_SECONDS = 0.5
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_BACKOFF_EXPONENT = 4

logger = structlog.get_logger()


@dataclass(frozen=True)
class ReportingWorker:
    session_factory: SessionFactory
    settings: Settings
    zatca_client: ZatcaClient

    def run_until_stopped(self, stop_event: Event) -> None:
        while not stop_event.is_set():
            try:
                if self.report_next_document():
                    continue
            except Exception:
                logger.exception("reporting_failed")
            stop_event.wait(POLL_INTERVAL_SECONDS)

    def report_next_document(self) -> bool:
        """Send the document that has been due longest. Return False if none is due."""
        with self.session_factory() as session:
            submission = _claim_submission(session)
            if submission is None:
                return False
            document = submission.document
            credentials = decrypt_credentials(self.settings, document.csid)
            signed_document = SignedDocument(str(document.id), document.invoice_hash, document.xml)
            session.commit()
            try:
                result = self.zatca_client.report_invoice(credentials, signed_document)
            except (ZatcaUnavailableError, ZatcaRefusedError) as error:
                logger.warning("report_deferred", document_id=str(document.id), code=error.code)
                return True
            lock_store(session, submission.store_id)
            submission.state = ZatcaState.REPORTED if result.is_accepted else ZatcaState.REJECTED
            submission.messages = [message.model_dump() for message in result.messages]
            session.commit()
            return True


def _claim_submission(session: Session) -> Submission | None:
    """Schedule the retry before the attempt, so that a killed worker leaves nothing to clean up."""
    now = get_current_time()
    submission = session.scalar(
        select(Submission)
        .where(Submission.state == ZatcaState.PENDING, Submission.next_attempt_at <= now)
        .order_by(Submission.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if submission is not None:
        retry_delay = FIRST_RETRY_DELAY * 2 ** min(submission.attempt_count, MAX_BACKOFF_EXPONENT)
        # A Core update leaves the version alone: devices do not pull the retry schedule.
        session.execute(
            update(Submission)
            .filter_by(document_id=submission.document_id)
            .values(attempt_count=Submission.attempt_count + 1, next_attempt_at=now + retry_delay)
        )
    return submission
