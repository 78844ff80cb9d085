"""The branches and dates that a report covers."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import TypedDict
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from ghalla.clock import get_current_time
from ghalla.devices.models import Device
from ghalla.reports.periods import ONE_DAY, get_saudi_midnight
from ghalla.reports.queries import match_branches
from ghalla.reports.schemas import BranchFilter, ReportFilter, StaleDevice
from ghalla.stores.access import Caller
from ghalla.stores.models import Branch, Store

STALE_DEVICE_THRESHOLD = timedelta(minutes=30)

LAST_SYNCED_AT = func.coalesce(Device.last_synced_at, Device.created_at).label("last_synced_at")
SELECT_STALE_DEVICES = (
    select(Device.id, Device.label, Branch.name.label("branch_name"), LAST_SYNCED_AT)
    .join(Device.branch)
    .where(
        match_branches(Device.branch_id),
        Device.store_id == Branch.store_id,
        Device.retired_at.is_(None),
        bindparam("synced_before") > LAST_SYNCED_AT,
    )
    .order_by(LAST_SYNCED_AT)
)


class PeriodHeader(TypedDict):
    generated_at: datetime
    stale_devices: list[StaleDevice]
    start_date: date
    end_date: date


@dataclass(frozen=True)
class ReportScope:
    session: Session
    store: Store
    branch_ids: list[UUID]
    start_date: date
    end_date: date

    def build_parameters(self) -> dict[str, object]:
        return {
            "branch_ids": self.branch_ids,
            "start_date": self.start_date,
            "end_date": self.end_date,
        }

    def build_header(self) -> PeriodHeader:
        day_start_offset = timedelta(hours=self.store.business_day_start_hour)
        ends_at = get_saudi_midnight(self.end_date + ONE_DAY) + day_start_offset
        devices = list_stale_devices(self.session, self.branch_ids)
        return PeriodHeader(
            generated_at=get_current_time(),
            stale_devices=[device for device in devices if device.last_synced_at < ends_at],
            start_date=self.start_date,
            end_date=self.end_date,
        )


def resolve_scope(caller: Caller, report_filter: ReportFilter) -> ReportScope:
    return ReportScope(
        caller.session,
        caller.member.store,
        resolve_branch_ids(caller, report_filter),
        report_filter.start_date,
        report_filter.end_date,
    )


def resolve_branch_ids(caller: Caller, branch_filter: BranchFilter) -> list[UUID]:
    """Every report query filters on these ids, which is what confines it to the caller."""
    if branch_filter.branch_id is not None:
        return [caller.get_row(Branch, branch_filter.branch_id).id]
    return list(caller.session.scalars(caller.select_rows(Branch).with_only_columns(Branch.id)))


def list_stale_devices(session: Session, branch_ids: list[UUID]) -> list[StaleDevice]:
    parameters = {
        "branch_ids": branch_ids,
        "synced_before": get_current_time() - STALE_DEVICE_THRESHOLD,
    }
    rows = session.execute(SELECT_STALE_DEVICES, parameters)
    return [StaleDevice.model_validate(row) for row in rows]
