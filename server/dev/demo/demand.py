"""How much of each product the demo store's customers buy."""

from decimal import Decimal

from ghalla.catalog.models import Product, SellMode

MAX_LINES_PER_SALE = 5
TYPICAL_LINE_TOTAL = 12
MAX_TYPICAL_QUANTITY = 2.5


def get_popularity(product: Product) -> float:
    """Return the approximate share of sales with product. The catalog lists best sellers first."""
    return 1.6 / (product.sort_order + 4)


def get_typical_quantity(product: Product) -> float:
    minimum = 1 if product.sell_mode is SellMode.UNIT else 0.4
    return max(minimum, min(TYPICAL_LINE_TOTAL / float(product.price), MAX_TYPICAL_QUANTITY))


def estimate_daily_quantity(product: Product, daily_sale_count: int) -> float:
    return daily_sale_count * get_popularity(product) * get_typical_quantity(product)


def round_quantity(product: Product, quantity: float) -> Decimal:
    return round(Decimal(quantity), 0 if product.sell_mode is SellMode.UNIT else 3)
