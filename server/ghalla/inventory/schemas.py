from uuid import UUID

from ghalla.schemas import Money, QuantitySum, Schema


class StockLevelResponse(Schema):
    product_id: UUID
    quantity: QuantitySum
    average_cost: Money
