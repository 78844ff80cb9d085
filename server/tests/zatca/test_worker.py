from datetime import timedelta

import pytest

from dev.fake_zatca import ADDRESS_MESSAGE, FakeZatcaClient
from ghalla.clock import get_current_time
from ghalla.zatca.client import ZatcaUnavailableError
from ghalla.zatca.worker import ReportingWorker


class UnavailableZatcaClient(FakeZatcaClient):
    def report_invoice(self, credentials, document):
        raise ZatcaUnavailableError("timeout")


@pytest.fixture
def report_due_documents(server, settings):
    def report(zatca_client):
        worker = ReportingWorker(server.session_factory, settings, zatca_client)
        while worker.report_next_document():
            pass

    return report


def pull_document_state(device):
    [state] = device.pull_page()["changes"]["zatca"]["document_states"]
    return state


def test_accepted_document_becomes_reported(device, report_due_documents):
    device.sell_product(device.add_product())
    report_due_documents(FakeZatcaClient())
    assert pull_document_state(device)["state"] == "reported"


def test_rejection_carries_the_authority_message(device, report_due_documents):
    device.sell_product(device.add_product(price="5.13"), "1.000")
    report_due_documents(FakeZatcaClient())
    state = pull_document_state(device)
    assert (state["state"], state["messages"][0]["text"]) == ("rejected", ADDRESS_MESSAGE)


def test_document_stays_pending_while_zatca_is_unavailable(device, report_due_documents):
    device.sell_product(device.add_product())
    report_due_documents(UnavailableZatcaClient())
    assert pull_document_state(device)["state"] == "pending"


def test_failed_attempt_is_retried_after_the_backoff(device, report_due_documents, time_machine):
    device.sell_product(device.add_product())
    report_due_documents(UnavailableZatcaClient())
    time_machine.move_to(get_current_time() + timedelta(minutes=1))
    report_due_documents(FakeZatcaClient())
    assert pull_document_state(device)["state"] == "reported"
