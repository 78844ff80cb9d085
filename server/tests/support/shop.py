from dataclasses import dataclass
from uuid import UUID, uuid4

import httpx
from sqlalchemy import select

from dev.demo.store import DEMO_SETUP
from dev.fake_senders import FakeSender
from ghalla.auth.users import ensure_user
from ghalla.database import SessionFactory
from ghalla.stores.models import Branch, Member, MemberStatus
from ghalla.stores.versioning import lock_store
from tests.support.api import SignedInClient, read_json
from tests.support.device import DeviceClient


def generate_email_address():
    return f"{uuid4().hex}@example.com"


def build_store_setup():
    return DEMO_SETUP.model_dump()


@dataclass
class Server:
    client: httpx.Client
    sender: FakeSender
    session_factory: SessionFactory

    def request_code(self, contact):
        response = read_json(self.client.post("/auth/request", json={"contact": contact}))
        return self.sender.codes_by_contact[response["contact"]]

    def verify_code(self, contact, code):
        return self.client.post("/auth/verify", json={"contact": contact, "code": code})

    def sign_in(self, contact=None):
        contact = contact or generate_email_address()
        tokens = read_json(self.verify_code(contact, self.request_code(contact)))
        return SignedInClient(self.client, contact, tokens)


@dataclass
class Shop:
    """A store with one branch and its signed-in owner."""

    server: Server
    owner: SignedInClient
    store_id: UUID
    branch_id: UUID

    @classmethod
    def create(cls, server):
        owner = server.sign_in()
        membership = read_json(owner.post("/stores", build_store_setup()))["membership"]
        return cls(
            server, owner, UUID(membership["store"]["id"]), UUID(membership["branches"][0]["id"])
        )

    def add_branch(self):
        with self.server.session_factory.begin() as session:
            lock_store(session, self.store_id)
            branch = Branch(id=uuid4(), store_id=self.store_id, **build_store_setup()["branch"])
            session.add(branch)
        return branch.id

    def add_member(self, role, branch_id=None, status=MemberStatus.ACTIVE):
        """Add a member and return their signed-in client."""
        contact = generate_email_address()
        with self.server.session_factory.begin() as session:
            lock_store(session, self.store_id)
            session.add(
                Member(
                    store_id=self.store_id,
                    user=ensure_user(session, contact),
                    name=role,
                    role=role,
                    branch_ids=[branch_id or self.branch_id],
                    status=status,
                )
            )
        return self.server.sign_in(contact)

    def register_device(self, branch_id=None, client=None):
        """A login is bound to one device, so the owner signs in again for each."""
        client = client or self.server.sign_in(self.owner.contact)
        return DeviceClient.register(client, branch_id or self.branch_id)

    def add_device(self, branch_id=None, client=None):
        device = self.register_device(branch_id, client)
        device.complete_onboarding()
        return device

    def list_rows(self, model, **filters):
        with self.server.session_factory() as session:
            return session.scalars(select(model).filter_by(store_id=self.store_id, **filters)).all()
