from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

from ghalla.schemas import Schema, SixDigitCode, Token, clean_text

Contact = Annotated[str, StringConstraints(max_length=254), BeforeValidator(clean_text)]


class CodeRequest(Schema):
    contact: Contact


class CodeResponse(Schema):
    contact: str
    """The normalized address or number that the code was sent to."""


class VerifyRequest(Schema):
    contact: Contact
    code: SixDigitCode


class RefreshRequest(Schema):
    refresh_token: Token


class TokenResponse(Schema):
    session_token: str
    refresh_token: str
