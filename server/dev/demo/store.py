"""The demo store and its test logins."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.branch import BulkRows, DemoBranch
from dev.demo.catalog import add_demo_catalog
from dev.demo.history import add_history, get_history_start
from ghalla.auth.tokens import generate_token, hash_token
from ghalla.auth.users import ensure_user
from ghalla.clock import get_current_time
from ghalla.database import create_database_engine
from ghalla.devices.models import Device, EgsStatus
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
SECOND_BRANCH = BranchDetails(
    name="فرع النرجس",
    street="طريق عثمان بن عفان",
    building_number="4180",
    district="النرجس",
    city="الرياض",
    postal_code="13327",
)


@dataclass(frozen=True)
class BranchPlan:
    invoice_prefix: str
    """Contains a vowel, so it cannot equal a generated prefix."""
    daily_sale_count: int
    staff: list[DemoMember]
    """The manager, then the cashier of each shift."""


BRANCH_PLANS = [
    BranchPlan("OLYA", 70, [*DEMO_STAFF, DemoMember(Role.CASHIER, "rafiq@example.com", "رفيق")]),
    BranchPlan(
        "NARJ",
        40,
        [
            DemoMember(Role.MANAGER, "nasser@example.com", "ناصر"),
            DemoMember(Role.CASHIER, "maha@example.com", "مها"),
            DemoMember(Role.CASHIER, "omar@example.com", "عمر"),
        ],
    ),
]


def load_demo_store(database_url: str) -> None:
    """Add the demo store, unless the database already has it."""
    engine = create_database_engine(database_url)
    with Session(engine) as session, session.begin():
        user = ensure_user(session, DEMO_OWNER.contact)
        if find_active_member(session, user.id) is None:
            _fill_store(session, create_store(session, user.id, DEMO_SETUP).store_id)
    engine.dispose()


def _fill_store(session: Session, store_id: UUID) -> None:
    session.add(Branch(store_id=store_id, **SECOND_BRANCH.model_dump()))
    products = add_demo_catalog(session, store_id)
    branches = session.scalars(
        select(Branch).filter_by(store_id=store_id).order_by(Branch.name)
    ).all()
    rows: BulkRows = defaultdict(list)
    demo_branches = []
    for branch, plan in zip(branches, BRANCH_PLANS, strict=True):
        manager, *cashiers = [_build_member(session, branch, member) for member in plan.staff]
        device = _build_device(branch, plan.invoice_prefix)
        session.add_all([manager, *cashiers, device])
        random = Random(plan.invoice_prefix)
        demo_branches.append(
            DemoBranch(session, rows, random, device, manager, cashiers, plan.daily_sale_count)
        )
    session.flush()
    add_history(demo_branches, products)


def _build_member(session: Session, branch: Branch, member: DemoMember) -> Member:
    return Member(
        store_id=branch.store_id,
        user=ensure_user(session, member.contact),
        name=member.name,
        role=member.role,
        branch_ids=[branch.id],
        status=MemberStatus.ACTIVE,
    )


def _build_device(branch: Branch, invoice_prefix: str) -> Device:
    now = get_current_time()
    return Device(
        store_id=branch.store_id,
        branch_id=branch.id,
        label=f"كاشير {branch.district}",
        invoice_prefix=invoice_prefix,
        secret_hash=hash_token(generate_token()),
        egs_status=EgsStatus.ONBOARDED,
        certificate_expires_at=now + timedelta(days=4 * 365),
        last_synced_at=now,
        created_at=get_history_start(),
    )
