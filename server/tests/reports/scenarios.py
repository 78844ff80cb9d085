"""Generates random trade in two branches, and pushes it as devices would."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from hypothesis import strategies as st

from tests.purchasing.records import build_line, build_receipt_record
from tests.reports.support import parse_saudi_time, read_xml_field, set_business_day_start
from tests.support.device import build_sale_line
from tests.support.shop import Shop

# The days and hours are those around which a business day, a month and a quarter change.
DAYS = [parse_saudi_time(f"2026-{day}") for day in ("03-31", "04-01", "03-24", "03-01", "02-28")]
instants = st.builds(
    lambda day, hour, second: day + timedelta(hours=hour, seconds=second),
    st.sampled_from(DAYS),
    st.sampled_from([0, 3, 4, 12, 23]),
    st.sampled_from([0, 3599]),
)
amounts = st.decimals("0.01", "90.00", places=2).map(str)
quantities = st.decimals("0.001", "20.000", places=3).map(str)
waste_reasons = st.sampled_from(["spoiled", "damaged", "expired"])


def push_random_trade(server, draw):
    """Return the shop and the ids of its branches. Records arrive in no order of time."""
    shop = Shop.create(server)
    set_business_day_start(shop, draw(st.sampled_from([4, 0])))
    branch_ids = [shop.branch_id, shop.add_branch()]
    devices = [shop.add_device(branch_id) for branch_id in branch_ids]
    products = [devices[0].add_product(price=draw(amounts)) for _ in range(3)]
    for device, other_branch_id in zip(devices, reversed(branch_ids), strict=True):
        records = RecordGenerator(draw, device, products, other_branch_id).generate_records()
        split_index = draw(st.integers(1, len(records)))
        device.apply_records(*records[:split_index])
        # The second batch replays one record of the first.
        device.apply_records(*records[split_index - 1 :])
    return shop, branch_ids


class RecordGenerator:
    def __init__(self, draw, device, products, other_branch_id):
        self.draw, self.device, self.other_branch_id = draw, device, other_branch_id
        self.products = st.sampled_from(products)
        self.records = []

    def generate_records(self):
        steps = [
            self.add_sale,
            self.add_refunded_sale,
            self.add_replaced_sale,
            self.add_purchase,
            self.add_reversed_purchase,
            self.add_waste,
            self.add_reversed_waste,
            self.add_count,
            self.add_transfer,
            self.add_cash_movement,
            self.change_shift,
        ]
        repeated_steps = self.draw(st.lists(st.sampled_from(steps), max_size=6))
        self.open_shift()
        for run_step in self.draw(st.permutations(steps + repeated_steps)):
            run_step()
        return self.records

    def add_record(self, record_type, payload, instant=None):
        instant = instant or self.draw(instants)
        self.records.append(self.device.build_record(record_type, payload, instant))
        return payload

    def draw_part(self, amount):
        return self.draw(st.decimals("0.00", amount, places=2))

    def add_document(self, record_type, lines, **fields):
        instant = self.draw(instants)
        lines_total = sum(Decimal(line["total"]) for line in lines)
        total = lines_total - self.draw_part(lines_total)
        cash = self.draw_part(total)
        number = f"{self.device.invoice_prefix}-{len(self.records)}"
        type_code = {"sale": "388", "credit_note": "381"}[record_type]
        payload = {
            "id": str(uuid4()),
            "shift_id": self.device.shift_id,
            "invoice_number": number,
            "discount": str(lines_total - total),
            "lines": lines,
            "payments": [
                {"method": method, "amount": str(amount), "tendered": None, "card_reference": None}
                for method, amount in (("cash", cash), ("card", total - cash))
            ],
            "xml": self.device.signer.sign_document(number, str(total), type_code, instant),
        }
        return self.add_record(record_type, payload | fields, instant)

    def add_sale(self):
        lines = []
        for product in self.draw(st.lists(self.products, min_size=1, max_size=3)):
            line = build_sale_line(product, self.draw(quantities))
            discount = self.draw_part(line["total"])
            lines.append(
                line | {"discount": str(discount), "total": str(Decimal(line["total"]) - discount)}
            )
        return self.add_document("sale", lines)

    def add_refunded_sale(self):
        sale, is_void = self.add_sale(), self.draw(st.booleans())
        lines = [line | {"original_line_index": index} for index, line in enumerate(sale["lines"])]
        self.add_document(
            "credit_note",
            lines if is_void else lines[:1],
            original_sale_id=sale["id"],
            is_void=is_void,
            reason="Poor quality",
            waste_reason=self.draw(st.none() | waste_reasons),
        )

    def add_replaced_sale(self):
        sale = self.add_sale()
        document_id, day, time, total = (
            read_xml_field(sale["xml"], name)
            for name in ("UUID", "IssueDate", "IssueTime", "TaxInclusiveAmount")
        )
        number, issued_at = sale["invoice_number"], parse_saudi_time(f"{day} {time}")
        xml = self.device.signer.sign_document(number, total, issued_at=issued_at, street="Fixed")
        payload = {"sale_id": sale["id"], "rejected_document_id": document_id}
        self.add_record("replacement", payload | {"invoice_number": number, "xml": xml})

    def add_purchase(self):
        line = build_line(self.draw(self.products), self.draw(quantities), self.draw(amounts))
        vat_mode = self.draw(st.sampled_from(["exclusive", "inclusive", "none"]))
        record = build_receipt_record(self.device, [line], self.draw(instants), vat_mode=vat_mode)
        self.records.append(record)
        return record["payload"]

    def add_reversed_purchase(self):
        self.add_record("purchase_reversal", self.add_purchase())

    def draw_stock_line(self, quantity_field="quantity"):
        return {"product_id": self.draw(self.products)["id"], quantity_field: self.draw(quantities)}

    def add_waste(self):
        payload = {"id": str(uuid4()), "reason": self.draw(waste_reasons)}
        return self.add_record("waste", payload | self.draw_stock_line())

    def add_reversed_waste(self):
        self.add_record("waste_reversal", {"waste_id": self.add_waste()["id"]})

    def add_count(self):
        instant = self.draw(instants)
        line = self.draw_stock_line("counted_quantity") | {"counted_at": instant.isoformat()}
        self.add_record(
            "stock_count", {"id": str(uuid4()), "category_id": None, "lines": [line]}, instant
        )

    def add_transfer(self):
        destination = {"destination_branch_id": str(self.other_branch_id)}
        self.add_record("transfer", destination | {"lines": [self.draw_stock_line()]})

    def add_cash_movement(self):
        payload = {"id": str(uuid4()), "shift_id": self.device.shift_id, "reason": "Bags"}
        direction = self.draw(st.sampled_from(["paid_in", "paid_out"]))
        self.add_record(
            "cash_movement", payload | {"direction": direction, "amount": self.draw(amounts)}
        )

    def open_shift(self):
        self.device.shift_id = str(uuid4())
        self.add_record(
            "shift_open", {"id": self.device.shift_id, "opening_cash": self.draw(amounts)}
        )

    def change_shift(self):
        cash = {"counted_cash": self.draw(amounts), "expected_cash": self.draw(amounts)}
        self.add_record("shift_close", {"id": self.device.shift_id} | cash)
        self.open_shift()
