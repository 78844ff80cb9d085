"""The demo store's invoices and credit notes.

They have no signed document, since only the app can build one. ZATCA is never sent them.
"""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from dev.demo.branch import DemoBranch, Row
from dev.demo.demand import MAX_LINES_PER_SALE, get_popularity, get_typical_quantity, round_quantity
from ghalla.catalog.models import Product
from ghalla.inventory.costing import Move
from ghalla.inventory.models import MoveType
from ghalla.money import ZERO, compute_vat, round_money
from ghalla.sales.allocation import allocate_amount
from ghalla.sales.models import Payment, PaymentMethod, Sale, SaleLine, SaleType, Shift
from ghalla.stores.audit import AuditAction

CARD_PROBABILITY = 0.62
ROUND_DOWN_PROBABILITY = 0.12


@dataclass
class DemoSale:
    lines: list[Row]
    method: PaymentMethod
    discount: Decimal = ZERO
    original_sale_id: UUID | None = None
    reason: str | None = None
    is_void: bool = False
    id: UUID = field(default_factory=uuid4)

    @property
    def total(self) -> Decimal:
        return sum((line["total"] for line in self.lines), ZERO) - self.discount

    @property
    def drawer_change(self) -> Decimal:
        if self.method is PaymentMethod.CARD:
            return ZERO
        return -self.total if self.original_sale_id else self.total


def generate_invoice(branch: DemoBranch, products: list[Product]) -> DemoSale:
    """A product that is out of stock is left out, so the result can have no lines."""
    random = branch.random
    weights = [get_popularity(product) for product in products]
    lines = []
    for product in dict.fromkeys(
        random.choices(products, weights, k=random.randint(1, MAX_LINES_PER_SALE))
    ):
        quantity = round_quantity(
            product, get_typical_quantity(product) * random.uniform(0.55, 1.5)
        )
        if quantity <= branch.balances[product.id].quantity or product is branch.oversold_product:
            lines.append(_build_line(product, quantity))
    is_card = random.random() < CARD_PROBABILITY
    sale = DemoSale(lines, PaymentMethod.CARD if is_card else PaymentMethod.CASH)
    if not is_card and sale.total > 10 and random.random() < ROUND_DOWN_PROBABILITY:
        sale.discount = sale.total % 1
    return sale


def _build_line(product: Product, quantity: Decimal) -> Row:
    return {
        "product_id": product.id,
        "name_ar": product.name_ar,
        "name_en": product.name_en,
        "sell_mode": product.sell_mode,
        "quantity": quantity,
        "unit_price": product.price,
        "discount": ZERO,
        "total": round_money(quantity * product.price),
    }


def build_credit_note(invoice: DemoSale) -> DemoSale:
    """Void an invoice with one line or a discount, and return the first line of any other."""
    if len(invoice.lines) == 1 or invoice.discount:
        return DemoSale(
            invoice.lines,
            invoice.method,
            invoice.discount,
            invoice.id,
            "خطأ في الإدخال",
            is_void=True,
        )
    return DemoSale(invoice.lines[:1], invoice.method, ZERO, invoice.id, "العميل غيّر رأيه")


def post_sale(branch: DemoBranch, shift: Shift, sale: DemoSale, instant: datetime) -> None:
    branch.issued_count += 1
    invoice_number = f"{branch.device.invoice_prefix}-{branch.issued_count:06d}"
    total = sale.total
    vat = compute_vat(total)
    branch.rows[Sale].append(
        branch.build_posting_columns(instant)
        | {
            "id": sale.id,
            "type": SaleType.CREDIT_NOTE if sale.original_sale_id else SaleType.INVOICE,
            "device_id": branch.device.id,
            "shift_id": shift.id,
            "cashier_id": shift.cashier_id,
            "approved_by": branch.manager.id if sale.original_sale_id else None,
            "invoice_number": invoice_number,
            "issued_at": instant,
            "discount": sale.discount,
            "subtotal": total - vat,
            "vat": vat,
            "total": total,
            "original_sale_id": sale.original_sale_id,
            "reason": sale.reason,
            "is_void": sale.is_void,
        }
    )
    branch.rows[Payment].append(
        {"sale_id": sale.id, "payment_index": 0, "method": sale.method, "amount": total}
    )
    _post_lines(branch, sale, total - vat, instant)
    event = (instant, shift.cashier_id, invoice_number)
    if sale.reason:
        action = AuditAction.SALE_VOIDED if sale.is_void else AuditAction.SALE_RETURNED
        branch.add_audit_entry(action, *event, amount=str(total), reason=sale.reason)
    elif sale.discount:
        branch.add_audit_entry(AuditAction.DISCOUNT_GIVEN, *event, amount=str(sale.discount))


def _post_lines(branch: DemoBranch, sale: DemoSale, subtotal: Decimal, instant: datetime) -> None:
    paid_amounts = allocate_amount(sale.total, [line["total"] for line in sale.lines])
    net_amounts = allocate_amount(subtotal, paid_amounts)
    move_type, sign = (MoveType.RETURN, 1) if sale.original_sale_id else (MoveType.SALE, -1)
    for index, line in enumerate(sale.lines):
        branch.rows[SaleLine].append(
            line
            | {
                "sale_id": sale.id,
                "line_index": index,
                "cart_discount_share": line["total"] - paid_amounts[index],
                "net_amount": net_amounts[index],
                "original_line_index": index if sale.original_sale_id else None,
            }
        )
        move = Move(move_type, sign * line["quantity"], reference_id=sale.id)
        branch.post_move(line["product_id"], move, instant)
