from email.message import EmailMessage


class LogMailer:
    """Prints each email's plain text and CSV attachments instead of sending it."""

    async def send_message(self, message: EmailMessage) -> None:
        print(f"Email to {message['To']}: {message['Subject']}", flush=True)
        for part in message.walk():
            if part.get_content_type() in ("text/plain", "text/csv"):
                print(part.get_content(), flush=True)
