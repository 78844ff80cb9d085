"""One JSON object per line on standard error. Headers, queries and bodies are never logged."""

import logging
import time
from collections.abc import Awaitable, Callable

import structlog
from fastapi import Request, Response
from structlog.typing import Processor

logger = structlog.get_logger()


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        # A plain traceback. The structured renderers include local variables, which hold secrets.
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    for name in ("ghalla", "uvicorn.error"):
        logging.getLogger(name).setLevel(logging.INFO)


async def log_request(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    start_time = time.perf_counter()
    response = await call_next(request)
    logger.info(
        "request",
        method=request.method,
        path=request.url.path,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - start_time) * 1000),
    )
    return response
