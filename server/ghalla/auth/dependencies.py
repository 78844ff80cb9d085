from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ghalla.auth.delivery import CodeSender
from ghalla.auth.models import Login
from ghalla.auth.tokens import authenticate_session_token
from ghalla.database import DatabaseSession
from ghalla.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def authenticate_request(session: DatabaseSession, bearer: BearerCredentials) -> Login:
    if bearer is None:
        raise UnauthorizedError("invalid_token", "the Authorization header has no Bearer token")
    return authenticate_session_token(session, bearer.credentials)


async def get_code_sender(request: Request) -> CodeSender:
    code_sender: CodeSender = request.app.state.code_sender
    return code_sender


CurrentLogin = Annotated[Login, Depends(authenticate_request)]
CurrentCodeSender = Annotated[CodeSender, Depends(get_code_sender)]
