"""Routes for a process supervisor and a load balancer."""

from fastapi import APIRouter
from sqlalchemy.exc import OperationalError

from ghalla.database import DatabaseSession
from ghalla.errors import UpstreamError
from ghalla.migrations.runner import is_schema_current

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health() -> None:
    """The process is running."""


@router.get("/ready")
def check_readiness(session: DatabaseSession) -> None:
    """PostgreSQL answers, and its schema is the one that this release expects."""
    try:
        is_current = is_schema_current(session.connection())
    except OperationalError as error:
        raise UpstreamError("database_unavailable", "PostgreSQL did not answer") from error
    if not is_current:
        raise UpstreamError("migration_required", "the schema is not at the latest revision")
