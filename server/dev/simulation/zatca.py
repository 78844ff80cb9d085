"""A fake ZATCA that fails on demand, and whose state outlives the server and its database."""

from enum import StrEnum
from multiprocessing.managers import SyncManager

from dev.fake_zatca import FakeZatcaClient
from ghalla.zatca.client import Credentials, SignedDocument, ValidationResult, ZatcaUnavailableError


class ZatcaMode(StrEnum):
    AVAILABLE = "available"
    DROP_REQUESTS = "drop_requests"
    DROP_RESPONSES = "drop_responses"


class FaultyZatcaClient(FakeZatcaClient):
    def __init__(self, manager: SyncManager) -> None:
        super().__init__(manager.dict())
        self._mode = manager.Value(str, ZatcaMode.AVAILABLE)
        self._accepted_hashes_by_id = manager.dict()

    def set_mode(self, mode: str) -> None:
        self._mode.set(ZatcaMode(mode))

    def list_accepted_documents(self) -> list[tuple[str, str]]:
        """Return the UUID and the invoice hash of each."""
        return self._accepted_hashes_by_id.items()

    def report_invoice(
        self, credentials: Credentials, document: SignedDocument
    ) -> ValidationResult:
        mode = self._mode.get()
        if mode is ZatcaMode.DROP_REQUESTS:
            raise ZatcaUnavailableError(f"mode={mode}")
        result = super().report_invoice(credentials, document)
        if result.is_accepted:
            self._accepted_hashes_by_id[document.uuid] = document.invoice_hash
        if mode is ZatcaMode.DROP_RESPONSES:
            raise ZatcaUnavailableError(f"mode={mode}")
        return result
