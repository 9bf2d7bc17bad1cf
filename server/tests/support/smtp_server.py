import asyncio
from contextlib import contextmanager
from email import message_from_bytes, policy
from types import SimpleNamespace

from aiosmtpd.controller import Controller

from scripts.processes import LOOPBACK_HOST, find_free_port


class SmtpInbox:
    """The messages that a local SMTP server has received, and how it answers."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipient_reply = "250 OK"
        self.delay_seconds = 0

    async def receive_recipient(self, _server, _session, envelope, address, _options):
        await asyncio.sleep(self.delay_seconds)
        envelope.rcpt_tos.append(address)
        return f"{self.recipient_reply} <{address}>"

    async def receive_data(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    inbox = SmtpInbox()
    handler = SimpleNamespace(handle_RCPT=inbox.receive_recipient, handle_DATA=inbox.receive_data)
    controller = Controller(handler, hostname=LOOPBACK_HOST, port=inbox.port, **options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
