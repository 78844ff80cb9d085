"""The settings that only a deployment has. None of the required ones has a default."""

from collections.abc import Callable

from pydantic import ImportString

from ghalla.auth.senders import SmsSender
from ghalla.config import Settings
from ghalla.zatca.client import ZatcaEnvironment


class ProductionSettings(Settings):
    zatca_environment: ZatcaEnvironment
    sms_sender: ImportString[Callable[[], SmsSender]] | None = None
    """`module:factory` of the operator's SmsSender. Without it, sign-in is by e-mail only."""
