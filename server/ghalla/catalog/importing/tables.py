"""Reads a CSV or XLSX file into a header and rows of text."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from zipfile import ZipFile

import openpyxl
from bs4 import UnicodeDammit

from ghalla.catalog.importing.columns import match_columns
from ghalla.catalog.importing.schemas import MAX_COLUMNS
from ghalla.errors import InvalidInputError
from ghalla.schemas import UNSTORABLE_PATTERN

MAX_FILE_BYTES = 5 * 2**20
MAX_UNZIPPED_BYTES = 50 * 2**20
MAX_ROWS = 10_000
HEADER_SEARCH_ROWS = 20
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]
    """Without trailing empty cells."""


@dataclass(frozen=True)
class Table:
    headers: list[str]
    rows: Iterable[Row]


def read_table(content: bytes) -> Table:
    """Of a workbook's sheets, or of a text's delimiters, take the one with a product header."""
    _check_size(len(content), MAX_FILE_BYTES)
    if content.startswith(XLS_SIGNATURE):
        raise InvalidInputError("import_old_excel", "content is XLS or password-protected XLSX")
    is_workbook = content.startswith(ZIP_SIGNATURE)
    try:
        sheets = _read_sheets(content) if is_workbook else _split_by_each_delimiter(content)
        candidates = chain.from_iterable(_list_candidates(sheet) for sheet in sheets)
        table = max(candidates, key=_score_header, default=Table([], []))
        rows = list(islice(table.rows, MAX_ROWS + 1))
    except InvalidInputError:
        raise
    except Exception as error:  # openpyxl has no base class for the errors of a damaged file.
        raise InvalidInputError("import_unreadable", f"content is damaged: {error!a}") from error
    if not rows:
        raise InvalidInputError("import_empty", "content has no rows under a header")
    if len(rows) > MAX_ROWS:
        raise InvalidInputError("import_too_many_rows", f"content has more than {MAX_ROWS} rows")
    return Table(table.headers, rows)


def _check_size(byte_count: int, limit: int) -> None:
    if byte_count > limit:
        raise InvalidInputError("import_too_large", f"{byte_count} bytes exceed limit={limit}")


def _read_sheets(content: bytes) -> Iterator[Iterator[Row]]:
    unzipped_size = sum(entry.file_size for entry in ZipFile(io.BytesIO(content)).infolist())
    _check_size(unzipped_size, MAX_UNZIPPED_BYTES)
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    for sheet in workbook.worksheets:
        if sheet.sheet_state == "visible":
            sheet.reset_dimensions()  # Some writers store a wrong range.
            yield _number_rows(sheet.iter_rows(values_only=True))


def _split_by_each_delimiter(content: bytes) -> Iterator[Iterator[Row]]:
    # Exact decoding in this order, after the byte order mark. A statistical detector reads short
    # Arabic UTF-8 as Windows-1256.
    text = UnicodeDammit(content, user_encodings=["utf-8", "cp1256"]).unicode_markup or ""
    if "\x00" in text:
        raise InvalidInputError("import_unreadable", "content is not UTF-8, UTF-16 or Windows-1256")
    for delimiter in DELIMITERS:
        yield _number_rows(_read_records(text, delimiter))


def _read_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # A quote that is never closed merges all later rows into one cell, and the marker with them.
    end_marker = "\n\x00"
    lines = io.StringIO(text + end_marker, newline=None)
    records = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    for number, record in enumerate(records, start=1):
        if record and record[-1].endswith(end_marker):
            raise InvalidInputError("import_unclosed_quote", f"row {number} has an unclosed quote")
        yield record


def _number_rows(records: Iterable[Sequence[object]]) -> Iterator[Row]:
    for number, record in enumerate(records, start=1):
        cells = [_format_cell(value) for value in record[:MAX_COLUMNS]]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield Row(number, cells)


def _format_cell(value: object) -> str:
    if isinstance(value, float):
        return f"{value:.15g}"  # Excel's precision, which hides binary rounding.
    return "" if value is None else UNSTORABLE_PATTERN.sub("", " ".join(str(value).split()))


def _list_candidates(rows: Iterator[Row]) -> Iterator[Table]:
    """Any of the first rows can be the header, because people put titles above it."""
    first_rows = list(islice(rows, HEADER_SEARCH_ROWS))
    for index, row in enumerate(first_rows):
        yield Table(row.cells, chain(first_rows[index + 1 :], rows))


def _score_header(table: Table) -> tuple[int, int]:
    return len(match_columns(table.headers)), sum(1 for header in table.headers if header)
