from ghalla.inventory.history import COUNT_PAGE_SIZE, MOVE_PAGE_SIZE
from ghalla.stores.models import Role
from tests.support.api import read_json
from tests.support.shop import Shop
from tests.support.stock import (
    build_count_record,
    build_transfer_record,
    build_waste_record,
    count_stock,
)


def request_moves(client, branch_id, product, **parameters):
    return client.get("/stock/moves", branch_id=branch_id, product_id=product["id"], **parameters)


def test_move_pages_list_each_move_once_newest_first(shop, device, product):
    quantities = [f"0.{index + 1:03d}" for index in range(MOVE_PAGE_SIZE + 1)]
    device.apply_records(
        *(build_waste_record(device, product, quantity) for quantity in quantities)
    )
    first_page = read_json(request_moves(shop.owner, shop.branch_id, product))
    last_page = read_json(
        request_moves(shop.owner, shop.branch_id, product, before=first_page["next_cursor"])
    )
    expected_quantities = [*(f"-{quantity}" for quantity in reversed(quantities)), "50.000"]
    assert [
        move["quantity"] for move in first_page["moves"] + last_page["moves"]
    ] == expected_quantities
    assert last_page["next_cursor"] is None


def test_each_end_of_a_transfer_names_the_other(shop, device, product):
    branch_id = shop.add_branch()
    device.apply_records(build_transfer_record(device, product, "1.000", branch_id))
    outgoing_move = read_json(request_moves(shop.owner, shop.branch_id, product))["moves"][0]
    incoming_move = read_json(request_moves(shop.owner, branch_id, product))["moves"][0]
    assert outgoing_move["other_branch_id"] == str(branch_id)
    assert incoming_move["other_branch_id"] == str(shop.branch_id)


def test_cashier_cannot_read_moves(shop, product):
    assert request_moves(shop.add_member(Role.CASHIER), shop.branch_id, product).status_code == 403


def test_manager_cannot_read_the_moves_of_another_branch(shop, product):
    manager = shop.add_member(Role.MANAGER, shop.add_branch())
    assert request_moves(manager, shop.branch_id, product).status_code == 404


def test_count_summary_covers_all_its_records(shop, device, product):
    count_id = count_stock(device, product, "45.000", hour=11)
    count_stock(device, device.add_product(), "1.000", hour=11, count_id=count_id)
    [count] = read_json(shop.owner.get("/stock/counts", branch_id=shop.branch_id))["counts"]
    assert (count["line_count"], count["variance_cost"]) == (2, "-15.00")


def test_last_count_page_holds_the_oldest_count(shop, device, product):
    records = [build_count_record(device, product, "1.000", 1) for _ in range(COUNT_PAGE_SIZE + 1)]
    device.apply_records(*records)
    cursor = read_json(shop.owner.get("/stock/counts", branch_id=shop.branch_id))["next_cursor"]
    page = read_json(shop.owner.get("/stock/counts", branch_id=shop.branch_id, before=cursor))
    assert [count["id"] for count in page["counts"]] == [records[0]["payload"]["id"]]


def test_count_line_reflects_a_late_move(shop, device, product):
    count_id = count_stock(device, product, "45.000", hour=11)
    device.apply_records(build_waste_record(device, product, "4.000", hour=10))
    [line] = read_json(shop.owner.get(f"/stock/counts/{count_id}/lines"))
    assert (line["variance"], line["variance_cost"]) == ("-1.000", "-3.00")


def test_another_store_cannot_read_a_count(server, device, product):
    count_id = count_stock(device, product, "45.000", hour=11)
    assert Shop.create(server).owner.get(f"/stock/counts/{count_id}/lines").status_code == 404
