"""Delivery of sign-in codes by e-mail and SMS."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

# Below the app's 10 s request timeout, so that the app receives the error.
SMTP_TIMEOUT_SECONDS = 8


class DeliveryError(Exception):
    """The provider did not accept the message."""


class EmailSender(Protocol):
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise DeliveryError."""


class SmsSender(Protocol):
    def send_sms(self, phone_number: str, body: str) -> None:
        """Send body to phone_number (E.164), or raise DeliveryError."""


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    from_address: str
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_email(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.from_address
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(
            domain=parseaddr(settings.from_address)[1].split("@")[-1]
        )
        message.set_content(body, cte="base64")
        try:
            with self._open_connection() as connection:
                if settings.security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if settings.username:
                    connection.login(settings.username, settings.password.get_secret_value())
                connection.send_message(message)
        except OSError as error:  # SMTPException is a subclass.
            raise DeliveryError(f"SMTP {settings.host}:{settings.port}: {error}") from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
