"""The interface to outgoing mail."""

from email.message import EmailMessage
from http import HTTPStatus
from typing import Protocol

from quidflip.errors import QuidflipError


class MailError(QuidflipError):
    """The message was not sent. The text holds no address, so it is safe to log."""

    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "mail_unavailable"


class RecipientRefusedError(MailError):
    """The mail server permanently refuses the recipient, so a retry cannot succeed."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "email_refused"


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Set the sender of message and deliver it, or raise MailError."""
