from datetime import timedelta

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from ghalla.clock import get_current_time
from ghalla.stores.audit import AuditAction, AuditEntry
from ghalla.stores.audit_pages import PAGE_SIZE
from ghalla.stores.models import Role
from tests.support.administration import list_audit_entries, update_member, update_settings
from tests.support.api import read_json
from tests.support.shop import Shop


def add_entries(shop, instants):
    """Each entry's subject is its index in instants."""
    actor_id = shop.owner.get_member_id()
    with shop.server.session_factory.begin() as session:
        session.add_all(
            AuditEntry(
                store_id=shop.store_id,
                action=AuditAction.SIGNED_IN,
                actor_id=actor_id,
                occurred_at=instant,
                subject=str(index),
            )
            for index, instant in enumerate(instants)
        )


def test_role_change_is_logged_with_both_roles(shop):
    update_member(shop, shop.add_member(Role.CASHIER).get_member_id(), "manager", name="cashier")
    [entry] = list_audit_entries(shop)
    assert entry["details"] == {"field": "role", "old_value": "cashier", "new_value": "manager"}


def test_unchanged_value_is_not_logged(shop):
    update_settings(shop, receipt_footer="")
    assert list_audit_entries(shop) == []


def test_log_is_filtered_by_action_and_actor(shop, device):
    manager = shop.add_member(Role.MANAGER)
    shop.register_device(client=manager)
    filters = {"action": "signed_in", "actor_id": manager.get_member_id()}
    [entry] = list_audit_entries(shop, **filters)
    assert filters.items() <= entry.items()


def test_log_is_filtered_by_branch(shop, device):
    branch_id = str(shop.add_branch())
    shop.register_device(branch_id)
    entries = list_audit_entries(shop, branch_id=branch_id)
    assert {entry["branch_id"] for entry in entries} == {branch_id}


def test_entries_of_another_store_are_hidden(device, server):
    assert list_audit_entries(Shop.create(server), actor_id=device.member_id) == []


def test_entry_that_arrives_late_is_ordered_by_its_own_time(shop):
    now = get_current_time()
    add_entries(shop, [now, now - timedelta(hours=1)])
    assert [entry["subject"] for entry in list_audit_entries(shop)] == ["0", "1"]


def test_pages_list_each_entry_once_when_times_are_equal(shop):
    entry_count = 2 * PAGE_SIZE
    add_entries(shop, [get_current_time()] * entry_count)
    first_page = read_json(shop.owner.get("/audit-entries"))
    last_page = read_json(shop.owner.get("/audit-entries", cursor=first_page["next_cursor"]))
    indexes = [int(entry["subject"]) for entry in first_page["entries"] + last_page["entries"]]
    assert (sorted(indexes), last_page["next_cursor"]) == (list(range(entry_count)), None)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_entries SET subject = ''",
        "DELETE FROM audit_entries",
        "TRUNCATE audit_entries",
    ],
)
def test_database_refuses_to_modify_entries(server, statement):
    with server.session_factory() as session, pytest.raises(IntegrityError, match="append-only"):
        session.execute(text(statement))
