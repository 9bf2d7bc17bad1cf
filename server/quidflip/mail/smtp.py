"""The production mailer."""

import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from quidflip.mail.mailer import MailError, RecipientRefusedError
from quidflip.settings import Settings

# The app abandons a request after 8 seconds.
SEND_TIMEOUT_SECONDS = 6.0
MIN_PERMANENT_FAILURE_CODE = 500

logger = logging.getLogger(__name__)


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_seconds: float = SEND_TIMEOUT_SECONDS) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds

    async def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        password = settings.smtp_password
        _set_origin_headers(message, settings.smtp_sender)
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(self._timeout_seconds):
                await aiosmtplib.send(
                    message,
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    # The default, None, would send in plain text if STARTTLS were not offered.
                    start_tls=settings.smtp_security == "starttls",
                    timeout=self._timeout_seconds,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            mail_error = _convert_error(error)
            logger.warning("%s", mail_error)
            raise mail_error from None


def _set_origin_headers(message: EmailMessage, sender: str) -> None:
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    headers = {"From": sender, "Date": formatdate(), "Message-ID": make_msgid(domain=sender_domain)}
    for name, value in headers.items():
        del message[name]
        message[name] = value


def _convert_error(error: Exception) -> MailError:
    """Describe error without the server's reply text, which often quotes the recipient."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        error = error.recipients[0]
        if error.code >= MIN_PERMANENT_FAILURE_CODE:
            return RecipientRefusedError(f"SMTP server refused the recipient: reply {error.code}")
    if isinstance(error, aiosmtplib.SMTPResponseException):
        return MailError(f"SMTP delivery failed: {type(error).__name__}, reply {error.code}")
    return MailError(f"SMTP delivery failed: {type(error).__name__}")
