"""Export of a period's XML as ZIP files, each small enough for a phone to hold in memory."""

import math
from collections.abc import Iterator
from datetime import datetime, time, timedelta
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import Select, func, select

from ghalla.clock import SAUDI_TIME_ZONE
from ghalla.stores.access import Caller
from ghalla.zatca.models import Document, Submission, ZatcaState
from ghalla.zatca.schemas import ArchivePart, ArchivePeriod, ArchiveSummary

DOCUMENTS_PER_PART = 5000
FETCH_ROW_COUNT = 100
CHUNK_BYTES = 256 * 1024


def summarize_archive(caller: Caller, period: ArchivePeriod) -> ArchiveSummary:
    statement = _select_period(caller, period).with_only_columns(func.count(Submission.state))
    document_count = caller.session.scalars(statement).one()
    part_count = math.ceil(document_count / DOCUMENTS_PER_PART)
    return ArchiveSummary(document_count=document_count, part_count=part_count)


def export_archive(caller: Caller, part: ArchivePart) -> Iterator[bytes]:
    """Write the ZIP to disk first, so that a slow download holds no database connection."""
    output_file = TemporaryFile()  # noqa: SIM115 - _read_chunks closes it.
    _write_archive(caller, part, output_file)
    return _read_chunks(output_file)


def _write_archive(caller: Caller, part: ArchivePart, output_file: IO[bytes]) -> None:
    # In arrival order, a document that arrives between two downloads joins the last part.
    page = (
        _select_period(caller, part)
        .with_only_columns(Submission.document_id, Submission.state)
        .order_by(Submission.arrival_index)
        .offset((part.part_number - 1) * DOCUMENTS_PER_PART)
        .limit(DOCUMENTS_PER_PART)
        .subquery()
    )
    rows = caller.session.execute(
        select(Document.id, Document.file_name, Document.xml, page.c.state)
        .join(page, page.c.document_id == Document.id)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    paths = set()
    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        for document_id, file_name, xml, state in rows:
            # Every version of an invoice has the same file name.
            path = file_name
            if state is ZatcaState.REJECTED:
                path = f"rejected/{document_id}/{file_name}"
            elif path in paths:
                path = f"duplicates/{document_id}/{file_name}"
            paths.add(path)
            archive.writestr(path, xml)


def _select_period(caller: Caller, period: ArchivePeriod) -> Select[Submission]:
    start = datetime.combine(period.start_date, time.min, SAUDI_TIME_ZONE)
    end = datetime.combine(period.end_date, time.min, SAUDI_TIME_ZONE) + timedelta(days=1)
    return caller.select_rows(Submission).where(
        # Naming every state lets PostgreSQL use the index on (store_id, state, effective_at).
        Submission.state.in_(list(ZatcaState)),
        Submission.effective_at >= start,
        Submission.effective_at < end,
    )


def _read_chunks(input_file: IO[bytes]) -> Iterator[bytes]:
    with input_file:
        input_file.seek(0)
        while chunk := input_file.read(CHUNK_BYTES):
            yield chunk
