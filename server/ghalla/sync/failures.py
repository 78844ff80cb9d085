"""The result of a record whose handler raised."""

from http import HTTPStatus

from pydantic import ValidationError
from sqlalchemy.exc import DataError, DBAPIError, IntegrityError

from ghalla.errors import ErrorResponse, GhallaError, InvalidInputError, describe_validation_error
from ghalla.schemas import clean_text
from ghalla.sync.schemas import RecordResult

TRANSIENT_SQLSTATE_CLASSES = (
    "08",  # Connection exception.
    "25",  # Invalid transaction state, such as a read-only standby.
    "40",  # Deadlock or serialization failure.
    "53",  # Insufficient resources, such as a full disk.
    "55",  # Lock timeout.
    "57",  # Statement timeout or shutdown.
    "58",  # I/O error.
)


class HandlerError(GhallaError):
    """A defect of the server, for which the record can be retried once it is fixed."""

    status_code = 500


def is_transient(error: Exception) -> bool:
    """Whether a retry can succeed. The whole request then fails, and the device sends it again."""
    if not isinstance(error, DBAPIError):
        return isinstance(error, MemoryError | OSError)
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)


def build_failure(cause: Exception) -> RecordResult:
    error = _convert_error(cause)
    # In a record result, 409 is reserved for an edit that lost to a later one.
    is_conflict = error.status_code == HTTPStatus.CONFLICT
    return RecordResult(
        status=InvalidInputError.status_code if is_conflict else error.status_code,
        # The message can quote input that PostgreSQL cannot store.
        error=ErrorResponse(code=error.code, message=clean_text(error.message)),
    )


def _convert_error(error: Exception) -> GhallaError:
    if isinstance(error, GhallaError):
        return error
    if isinstance(error, ValidationError):
        return InvalidInputError("invalid_input", describe_validation_error(error))
    if isinstance(error, DataError | IntegrityError):
        message = f"the database refused the record: {type(error.orig).__name__}"
        return InvalidInputError("invalid_input", message)
    return HandlerError("internal_error", f"the record's handler raised {type(error).__name__}")
