"""One demo branch while its history is generated."""

import json
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from random import Random
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from ghalla.catalog.models import Product
from ghalla.database import Base
from ghalla.devices.models import Device
from ghalla.inventory.costing import Balance, Move, apply_move
from ghalla.inventory.ledger import RECEIPTS_ADAPTER
from ghalla.inventory.models import StockLevel, StockMove, WasteReason
from ghalla.money import ZERO
from ghalla.stores.audit import AuditAction, AuditEntry
from ghalla.stores.models import Member
from ghalla.stores.versioning import get_write_version

Row = dict[str, Any]
BulkRows = defaultdict[type[Base], list[Row]]
"""Rows for COPY, by model. The ORM is too slow for the number of sales and moves."""


@dataclass
class DemoBranch:
    session: Session
    rows: BulkRows
    random: Random
    device: Device
    manager: Member
    cashiers: list[Member]
    daily_sale_count: int
    issued_count: int = 0
    oversold_product: Product | None = None
    """Sold whatever its level, as after a delivery that nobody recorded."""
    balances: defaultdict[UUID, Balance] = field(
        default_factory=lambda: defaultdict(lambda: Balance(ZERO, ZERO))
    )
    move_times: dict[UUID, datetime] = field(default_factory=dict)
    count_times: dict[UUID, datetime] = field(default_factory=dict)

    @property
    def scope_columns(self) -> dict[str, UUID]:
        return {"store_id": self.device.store_id, "branch_id": self.device.branch_id}

    def build_posting_columns(self, instant: datetime) -> Row:
        """instant is in Saudi time, and the demo store's business day starts at midnight."""
        return self.scope_columns | {
            "occurred_at": instant,
            "business_date": instant.date(),
            "posted_version": get_write_version(self.session),
        }

    def post_move(
        self, product_id: UUID, move: Move, instant: datetime, reason: WasteReason | None = None
    ) -> Decimal:
        """Value move by the server's costing rule, and return its cost."""
        valuation = apply_move(self.balances[product_id], move)
        self.balances[product_id] = valuation.balance
        self.move_times[product_id] = instant
        self.rows[StockMove].append(
            self.build_posting_columns(instant)
            | {
                "product_id": product_id,
                "type": move.type,
                "quantity": move.quantity,
                "cost": valuation.cost,
                "reason": reason,
                "reference_id": move.reference_id,
            }
        )
        return valuation.cost

    def add_audit_entry(
        self, action: AuditAction, instant: datetime, actor_id: UUID, subject: str, **details: str
    ) -> None:
        is_refund = action in (AuditAction.SALE_VOIDED, AuditAction.SALE_RETURNED)
        self.rows[AuditEntry].append(
            self.scope_columns
            | {
                "device_id": self.device.id,
                "action": action,
                "occurred_at": instant,
                "actor_id": actor_id,
                "approved_by": self.manager.id if is_refund else None,
                "subject": subject,
                "details": json.dumps(details),
            }
        )

    def add_stock_levels(self) -> None:
        self.session.add_all(
            StockLevel(
                **self.scope_columns,
                product_id=product_id,
                quantity=balance.quantity,
                average_cost=balance.average_cost,
                recent_receipts=RECEIPTS_ADAPTER.dump_python(balance.recent_receipts, mode="json"),
                moved_at=self.move_times[product_id],
                counted_at=self.count_times.get(product_id),
            )
            for product_id, balance in self.balances.items()
        )
