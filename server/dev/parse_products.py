"""Prints what the product importer reads from a CSV or XLSX file, as JSON."""

import argparse
import json
import os
import sys
from pathlib import Path
from typing import Any

from ghalla.catalog.importing.columns import list_missing_fields
from ghalla.catalog.importing.parsing import parse_file
from ghalla.errors import InvalidInputError


def describe_file(path: Path) -> dict[str, Any]:
    try:
        parsed = parse_file(path.read_bytes())
    except OSError as error:
        raise InvalidInputError("import_unreadable", f"{path}: {error.strerror}") from error
    if missing_fields := list_missing_fields(parsed.mapping):
        message = (
            f"no single column fits {' and '.join(missing_fields)} in headers={parsed.headers}"
        )
        raise InvalidInputError("missing_column", message)
    return {
        "products": [
            row.build_initial_values() | {"category": row.category and row.category._asdict()}
            for row in parsed.products
        ],
        "errors": [
            {"row": row.row_number, **row.skip_reason.model_dump()}
            for row in parsed.skipped_rows
            if row.skip_reason
        ],
    }


def main() -> int:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path)
    path = parser.parse_args().file
    # `poetry -C` changes the working directory. PWD still names the one that the user is in.
    if not path.exists():
        path = os.environ.get("PWD", ".") / path
    try:
        result, exit_status = describe_file(path), 0
    except InvalidInputError as error:
        errors = [{"code": error.code, "message": error.message}]
        result, exit_status = {"products": [], "errors": errors}, 1
    text = json.dumps(result, ensure_ascii=False, indent=2, default=str)
    sys.stdout.buffer.write(f"{text}\n".encode())
    return exit_status


if __name__ == "__main__":
    sys.exit(main())
