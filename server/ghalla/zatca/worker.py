"""The worker that reports archived documents to ZATCA. Any number of instances can run."""

from concurrent.futures import Future, ThreadPoolExecutor
from dataclasses import dataclass
from threading import Event

import structlog
from sqlalchemy.orm import Session

from ghalla.config import Settings
from ghalla.database import SessionFactory
from ghalla.errors import GhallaError
from ghalla.stores.versioning import lock_store
from ghalla.zatca import reporting_queue
from ghalla.zatca.client import SignedDocument, ValidationResult, ZatcaClient
from ghalla.zatca.credentials import decrypt_credentials, find_latest_csid
from ghalla.zatca.models import Csid, CsidType, ReportingFault, Submission, ZatcaState
from ghalla.zatca.prior_decisions import find_prior_decision

POLL_INTERVAL_SECONDS = 0.5
MAX_CONCURRENT_REQUESTS = 32
FAULTS_BY_ERROR_CODE = {fault.value: fault for fault in ReportingFault}

Outcome = ValidationResult | ReportingFault

logger = structlog.get_logger()


@dataclass(frozen=True)
class ReportingWorker:
    session_factory: SessionFactory
    settings: Settings
    zatca_client: ZatcaClient

    def run_until_stopped(self, stop_event: Event) -> None:
        """Return once stop_event is set and the requests in flight have ended."""
        tasks: list[Future[None]] = []
        with ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS, "zatca-report") as executor:
            while not stop_event.is_set():
                tasks = [task for task in tasks if not task.done()]
                if len(tasks) < MAX_CONCURRENT_REQUESTS and (csid := self._claim_queue()):
                    tasks.append(executor.submit(self._drain_queues, csid, stop_event))
                else:
                    stop_event.wait(POLL_INTERVAL_SECONDS)

    def report_next_document(self) -> bool:
        """Serve one queue once, on the calling thread. Return False if none is due."""
        csid = self._claim_queue()
        if csid is not None:
            self._serve_queue(csid)
        return csid is not None

    def _claim_queue(self) -> Csid | None:
        try:
            with self.session_factory.begin() as session:
                return reporting_queue.claim_queue(session)
        except Exception:
            logger.exception("queue_claim_failed")
            return None

    def _drain_queues(self, claimed_csid: Csid, stop_event: Event) -> None:
        try:
            self._serve_queue(claimed_csid)
            while not stop_event.is_set() and self.report_next_document():
                pass
        except Exception:
            logger.exception("reporting_failed")

    def _serve_queue(self, csid: Csid) -> None:
        lease_expires_at = csid.next_report_at
        with self.session_factory() as session:
            session.add(csid)
            submission = reporting_queue.find_due_submission(session, csid)
            outcome = self._obtain_outcome(session, csid, submission) if submission else None
            lock_store(session, csid.store_id)
            # If the request outlasted the lease, another worker may have taken over the queue.
            if submission and outcome and submission.state is ZatcaState.PENDING:
                _save_outcome(session, submission, outcome)
            if csid.next_report_at == lease_expires_at:
                reporting_queue.release_queue(session, csid, isinstance(outcome, ReportingFault))
            session.commit()

    def _obtain_outcome(self, session: Session, csid: Csid, submission: Submission) -> Outcome:
        if prior_decision := find_prior_decision(session, submission):
            return prior_decision
        document = submission.document
        signed_document = SignedDocument(str(document.id), document.invoice_hash, document.xml)
        latest_csid = find_latest_csid(session, csid.device_id, type=CsidType.PRODUCTION) or csid
        session.commit()  # Release the connection before the network call.
        outcome = self._send_document(csid, signed_document)
        if outcome is ReportingFault.INVALID_CREDENTIALS and latest_csid is not csid:
            return self._send_document(latest_csid, signed_document)
        return outcome

    def _send_document(self, csid: Csid, document: SignedDocument) -> Outcome:
        log = logger.bind(document_id=document.uuid, device_id=str(csid.device_id))
        try:
            credentials = decrypt_credentials(self.settings, csid)
            return self.zatca_client.report_invoice(credentials, document)
        except GhallaError as error:
            log.warning("report_deferred", fault=error.code, detail=error.message)
            return FAULTS_BY_ERROR_CODE.get(error.code, ReportingFault.CONFIGURATION)
        except Exception:
            log.exception("report_failed")
            return ReportingFault.CONFIGURATION


def _save_outcome(session: Session, submission: Submission, outcome: Outcome) -> None:
    if isinstance(outcome, ReportingFault):
        reporting_queue.save_fault(submission, outcome)
    else:
        reporting_queue.save_decision(session, submission, outcome)
