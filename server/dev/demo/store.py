"""The demo store and its test logins."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.catalog import add_demo_catalog
from ghalla.auth.users import ensure_user
from ghalla.database import create_database_engine
from ghalla.stores.access import find_active_member
from ghalla.stores.accounts import create_store
from ghalla.stores.models import Branch, Member, MemberStatus, Role
from ghalla.stores.schemas import BranchDetails, StoreDetails, StoreSetupRequest


@dataclass(frozen=True)
class DemoMember:
    role: Role
    contact: str
    name: str


DEMO_OWNER = DemoMember(Role.OWNER, "owner@example.com", "عبدالله")
DEMO_STAFF = [
    DemoMember(Role.MANAGER, "manager@example.com", "سالم"),
    DemoMember(Role.CASHIER, "cashier@example.com", "يوسف"),
]
DEMO_MEMBERS = [DEMO_OWNER, *DEMO_STAFF]
DEMO_SETUP = StoreSetupRequest(
    owner_name=DEMO_OWNER.name,
    store=StoreDetails(
        legal_name_ar="مؤسسة الحصاد للخضار",
        legal_name_en="Al Hasad Produce Est.",
        vat_number="399999999900003",
        cr_number="1010010000",
    ),
    branch=BranchDetails(
        name="فرع العليا",
        street="شارع العليا العام",
        building_number="2322",
        district="العليا",
        city="الرياض",
        postal_code="12611",
    ),
)


def load_demo_store(database_url: str) -> None:
    """Add the demo store, unless the database already has it."""
    engine = create_database_engine(database_url)
    with Session(engine) as session, session.begin():
        user = ensure_user(session, DEMO_OWNER.contact)
        if find_active_member(session, user.id) is None:
            owner = create_store(session, user.id, DEMO_SETUP)
            _add_staff(session, owner)
            add_demo_catalog(session, owner.store_id)
    engine.dispose()


def _add_staff(session: Session, owner: Member) -> None:
    branch_ids = list(session.scalars(select(Branch.id).filter_by(store_id=owner.store_id)))
    for member in DEMO_STAFF:
        session.add(
            Member(
                store_id=owner.store_id,
                user=ensure_user(session, member.contact),
                name=member.name,
                role=member.role,
                branch_ids=branch_ids,
                status=MemberStatus.ACTIVE,
            )
        )
