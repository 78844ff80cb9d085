import json
import re
from base64 import b64encode
from dataclasses import dataclass
from uuid import uuid4

import pytest

from dev.fake_zatca import FakeZatcaClient
from ghalla.stores.models import Role
from tests.catalog.test_photos import add_photo, build_image
from tests.permissions.tables import ACCESS_LEVELS, ROUTES, Scope
from tests.support.administration import invite_member
from tests.support.api import SignedInClient, read_json
from tests.support.device import DeviceClient
from tests.support.shop import Shop, generate_email_address
from tests.support.stock import count_stock
from tests.zatca.support import create_isolated_worker, get_document_id, report_due_documents

ROUTE_NAMES = list(ROUTES)
REFUSAL_CODES = {"invalid_token", "not_a_member", "forbidden", "device_not_permitted"}
PLACEHOLDER_PATTERN = re.compile(r"\{([a-z_0-9]+)\}")


@dataclass
class Target:
    """A branch with one row of each type that a route can address or return."""

    shop: Shop
    till: DeviceClient
    ids: dict
    xml: str

    def sign_in_caller(self, access_level):
        server = self.shop.server
        if access_level == "public":
            return SignedInClient(server.client, generate_email_address(), {"session_token": "x"})
        if access_level == "user":
            return server.sign_in()
        client = self.shop.add_member(Role(access_level))
        read_json(self.till.bind_client(client))
        return client

    def send_request(self, client, route_name):
        def get_value(match):
            return json.dumps(self.ids.get(match[1]) or self._create_value(match[1], client))[1:-1]

        route = ROUTES[route_name]
        template = json.dumps([*route_name.split(), route.query, route.body])
        method, path, query, body = json.loads(PLACEHOLDER_PATTERN.sub(get_value, template))
        return client.request(method, path, params=query, json=body)

    def is_reached_by(self, client, route_name):
        """Whether the route acts on the row that its request addresses, or returns any row."""
        response = self.send_request(client, route_name)
        placeholders = PLACEHOLDER_PATTERN.findall(f"{route_name} {ROUTES[route_name]}")
        if self.ids.keys() & placeholders:
            return response.is_success
        return any(value in response.text for value in self.ids.values())

    def _create_value(self, name, client):
        server = self.shop.server
        factories = {
            "new_contact": generate_email_address,
            "refresh_token": lambda: server.sign_in().tokens["refresh_token"],
            "invitation_id": lambda: read_json(invite_member(Shop.create(server), client.contact))[
                "id"
            ],
            "csr": self.till.signer.build_csr,
            "xml": lambda: self.xml,
            "jpeg_base64": lambda: b64encode(build_image()).decode(),
        }
        return factories[name]()


@pytest.fixture(scope="module")
def target(server, settings):
    worker = create_isolated_worker(server, settings, FakeZatcaClient())
    shop = Shop.create(server)
    till, seller, retired_device = shop.add_device(), shop.add_device(), shop.add_device()
    label, count_id = uuid4().hex, str(uuid4())
    read_json(shop.owner.put(f"/devices/{seller.id}", {"label": label}))
    product = seller.add_product(price="5.13")
    count_stock(seller, product, "0.000", hour=0, count_id=count_id)
    # ZATCA rejects the total, the stock becomes negative, and the missing shift is flagged.
    sale = seller.sell_product(product, "1.000")["payload"]
    report_due_documents(worker)
    seller.push_records(seller.build_record("unknown", {}))
    # One shift is for the route that closes it, and the other stays listed.
    retired_device.open_shift()
    listed_shift_id = retired_device.shift_id
    retired_device.open_shift()
    read_json(shop.owner.post(f"/devices/{retired_device.id}/retire"))
    ids = {
        "branch_id": str(shop.branch_id),
        "member_id": shop.add_member(Role.CASHIER).get_member_id(),
        "device_id": retired_device.id,
        "till_id": till.id,
        "till_secret": till.secret,
        "label": label,
        "product_id": product["id"],
        "photo_id": add_photo(shop).removeprefix("photo:"),
        "count_id": count_id,
        "sale_id": sale["id"],
        "invoice_number": sale["invoice_number"],
        "document_id": get_document_id(sale),
        "listed_shift_id": listed_shift_id,
        "shift_id": retired_device.shift_id,
    }
    return Target(shop, till, ids, sale["xml"])


def list_route_names(*scopes):
    return [name for name, route in ROUTES.items() if route.scope in scopes]


def test_table_lists_every_route(server):
    paths = server.client.app.openapi()["paths"]
    assert {f"{method.upper()} {path}" for path in paths for method in paths[path]} == set(ROUTES)


@pytest.mark.parametrize("route_name", ROUTE_NAMES)
def test_route_admits_its_role_and_those_above(target, route_name):
    def is_admitted(access_level):
        response = target.send_request(target.sign_in_caller(access_level), route_name)
        return response.is_success or response.json()["code"] not in REFUSAL_CODES

    expected_levels = ACCESS_LEVELS[ACCESS_LEVELS.index(ROUTES[route_name].access_level) :]
    assert [level for level in ACCESS_LEVELS if is_admitted(level)] == expected_levels


@pytest.mark.parametrize("route_name", list_route_names(Scope.STORE, Scope.BRANCH))
def test_owner_reaches_the_rows(target, route_name):
    assert target.is_reached_by(target.sign_in_caller("owner"), route_name)


@pytest.mark.parametrize("route_name", list_route_names(Scope.STORE, Scope.BRANCH))
def test_owner_of_another_store_reaches_no_row(server, target, route_name):
    assert not target.is_reached_by(Shop.create(server).register_device().client, route_name)


@pytest.mark.parametrize("route_name", list_route_names(Scope.BRANCH))
def test_manager_of_another_branch_reaches_no_row(target, route_name):
    branch_id = target.shop.add_branch()
    client = target.shop.add_member(Role.MANAGER, branch_id)
    target.shop.register_device(branch_id, client)
    assert not target.is_reached_by(client, route_name)
