from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ghalla.auth.models import User
from ghalla.clock import get_current_time
from ghalla.database import Base, IdColumn


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    CASHIER = "cashier"


class MemberStatus(StrEnum):
    INVITED = "invited"
    DECLINED = "declined"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"


class StoreRow(Base):
    """A row that belongs to one store."""

    __abstract__ = True

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))


class Versioned:
    """A row that devices pull. ghalla.stores.versioning stamps it on every flush."""

    version: Mapped[int] = mapped_column(BigInteger)


class Store(Versioned, Base):
    __tablename__ = "stores"

    id: Mapped[IdColumn]
    legal_name_ar: Mapped[str]
    legal_name_en: Mapped[str]
    vat_number: Mapped[str]
    cr_number: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    business_day_start_hour: Mapped[int] = mapped_column(default=0)
    cashier_discount_limit_percent: Mapped[int] = mapped_column(default=10)
    label_layouts: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    receipt_footer: Mapped[str] = mapped_column(default="")

    former_day_starts: Mapped[list["FormerDayStart"]] = relationship(
        order_by="FormerDayStart.ended_at"
    )


class FormerDayStart(StoreRow):
    """A value that Store.business_day_start_hour had until ended_at."""

    __tablename__ = "former_day_starts"
    __table_args__ = (Index(None, "store_id"),)

    id: Mapped[IdColumn]
    start_hour: Mapped[int]
    ended_at: Mapped[datetime]


class StoreVersion(Base):
    """The counter behind the pull cursor. Its row lock serializes the writes of a store."""

    __tablename__ = "store_versions"

    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
    """Changes when the database is restored from a backup."""


class Branch(Versioned, StoreRow):
    __tablename__ = "branches"
    __table_args__ = (Index(None, "store_id", "version"),)

    id: Mapped[IdColumn]
    name: Mapped[str]
    street: Mapped[str]
    building_number: Mapped[str]
    district: Mapped[str]
    city: Mapped[str]
    postal_code: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)


class RoleAssignment:
    role: Mapped[Role]
    branch_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    """Ignored for an owner, who has every branch."""

    def has_branch(self, branch_id: UUID) -> bool:
        return self.role is Role.OWNER or branch_id in self.branch_ids


class Member(RoleAssignment, Versioned, StoreRow):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("user_id", "store_id"),
        Index(None, "store_id", "version"),
        # A token resolves to one member, so a user is active in at most one store.
        Index(None, "user_id", unique=True, postgresql_where=text("status = 'active'")),
    )

    id: Mapped[IdColumn]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    status: Mapped[MemberStatus]

    user: Mapped[User] = relationship()
    store: Mapped[Store] = relationship()
    former_roles: Mapped[list["FormerRole"]] = relationship()

    @property
    def contact(self) -> str:
        return self.user.contact


class FormerRole(RoleAssignment, Base):
    """A role that a member held until ended_at. It authorizes records made offline before then."""

    __tablename__ = "former_roles"

    id: Mapped[IdColumn]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    ended_at: Mapped[datetime]
