"""Schemathesis sends valid and invalid requests, generated from openapi.json, to every route."""

import os
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error

from tests.support.shop import Shop

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "10"))

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")


@pytest.fixture(scope="module")
def owner(server):
    return Shop.create(server).add_device().client


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    deadline=None,
    derandomize=True,
    suppress_health_check=list(HealthCheck),
)
def test_route_answers_without_a_server_error(owner, case):
    request = case.as_transport_kwargs(base_url=str(owner.client.base_url))
    response = owner.request(
        request["method"], request["url"], params=request["params"], json=request.get("json")
    )
    case.validate_response(response, checks=[not_a_server_error])
