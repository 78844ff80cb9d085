import pytest

from ghalla.devices.models import RecordFlag
from tests.purchasing.records import (
    build_deletion_record,
    build_details,
    build_edit_record,
    build_line,
    pull_rows,
    push_for_statuses,
    receive_lines,
)


def pull_lines_by_status(device):
    return {purchase["status"]: purchase["lines"] for purchase in pull_rows(device, "purchases")}


def test_lines_from_two_devices_are_merged(device, other_device, product, purchase_id):
    first, second = build_line(product), build_line(product)
    earlier_edit = build_edit_record(other_device, purchase_id, [second])
    device.apply_records(build_edit_record(device, purchase_id, [first]))
    other_device.apply_records(earlier_edit)
    assert pull_lines_by_status(device) == {"draft": [first, second]}


def test_latest_edit_of_a_line_wins(device, product, purchase_id):
    line = build_line(product)
    older = build_edit_record(device, purchase_id, [line | {"price": "9.00"}])
    device.apply_records(build_edit_record(device, purchase_id, [line]), older)
    assert pull_lines_by_status(device) == {"draft": [line]}


def test_latest_details_win(device, purchase_id):
    older, newer = (
        build_edit_record(device, purchase_id, details=build_details(invoice_number=number))
        for number in ("1", "2")
    )
    device.apply_records(newer, older)
    assert pull_rows(device, "purchases")[0]["invoice_number"] == "2"


def test_line_edit_that_keeps_the_total_is_pulled(device, product, purchase_id):
    line = build_line(product, "70.000", "18.00", carton_count=10)
    device.apply_records(build_edit_record(device, purchase_id, [line]))
    device.pull_page()
    weighed_line = line | {"quantity": "68.400"}
    device.apply_records(build_edit_record(device, purchase_id, [weighed_line]))
    assert pull_lines_by_status(device) == {"draft": [weighed_line]}


def test_removed_line_is_deleted(device, product, purchase_id):
    first, second = build_line(product), build_line(product)
    device.apply_records(
        build_edit_record(device, purchase_id, [first, second]),
        build_edit_record(device, purchase_id, removed_lines=[first]),
    )
    assert pull_lines_by_status(device) == {"draft": [second]}


def test_late_edit_restores_a_deleted_draft(device, other_device, product, purchase_id):
    line = build_line(product)
    edit = build_edit_record(other_device, purchase_id, [line])
    device.apply_records(build_deletion_record(device, purchase_id))
    other_device.apply_records(edit)
    assert pull_lines_by_status(device) == {"draft": [line]}


def test_deletion_loses_to_a_later_edit(device, product, purchase_id):
    deletion = build_deletion_record(device, purchase_id)
    edit = build_edit_record(device, purchase_id, [build_line(product)])
    assert push_for_statuses(device, edit, deletion) == [200, 409]


def test_received_purchase_cannot_be_deleted(device, product):
    purchase = receive_lines(device, build_line(product))
    deletion = build_deletion_record(device, purchase["id"])
    assert push_for_statuses(device, deletion) == [409]


def test_received_line_cannot_be_edited(device, product):
    line = build_line(product)
    purchase = receive_lines(device, line)
    device.push_records(build_edit_record(device, purchase["id"], [line | {"price": "9.00"}]))
    assert pull_lines_by_status(device) == {"received": [line]}


@pytest.mark.parametrize(
    ("price", "expected_codes"), [("9.00", ["purchase_conflict"]), ("2.00", [])]
)
def test_late_edit_is_flagged_if_it_differs(shop, device, product, price, expected_codes):
    line = build_line(product, price="2.00")
    purchase = receive_lines(device, line)
    device.push_records(build_edit_record(device, purchase["id"], [line | {"price": price}]))
    assert [flag.code for flag in shop.list_rows(RecordFlag)] == expected_codes


def test_lines_that_arrive_after_the_receipt_form_one_new_draft(device, other_device, product):
    received_line, *late_lines = (build_line(product) for _ in range(3))
    purchase = receive_lines(device, received_line)
    for line in late_lines:
        other_device.push_records(build_edit_record(other_device, purchase["id"], [line]))
    assert pull_lines_by_status(device) == {"received": [received_line], "draft": late_lines}


def test_line_unknown_to_the_receiving_device_stays_a_draft(
    device, other_device, product, purchase_id
):
    known, unknown = build_line(product), build_line(product)
    other_device.apply_records(build_edit_record(other_device, purchase_id, [known, unknown]))
    receive_lines(device, known, id=purchase_id)
    assert pull_lines_by_status(device) == {"received": [known], "draft": [unknown]}


def test_draft_of_another_branch_cannot_be_edited(shop, device, purchase_id):
    device.apply_records(build_edit_record(device, purchase_id))
    other_branch_device = shop.register_device(shop.add_branch())
    edit = build_edit_record(other_branch_device, purchase_id)
    assert push_for_statuses(other_branch_device, edit) == [403]
