"""The encrypted content of a refresh token.

Tokens are replaced hourly, so a backup holds none of the current ones. The content identifies the
login after a restore, which would otherwise sign every device out before it replays its records.
"""

from dataclasses import dataclass
from datetime import UTC, datetime
from struct import Struct
from uuid import UUID

from cryptography.fernet import InvalidToken

from ghalla.config import Settings

CLAIMS_LAYOUT = Struct(">16sd")
KEY_PURPOSE = b"refresh-tokens"


@dataclass(frozen=True)
class RefreshClaims:
    login_id: UUID
    issued_at: datetime


def encrypt_claims(settings: Settings, claims: RefreshClaims) -> str:
    plaintext = CLAIMS_LAYOUT.pack(claims.login_id.bytes, claims.issued_at.timestamp())
    return settings.create_cipher(KEY_PURPOSE).encrypt(plaintext).decode().rstrip("=")


def decrypt_claims(settings: Settings, token: str) -> RefreshClaims | None:
    """Return None unless token was issued under the current secret_key."""
    try:
        login_id, timestamp = CLAIMS_LAYOUT.unpack(
            settings.create_cipher(KEY_PURPOSE).decrypt(f"{token}=")
        )
    except InvalidToken:
        return None
    return RefreshClaims(UUID(bytes=login_id), datetime.fromtimestamp(timestamp, UTC))
