from dataclasses import dataclass

import httpx


def read_json(response):
    """Return the body of a response that the test expects to succeed."""
    assert response.is_success, response.text
    return response.json()


@dataclass
class SignedInClient:
    """Sends requests with one user's session token."""

    client: httpx.Client
    contact: str
    tokens: dict

    def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.tokens['session_token']}"}
        return self.client.request(method, path, headers=authorization | (headers or {}), **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, body=None):
        return self.request("POST", path, json=body)

    def put(self, path, body):
        return self.request("PUT", path, json=body)

    def get_member_id(self):
        return read_json(self.get("/account"))["membership"]["member"]["id"]
