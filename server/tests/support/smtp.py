import re
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.polling import TIMEOUT_SECONDS

CODE_PATTERN = re.compile(r"\b[0-9]{8}\b")


class Inbox:
    """An aiosmtpd handler that keeps the newest message of each recipient."""

    def __init__(self, port: int) -> None:
        self.port = port
        self.is_accepting = True
        self.message_by_recipient: dict[str, EmailMessage] = {}

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        if not self.is_accepting:
            return "451 Try again later"
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.message_by_recipient[recipient] = message
        return "250 OK"

    def get_code(self, email: str) -> str | None:
        message = self.message_by_recipient.get(email.lower())
        match = CODE_PATTERN.search(message.get_content()) if message else None
        return match.group() if match else None


@contextmanager
def run_smtp_listener(**smtp_options: Any) -> Iterator[Inbox]:
    inbox = Inbox(find_free_port())
    controller = Controller(
        inbox,
        hostname=LOOPBACK_HOST,
        port=inbox.port,
        server_hostname="localhost",
        ready_timeout=TIMEOUT_SECONDS,
        **smtp_options,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
