from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from ghalla.schemas import LongText, Name, Schema
from ghalla.stores.models import MemberStatus, Role
from ghalla.stores.seller_fields import BuildingNumber, CrNumber, LegalName, PostalCode, VatNumber

LABEL_DATA_DIGITS = 10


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


class StoreSettings(Schema):
    business_day_start_hour: int = Field(ge=0, le=12)
    cashier_discount_limit_percent: int = Field(ge=0, le=100)
    label_layouts: list[LabelLayout] = Field(max_length=10)
    """A prefix without a layout has a 5-digit PLU and a 5-digit weight."""
    receipt_footer: LongText


class StoreResponse(StoreDetails, StoreSettings):
    id: UUID


class BranchDetails(Schema):
    name: Name
    street: Name
    building_number: BuildingNumber
    district: Name
    city: Name
    postal_code: PostalCode


class BranchResponse(BranchDetails):
    id: UUID
    is_active: bool


class MemberResponse(Schema):
    id: UUID
    name: str
    role: Role
    branch_ids: list[UUID]
    status: MemberStatus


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
