"""An e-mail and SMS sender that keeps sign-in codes instead of delivering them."""

import re
from collections.abc import MutableMapping
from dataclasses import dataclass, field


@dataclass
class FakeSender:
    should_print: bool = False
    codes_by_contact: MutableMapping[str, str] = field(default_factory=dict)

    def send_email(self, recipient: str, subject: str, body: str) -> None:
        self._store_code(recipient, body)

    def send_sms(self, phone_number: str, body: str) -> None:
        self._store_code(phone_number, body)

    def _store_code(self, contact: str, body: str) -> None:
        code = re.findall(r"[0-9]{6}", body)[0]
        self.codes_by_contact[contact] = code
        if self.should_print:
            print(f"Sign-in code for {contact}: {code}", flush=True)
