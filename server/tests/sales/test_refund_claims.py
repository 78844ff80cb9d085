from concurrent.futures import ThreadPoolExecutor

from ghalla.sales.models import RefundClaim
from ghalla.stores.models import Role
from tests.sales.records import build_credit_note, enroll_member, retire_device
from tests.support.api import read_json
from tests.support.shop import Shop


def claim_refund(device, sale):
    return read_json(device.client.post(f"/sales/{sale['id']}/refund-claim"))


def is_claim_granted(device, sale):
    return claim_refund(device, sale)["refunding_device_label"] is None


def look_up_sale(client, sale):
    return client.post("/sales/lookup", {"invoice_number": sale["invoice_number"]})


def test_sale_of_an_active_device_cannot_be_claimed(shop, sale):
    assert not is_claim_granted(shop.register_device(), sale)
    assert shop.list_rows(RefundClaim) == []


def test_one_of_several_concurrent_claims_is_granted(shop, device, sale):
    retire_device(shop, device)
    claimants = [shop.register_device() for _ in range(3)]
    with ThreadPoolExecutor() as executor:
        outcomes = executor.map(lambda claimant: is_claim_granted(claimant, sale), claimants)
    assert sorted(outcomes) == [False, False, True]


def test_claim_can_be_repeated_by_its_holder(shop, device, sale):
    retire_device(shop, device)
    holder = shop.register_device()
    claim_refund(holder, sale)
    assert is_claim_granted(holder, sale)


def test_claim_is_released_when_its_holder_is_retired(shop, device, sale):
    retire_device(shop, device)
    holder = shop.register_device()
    claim_refund(holder, sale)
    retire_device(shop, holder)
    assert is_claim_granted(shop.register_device(), sale)


def test_returned_quantity_excludes_the_credit_notes_of_the_caller(shop, device, sale):
    device.apply_records(build_credit_note(device, sale, "0.500"))
    retire_device(shop, device)
    holder = shop.add_device()
    holder.apply_records(build_credit_note(holder, sale, "0.250"))
    assert claim_refund(holder, sale)["lines"][0]["returned_quantity"] == "0.500"


def test_credit_note_cannot_be_refunded(device, sale):
    record = build_credit_note(device, sale, "0.500")
    device.apply_records(record)
    assert look_up_sale(device.client, record["payload"]).json()["code"] == "not_an_invoice"


def test_lookup_does_not_find_the_sale_of_another_store(server, sale):
    other_device = Shop.create(server).register_device()
    assert look_up_sale(other_device.client, sale).json()["code"] == "sale_not_found"


def test_lookup_is_refused_to_a_cashier(shop, device, sale):
    assert look_up_sale(enroll_member(shop, device, Role.CASHIER), sale).status_code == 403


def test_issuers_are_the_other_onboarded_devices_of_the_store(server, shop, device):
    other_device = shop.add_device()
    shop.register_device()
    Shop.create(server).add_device()
    issuers = read_json(device.client.get("/sales/issuers"))
    assert [issuer["invoice_prefix"] for issuer in issuers] == [other_device.invoice_prefix]
