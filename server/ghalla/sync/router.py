from typing import Annotated

from fastapi import APIRouter, Query, Request

from ghalla.auth.dependencies import BearerCredentials
from ghalla.database import DatabaseSession
from ghalla.devices.dependencies import BoundDevice
from ghalla.stores.access import Approver
from ghalla.sync import long_poll, pull, push, review
from ghalla.sync.review_schemas import (
    FailedRecordPage,
    FlagPage,
    FlagReviewRequest,
    PageCursor,
    ReviewCounts,
)
from ghalla.sync.schemas import ChangeNotice, PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])

Cursor = Annotated[str | None, Query(pattern=pull.CURSOR_PATTERN)]
PageQuery = Annotated[PageCursor, Query()]


@router.post("/push")
def push_records(body: PushRequest, session: DatabaseSession, device: BoundDevice) -> PushResponse:
    return push.push_records(session, device, body)


@router.get("/pull")
def pull_changes(
    session: DatabaseSession, device: BoundDevice, since: Cursor = None
) -> PullResponse:
    return pull.pull_changes(session, device, since)


@router.get("/changes")
async def wait_for_changes(
    request: Request,
    bearer: BearerCredentials,
    since: Annotated[str, Query(pattern=pull.CURSOR_PATTERN)],
) -> ChangeNotice:
    """A long poll. It answers once the store has changed after `since`, or after 20 seconds."""
    return ChangeNotice(has_changes=await long_poll.wait_for_changes(request, bearer, since))


@router.get("/review-counts")
def count_review_entries(caller: Approver) -> ReviewCounts:
    return review.count_review_entries(caller)


@router.get("/failed-records")
def list_failed_records(caller: Approver, cursor: PageQuery) -> FailedRecordPage:
    """The refused records of the other devices in the caller's branches."""
    return review.read_failed_record_page(caller, cursor)


@router.get("/flags")
def list_flags(caller: Approver, cursor: PageQuery) -> FlagPage:
    """The unreviewed flags in the caller's branches."""
    return review.read_flag_page(caller, cursor)


@router.post("/flags/review", status_code=204)
def mark_flags_reviewed(body: FlagReviewRequest, caller: Approver) -> None:
    """An id that is already reviewed, or outside the caller's branches, is ignored."""
    review.mark_flags_reviewed(caller, body.flag_ids)
