"""Recomputes every report from the raw rows, with no code from ghalla.reports."""

from collections import defaultdict
from datetime import timedelta

from ghalla.inventory.models import StockMove
from ghalla.purchasing.models import Purchase
from ghalla.sales.models import CashMovement, Sale, Shift


def encode_money(amount):
    return None if amount is None else f"{amount:z.2f}"


def encode_quantity(quantity):
    return f"{quantity:z.3f}"


def get_sign(sale):
    return 1 if sale.type == "invoice" else -1


def sum_net_sales(sales):
    return sum(get_sign(sale) * sale.total for sale in sales)


def sum_payments(sales, method):
    return sum(
        get_sign(sale) * payment.amount
        for sale in sales
        for payment in sale.payments
        if payment.method == method
    )


def compute_sales_totals(sales):
    invoices = [sale for sale in sales if sale.type == "invoice"]
    voids = [sale for sale in sales if sale.is_void]
    returns = [sale for sale in sales if sale not in invoices + voids]
    discounts = sum(sale.discount + sum(line.discount for line in sale.lines) for sale in invoices)
    return {
        "net_sales": encode_money(sum_net_sales(sales)),
        "cash": encode_money(sum_payments(sales, "cash")),
        "card": encode_money(sum_payments(sales, "card")),
        "invoice_count": len(invoices),
        "discounts": encode_money(discounts),
        "return_count": len(returns),
        "returns": encode_money(sum(sale.total for sale in returns)),
        "void_count": len(voids),
        "voids": encode_money(sum(sale.total for sale in voids)),
    }


def compute_vat_totals(amounts):
    """amounts has a (subtotal, vat) pair for each document."""
    return {
        "document_count": len(amounts),
        "subtotal": encode_money(sum(subtotal for subtotal, _ in amounts)),
        "vat": encode_money(sum(vat for _, vat in amounts)),
        "total": encode_money(sum(map(sum, amounts))),
    }


class RawRows:
    def __init__(self, session, branch_ids, start_date, end_date):
        def load_rows(model):
            return session.query(model).filter(model.branch_id.in_(branch_ids)).all()

        def filter_period(rows):
            return [row for row in rows if start_date <= row.business_date <= end_date]

        self.start_date, self.end_date = start_date, end_date
        self.all_sales, self.all_moves = load_rows(Sale), load_rows(StockMove)
        self.all_purchases = [row for row in load_rows(Purchase) if row.status == "received"]
        self.cash_movements = load_rows(CashMovement)
        self.sales, self.moves = filter_period(self.all_sales), filter_period(self.all_moves)
        self.purchases = filter_period(self.all_purchases)
        self.shifts = filter_period(load_rows(Shift))

    def sum_lines(self, get_value, product_id):
        return sum(
            get_sign(sale) * get_value(line)
            for sale in self.sales
            for line in sale.lines
            if product_id in (None, line.product_id)
        )

    def list_moves(self, product_id, *types):
        return [
            move
            for move in self.moves
            if move.type in types and product_id in (None, move.product_id)
        ]

    def compute_profit(self, product_id=None):
        revenue = self.sum_lines(lambda line: line.net_amount, product_id)
        sold, wasted, counted = (
            sum(move.cost for move in self.list_moves(product_id, *types))
            for types in (["sale", "return", "cost_adjust"], ["waste"], ["count_adjust"])
        )
        return {
            "revenue": encode_money(revenue),
            "cost_of_goods": encode_money(-sold),
            "waste_cost": encode_money(-wasted),
            "count_variance": encode_money(counted),
            "profit": encode_money(revenue + sold + wasted + counted),
        }

    def compute_products(self):
        negative_ids = {product_id for _, product_id in self.compute_negative_levels()}
        products = {}
        for product_id in {move.product_id for move in self.moves}:
            paid = self.sum_lines(lambda line: line.total - line.cart_discount_share, product_id)
            figures = self.compute_profit(product_id) | {
                "quantity": encode_quantity(self.sum_lines(lambda line: line.quantity, product_id)),
                "net_sales": encode_money(paid),
            }
            if any(map(float, figures.values())):
                is_negative = str(product_id) in negative_ids
                products[str(product_id)] = figures | {"has_negative_stock": is_negative}
        return products

    def compute_negative_levels(self):
        levels = defaultdict(int)
        for move in self.all_moves:
            levels[str(move.branch_id), str(move.product_id)] += move.quantity
        return {key: encode_quantity(quantity) for key, quantity in levels.items() if quantity < 0}

    def compute_chart(self, interval):
        """Return the non-zero points, by the Saudi time at which they start."""
        groups = defaultdict(list)
        for sale in self.sales:
            starts = {
                "hour": f"{sale.occurred_at + timedelta(hours=3):%Y-%m-%dT%H}",
                "day": f"{sale.business_date}T00",
                "month": f"{sale.business_date:%Y-%m}-01T00",
            }
            groups[f"{starts[interval]}:00:00+03:00"].append(sale)
        points = {
            start: (
                encode_money(sum_net_sales(sales)),
                [sale.type for sale in sales].count("invoice"),
            )
            for start, sales in groups.items()
        }
        return {start: point for start, point in points.items() if point != ("0.00", 0)}

    def compute_waste(self, product_id=None, reason=None):
        moves = [
            move for move in self.list_moves(product_id, "waste") if reason in (None, move.reason)
        ]
        return {
            "quantity": encode_quantity(-sum(move.quantity for move in moves)),
            "cost": encode_money(-sum(move.cost for move in moves)),
        }

    def compute_purchase_cost(self, product_id=None):
        lines = [line for purchase in self.purchases for line in purchase.lines]
        return encode_money(
            sum(line.cost for line in lines if product_id in (None, line.product_id))
        )

    def compute_product_waste(self):
        products = {}
        for product_id in {move.product_id for move in self.moves}:
            entries = [
                {"reason": reason} | self.compute_waste(product_id, reason)
                for reason in ("damaged", "expired", "spoiled")
            ]
            if reasons := [entry for entry in entries if entry["quantity"] != "0.000"]:
                products[str(product_id)] = self.compute_waste(product_id) | {
                    "purchase_cost": self.compute_purchase_cost(product_id),
                    "reasons": reasons,
                }
        return products

    def compute_shift(self, shift):
        sales = [sale for sale in self.all_sales if sale.shift_id == shift.id]
        movements = [row for row in self.cash_movements if row.shift_id == shift.id]
        paid_in = sum(row.amount for row in movements if row.direction == "paid_in")
        paid_out = sum(row.amount for row in movements if row.direction == "paid_out")
        expected_cash = shift.opening_cash + sum_payments(sales, "cash") + paid_in - paid_out
        difference = shift.counted_cash - expected_cash if shift.closed_at else None
        return {
            "business_date": str(shift.business_date),
            "sales": compute_sales_totals(sales),
            "opening_cash": encode_money(shift.opening_cash),
            "paid_in": encode_money(paid_in),
            "paid_out": encode_money(paid_out),
            "expected_cash": encode_money(expected_cash),
            "counted_cash": encode_money(shift.counted_cash),
            "cash_difference": encode_money(difference),
        }

    def compute_vat(self):
        def is_in_period(instant):
            return self.start_date <= (instant + timedelta(hours=3)).date() <= self.end_date

        sections = {
            "invoices": [],
            "credit_notes": [],
            "taxed_purchases": [],
            "untaxed_purchases": [],
        }
        output_vat = input_vat = 0
        for sale in self.all_sales:
            if is_in_period(sale.issued_at):
                sign = get_sign(sale)
                sections[f"{sale.type}s"].append((sign * sale.subtotal, sign * sale.vat))
                output_vat += sign * sale.vat
        for purchase in self.all_purchases:
            if is_in_period(purchase.received_at):
                name = "untaxed_purchases" if purchase.vat_mode == "none" else "taxed_purchases"
                sections[name].append((purchase.net_total, purchase.input_vat))
                input_vat += purchase.input_vat
        return {name: compute_vat_totals(amounts) for name, amounts in sections.items()} | {
            "output_vat": encode_money(output_vat),
            "input_vat": encode_money(input_vat),
            "net_vat": encode_money(output_vat - input_vat),
        }
