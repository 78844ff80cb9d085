"""The sign-in message and the choice of its channel."""

from dataclasses import dataclass

import structlog

from ghalla.auth.contacts import is_email_address
from ghalla.auth.senders import DeliveryError, EmailSender, SmsSender
from ghalla.errors import InvalidInputError, UpstreamError

SUBJECT = "رمز الدخول إلى غلّة | Your Ghalla sign-in code"
BODY_TEMPLATE = (
    "رمز الدخول إلى غلّة: {code}\nصالح لمدة 10 دقائق. لا تشاركه مع أحد.\n\n"
    "Your Ghalla code: {code}\nValid for 10 minutes. Do not share it."
)

logger = structlog.get_logger()


@dataclass(frozen=True)
class CodeSender:
    email_sender: EmailSender
    sms_sender: SmsSender | None

    def send_code(self, contact: str, code: str) -> None:
        body = BODY_TEMPLATE.format(code=code)
        try:
            if is_email_address(contact):
                self.email_sender.send_email(contact, SUBJECT, body)
            elif self.sms_sender:
                self.sms_sender.send_sms(contact, body)
            else:
                raise InvalidInputError("sms_unavailable", "no SmsSender is configured")
        except DeliveryError as error:
            logger.error("code_delivery_failed", reason=str(error))
            raise UpstreamError("delivery_failed", "the sign-in code was not sent") from error
