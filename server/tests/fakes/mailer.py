class FakeMailer:
    """Keeps sent messages. Set error to make every call raise it."""

    def __init__(self):
        self.messages = []
        self.error = None

    async def send_message(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)
