"""Settings, read from environment variables."""

from typing import Annotated

from fastapi import Depends, Request
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    """Keys the sign-in code hashes and encrypts the ZATCA API secrets."""
    code_requests_per_contact: int = 5
    """Sign-in codes that one contact may request in 15 minutes."""
    code_requests_per_address: int = 60
    """Sign-in codes that one IP address may request in 15 minutes."""


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


CurrentSettings = Annotated[Settings, Depends(get_settings)]
