from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from ghalla.auth.schemas import Contact
from ghalla.schemas import LongText, Name, Schema
from ghalla.stores.audit import AuditAction
from ghalla.stores.models import MemberStatus, Role
from ghalla.stores.seller_fields import BuildingNumber, CrNumber, LegalName, PostalCode, VatNumber

LABEL_DATA_DIGITS = 10
MAX_MEMBER_BRANCHES = 200


class LabelLayout(Schema):
    """A 13-digit scale label. The PLU starts at digit 3 and the value ends at digit 12."""

    prefix: str = Field(pattern=r"^2[0-9]$")
    value_type: Literal["weight", "price"]
    """Grams for weight, halalas for price."""
    plu_length: int = Field(ge=4, le=5)
    value_length: int = Field(ge=4, le=6)

    @model_validator(mode="after")
    def check_field_overlap(self) -> Self:
        if self.plu_length + self.value_length > LABEL_DATA_DIGITS:
            raise ValueError(f"plu_length + value_length exceeds {LABEL_DATA_DIGITS}")
        return self


class StoreDetails(Schema):
    legal_name_ar: LegalName
    legal_name_en: LegalName
    vat_number: VatNumber
    cr_number: CrNumber | None
    """The commercial registration number, or the unified number that starts with 7."""


def check_unique_prefixes(layouts: list[LabelLayout]) -> list[LabelLayout]:
    prefixes = [layout.prefix for layout in layouts]
    if len(set(prefixes)) < len(prefixes):
        raise ValueError(f"expected one layout for each prefix, found prefixes={prefixes}")
    return layouts


StartHour = Annotated[int, Field(ge=0, le=12)]
Percentage = Annotated[int, Field(ge=0, le=100)]
LabelLayouts = Annotated[
    list[LabelLayout], Field(max_length=10), AfterValidator(check_unique_prefixes)
]


class StoreSettings(Schema):
    business_day_start_hour: StartHour
    cashier_discount_limit_percent: Percentage
    label_layouts: LabelLayouts
    """A prefix without a layout has a 5-digit PLU and a 5-digit weight."""
    receipt_footer: LongText


class StoreSettingsUpdate(Schema):
    """A field that is omitted or null keeps its value."""

    business_day_start_hour: StartHour | None = None
    cashier_discount_limit_percent: Percentage | None = None
    label_layouts: LabelLayouts | None = None
    receipt_footer: LongText | None = None


class StoreResponse(StoreDetails, StoreSettings):
    id: UUID


class BranchDetails(Schema):
    name: Name
    street: Name
    building_number: BuildingNumber
    district: Name
    city: Name
    postal_code: PostalCode


class NewBranch(BranchDetails):
    id: UUID
    """Chosen by the app, so that a repeated request adds one branch."""


class ActivationRequest(Schema):
    is_active: bool


class BranchResponse(BranchDetails):
    id: UUID
    is_active: bool


class MemberResponse(Schema):
    id: UUID
    name: str
    role: Role
    branch_ids: list[UUID]
    status: MemberStatus


class MemberWithContact(MemberResponse):
    contact: str


class MemberDetails(Schema):
    name: Name
    role: Role
    branch_ids: list[UUID] = Field(max_length=MAX_MEMBER_BRANCHES)
    """Ignored for an owner. Any other role needs at least one."""

    @model_validator(mode="after")
    def check_branch_count(self) -> Self:
        if self.role is not Role.OWNER and not self.branch_ids:
            raise ValueError(f"role={self.role} needs at least one entry in branch_ids")
        return self


class InvitationRequest(MemberDetails):
    contact: Contact


class StoreSetupRequest(Schema):
    owner_name: Name
    store: StoreDetails
    branch: BranchDetails


class Membership(Schema):
    member: MemberResponse
    store: StoreResponse
    branches: list[BranchResponse]
    """The active branches that the member may work in."""


class Invitation(Schema):
    id: UUID
    store_id: UUID
    role: Role
    store_name_ar: str
    store_name_en: str


class InvitationAnswer(Schema):
    is_accepted: bool


class AccountResponse(Schema):
    user_id: UUID
    contact: str
    membership: Membership | None
    invitations: list[Invitation]


class AuditQuery(Schema):
    action: AuditAction | None = None
    actor_id: UUID | None = None
    branch_id: UUID | None = None
    cursor: int | None = Field(default=None, ge=1, le=2**53 - 1)
    """The next_cursor of the previous page."""


class AuditEntryResponse(Schema):
    id: int
    action: AuditAction
    occurred_at: datetime
    actor_id: UUID
    approved_by: UUID | None
    branch_id: UUID | None
    subject: str
    details: dict[str, str]


class AuditPage(Schema):
    entries: list[AuditEntryResponse]
    """Newest first."""
    next_cursor: int | None
