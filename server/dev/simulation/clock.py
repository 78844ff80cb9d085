from datetime import datetime, timedelta, tzinfo
from multiprocessing import RawValue


class SharedClock:
    """Replaces `datetime` in ghalla.clock. Forked processes share its offset."""

    def __init__(self) -> None:
        # No lock: a process that is killed while it holds one never releases it.
        self._offset_ms = RawValue("q", 0)

    def set_offset(self, offset_ms: int) -> None:
        self._offset_ms.value = offset_ms

    def now(self, time_zone: tzinfo) -> datetime:
        return datetime.now(time_zone) + timedelta(milliseconds=self._offset_ms.value)
