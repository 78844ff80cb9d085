from typing import Annotated

from fastapi import APIRouter, Query

from ghalla.database import DatabaseSession
from ghalla.devices.dependencies import BoundDevice
from ghalla.sync import pull, push
from ghalla.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])

Cursor = Annotated[str | None, Query(pattern=pull.CURSOR_PATTERN)]


@router.post("/push")
def push_records(body: PushRequest, session: DatabaseSession, device: BoundDevice) -> PushResponse:
    return push.push_records(session, device, body)


@router.get("/pull")
def pull_changes(
    session: DatabaseSession, device: BoundDevice, since: Cursor = None
) -> PullResponse:
    return pull.pull_changes(session, device, since)
