from tests.support.api import read_json
from tests.support.shop import build_store_setup

OTHER_VAT_NUMBER = "310122393500003"


def update_details(shop, **overrides):
    return shop.owner.put("/store/details", build_store_setup()["store"] | overrides)


def deactivate_branch(shop):
    return shop.owner.put(f"/branches/{shop.branch_id}/activation", {"is_active": False})


def test_vat_number_can_change_before_onboarding(shop):
    shop.register_device()
    store = read_json(update_details(shop, vat_number=OTHER_VAT_NUMBER))
    assert store["vat_number"] == OTHER_VAT_NUMBER


def test_vat_number_is_read_only_after_onboarding(shop, device):
    assert update_details(shop, vat_number=OTHER_VAT_NUMBER).json()["code"] == "vat_number_locked"


def test_cr_number_cannot_be_removed_after_onboarding(shop, device):
    assert update_details(shop, cr_number=None).json()["code"] == "cr_number_locked"


def test_cr_number_can_be_corrected_after_onboarding(shop, device):
    assert read_json(update_details(shop, cr_number="7001234509"))["cr_number"] == "7001234509"


def test_last_active_branch_cannot_be_deactivated(shop):
    assert deactivate_branch(shop).json()["code"] == "last_branch"


def test_branch_with_a_selling_device_cannot_be_deactivated(shop, device):
    shop.add_branch()
    assert deactivate_branch(shop).json()["code"] == "branch_has_devices"


def test_branch_with_only_retired_devices_can_be_deactivated(shop, device):
    shop.add_branch()
    shop.owner.post(f"/devices/{device.id}/retire")
    assert read_json(deactivate_branch(shop))["is_active"] is False


def test_deactivated_branch_takes_no_new_device(shop):
    shop.add_branch()
    deactivate_branch(shop)
    response = shop.owner.post("/devices", {"branch_id": str(shop.branch_id), "label": "Till"})
    assert response.json()["code"] == "branch_inactive"
