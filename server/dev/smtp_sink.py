"""A loopback SMTP server that keeps its messages instead of delivering them."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.environment import LOOPBACK_HOST, find_free_port


@dataclass(frozen=True)
class ReceivedMessage:
    recipient: str
    subject: str
    body: str


class SmtpSink:
    def __init__(self, on_message: Callable[[ReceivedMessage], None] = lambda _: None) -> None:
        self.port = find_free_port()
        self.on_message = on_message
        self.messages: list[ReceivedMessage] = []

    @contextmanager
    def serve(self, **controller_options: Any) -> Iterator[None]:
        controller = Controller(self, LOOPBACK_HOST, self.port, **controller_options)
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    def get_settings(self) -> dict[str, str]:
        """Return the environment variables that direct the server's mail to this sink."""
        return {
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(self.port),
            "MAIL_SECURITY": "none",
            "MAIL_USERNAME": "",
        }

    def get_messages(self, email: str) -> list[ReceivedMessage]:
        """Return the messages sent to `email`, newest first."""
        recipient = email.strip().lower()
        return [message for message in reversed(self.messages) if message.recipient == recipient]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        parsed = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = parsed.get_content().replace("\r\n", "\n")
        message = ReceivedMessage(envelope.rcpt_tos[0], str(parsed["Subject"]), body)
        self.on_message(message)
        self.messages.append(message)
        return "250 OK"
