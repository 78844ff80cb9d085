from uuid import UUID

from ghalla.schemas import LongText, Name, Schema, ShortText


class SupplierData(Schema):
    id: UUID
    name: Name
    phone: ShortText | None
    notes: LongText | None
    is_deleted: bool


class SupplierResponse(SupplierData):
    has_purchases: bool
