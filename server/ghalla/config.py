"""Settings, read from environment variables."""

import base64
import hmac
from typing import Annotated

from cryptography.fernet import Fernet
from fastapi import Depends, Request
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    """Keys sign-in code hashes, and encrypts refresh and recovery tokens and ZATCA API secrets."""
    code_requests_per_contact: int = 5
    """Sign-in codes that one contact may request in 15 minutes."""
    code_requests_per_address: int = 60
    """Sign-in codes that one IP address may request in 15 minutes."""

    def create_cipher(self, purpose: bytes) -> Fernet:
        """Each purpose has its own key, derived from secret_key."""
        key = hmac.digest(self.secret_key.get_secret_value().encode(), purpose, "sha256")
        return Fernet(base64.urlsafe_b64encode(key))


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


CurrentSettings = Annotated[Settings, Depends(get_settings)]
