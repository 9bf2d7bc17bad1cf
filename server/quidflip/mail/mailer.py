from email.message import EmailMessage
from typing import Protocol


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Set the sender of message and deliver it."""
