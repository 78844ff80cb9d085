"""The demo store's suppliers and their deliveries."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from math import ceil
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.demo.branch import DemoBranch
from dev.demo.demand import estimate_daily_quantity, get_typical_quantity
from ghalla.catalog.models import Product
from ghalla.clock import get_current_time
from ghalla.inventory.costing import Move
from ghalla.inventory.models import MoveType
from ghalla.money import round_money
from ghalla.purchasing.amounts import update_amounts
from ghalla.purchasing.models import Purchase, PurchaseLine, PurchaseStatus, Supplier, VatMode

# Name, phone, notes, VAT mode, and a product whose category it supplies. The first has the rest.
SUPPLIER_DETAILS = [
    ("أبو فهد - سوق العزيزية", "+966500000101", "الحراج بعد الفجر", VatMode.NONE, "Tomatoes"),
    ("شركة الواحة للفواكه", "+966500000102", "الطلب قبل المغرب", VatMode.EXCLUSIVE, "Bananas"),
    ("مزارع الخرج للورقيات", "+966500000103", "الدفع نقدًا", VatMode.NONE, "Mint (bunch)"),
    ("مؤسسة نخيل القصيم", "+966500000104", None, VatMode.EXCLUSIVE, "Ajwa dates"),
]


@dataclass(frozen=True)
class DemoSupplier:
    row: Supplier
    vat_mode: VatMode


def add_suppliers(session: Session, products: list[Product]) -> list[DemoSupplier]:
    """Also gives each product its supplier and reorder level."""
    category_ids = {product.name_en: product.category_id for product in products}
    suppliers, supplier_ids = [], {}
    for name, phone, notes, vat_mode, product_name in SUPPLIER_DETAILS:
        row = Supplier(
            id=uuid4(),
            store_id=products[0].store_id,
            name=name,
            phone=phone,
            notes=notes,
            has_purchases=True,
            updated_at=get_current_time(),
        )
        session.add(row)
        suppliers.append(DemoSupplier(row, vat_mode))
        supplier_ids[category_ids[product_name]] = row.id
    for product in products:
        product.supplier_id = supplier_ids.get(product.category_id, suppliers[0].row.id)
        product.reorder_level = Decimal(ceil(2 * get_typical_quantity(product)))
    return suppliers


def receive_delivery(
    branch: DemoBranch, supplier: DemoSupplier, products: list[Product], instant: datetime
) -> None:
    """Buy each of the supplier's products that could reach its reorder level within the day."""
    lines = [
        _build_line(branch, product)
        for product in products
        if product.supplier_id == supplier.row.id
        and branch.balances[product.id].quantity - product.reorder_level
        < 1.5 * estimate_daily_quantity(product, branch.daily_sale_count)
    ]
    if not lines:
        return
    purchase = Purchase(
        **branch.scope_columns,
        id=uuid4(),
        supplier_id=supplier.row.id,
        status=PurchaseStatus.RECEIVED,
        invoice_number=f"{instant:%y%j}{branch.random.randrange(100):02d}",
        vat_mode=supplier.vat_mode,
        updated_at=instant,
        received_at=instant,
        business_date=instant.date(),
        lines=lines,
    )
    update_amounts(purchase)
    branch.session.add(purchase)
    for index, line in enumerate(lines):
        line.line_index = index
        move = Move(MoveType.PURCHASE, line.quantity, line.cost, purchase.id)
        branch.post_move(line.product_id, move, instant)
        line.updated_at = instant


def _build_line(branch: DemoBranch, product: Product) -> PurchaseLine:
    daily_quantity = estimate_daily_quantity(product, branch.daily_sale_count)
    return PurchaseLine(
        product_id=product.id,
        quantity=product.reorder_level + ceil(2 * daily_quantity),
        price=round_money(product.price * branch.random.randint(56, 66) / 100),
        previous_average_cost=branch.balances[product.id].average_cost or None,
        previous_selling_price=product.price,
    )
