"""Typed errors and their JSON representation. The app translates `code` for its users."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from starlette.exceptions import HTTPException

from ghalla.schemas import Schema

MAX_REPORTED_FIELDS = 10


class ErrorResponse(Schema):
    code: str
    message: str


class GhallaError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers: dict[str, str] = {}


class UnauthorizedError(GhallaError):
    status_code = 401


class ForbiddenError(GhallaError):
    status_code = 403


class NotFoundError(GhallaError):
    status_code = 404

    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource} with id={resource_id} does not exist")


class ConflictError(GhallaError):
    status_code = 409


class InvalidInputError(GhallaError):
    status_code = 422


class RateLimitError(GhallaError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"retry after {retry_after_seconds} seconds")
        self.headers["Retry-After"] = str(retry_after_seconds)


class UpstreamError(GhallaError):
    """A service that the request depends on (SMTP, SMS, ZATCA) did not answer."""

    status_code = 503


def describe_validation_error(error: ValidationError | RequestValidationError) -> str:
    return "; ".join(
        f"{'.'.join(str(part) for part in detail['loc'])}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_FIELDS]
    )


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(GhallaError)
    async def handle_ghalla_error(_request: Request, error: GhallaError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=error.message)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        body = ErrorResponse(code="invalid_input", message=describe_validation_error(error))
        return JSONResponse(body.model_dump(), InvalidInputError.status_code)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code="http_error", message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
