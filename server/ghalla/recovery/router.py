from fastapi import APIRouter

from ghalla.auth.dependencies import CurrentLogin
from ghalla.config import CurrentSettings
from ghalla.database import DatabaseSession
from ghalla.recovery.schemas import RecoveryRequest, RecoveryResponse
from ghalla.recovery.tokens import exchange_token

router = APIRouter(tags=["devices"])


@router.post("/devices/recovery-token")
def exchange_recovery_token(
    body: RecoveryRequest, session: DatabaseSession, settings: CurrentSettings, _login: CurrentLogin
) -> RecoveryResponse:
    """Return a token that restores the device's registration if a backup lacks it.

    The caller need not be a member, because the backup can lack their membership too.
    """
    return RecoveryResponse(token=exchange_token(session, settings, body))
