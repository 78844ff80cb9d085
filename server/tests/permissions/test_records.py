import pytest

from ghalla.devices.models import FlagCode, RecordFlag
from ghalla.stores.models import Role
from ghalla.sync.registry import HANDLERS_BY_TYPE
from tests.permissions.tables import ACCESS_LEVELS, SIGNED_RECORD_ROLES, build_unsigned_records
from tests.sales.records import build_credit_note, enroll_member
from tests.support.administration import update_member
from tests.support.api import read_json
from tests.support.shop import Shop
from tests.zatca.support import make_sale, replace_document


@pytest.fixture
def actor_ids(server, shop, device):
    """Each has signed in on the device, except the member of another store, who cannot."""
    moved_manager_id = enroll_member(shop, device, Role.MANAGER).get_member_id()
    read_json(update_member(shop, moved_manager_id, "manager", branch_ids=[str(shop.add_branch())]))
    return {
        "another store": Shop.create(server).owner.get_member_id(),
        "another branch": moved_manager_id,
        "cashier": enroll_member(shop, device, Role.CASHIER).get_member_id(),
        "manager": enroll_member(shop, device, Role.MANAGER).get_member_id(),
        "owner": device.member_id,
    }


def list_roles_from(role):
    return ACCESS_LEVELS[ACCESS_LEVELS.index(role) :]


def push_signed_record(device, record_type, actor_id):
    if record_type == "sale":
        make_sale(device, actor_id=actor_id)
    elif record_type == "credit_note":
        options = {"actor_id": actor_id}
        device.apply_records(build_credit_note(device, make_sale(device), "1.000", options))
    else:
        replace_document(device, make_sale(device), actor_id=actor_id)


def test_tables_list_every_record_type():
    assert set(HANDLERS_BY_TYPE) == {*build_unsigned_records(), *SIGNED_RECORD_ROLES}


@pytest.mark.parametrize("record_type", build_unsigned_records())
def test_record_is_refused_without_its_role_in_the_branch(device, actor_ids, record_type):
    def is_permitted(actor_id):
        _role, payload = build_unsigned_records()[record_type]
        [result] = device.push_records(device.build_record(record_type, payload, actor_id=actor_id))
        return result["status"] != 403

    role, _payload = build_unsigned_records()[record_type]
    assert [name for name in actor_ids if is_permitted(actor_ids[name])] == list_roles_from(role)


@pytest.mark.parametrize(("record_type", "role"), SIGNED_RECORD_ROLES.items())
def test_signed_record_is_flagged_without_its_role_in_the_branch(
    shop, device, actor_ids, record_type, role
):
    def is_permitted(actor_id):
        flag_count = len(shop.list_rows(RecordFlag, code=FlagCode.PERMISSION_DENIED))
        push_signed_record(device, record_type, actor_id)
        return len(shop.list_rows(RecordFlag, code=FlagCode.PERMISSION_DENIED)) == flag_count

    assert [name for name in actor_ids if is_permitted(actor_ids[name])] == list_roles_from(role)
