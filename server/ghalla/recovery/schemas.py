from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from ghalla.schemas import Schema, Token

RecoveryToken = Annotated[str, StringConstraints(max_length=2**20, pattern=r"^[A-Za-z0-9_=-]+$")]


class RecoveryRequest(Schema):
    device_id: UUID
    secret: Token
    token: RecoveryToken | None
    """The token of the previous exchange, or null before the first."""


class RecoveryResponse(Schema):
    token: str
