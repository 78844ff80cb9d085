from pydantic import SecretStr

from ghalla.config import Settings


def create_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        # Every developer device and every test signs in from the same few addresses.
        code_requests_per_address=1_000_000,
    )
