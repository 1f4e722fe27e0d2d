import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from deckle.errors import ApiError
from deckle.settings import Settings

logger = logging.getLogger(__name__)

IMPLICIT_TLS_PORT = 465
SEND_TIMEOUT_SECONDS = 10


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    default_message = "The SMTP server did not accept the message. Retry later."


class Mailer(Protocol):
    async def send_message(self, *, recipient: str, subject: str, body: str) -> None:
        """Deliver a plain-text message, or raise `MailUnavailableError`."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, *, recipient: str, subject: str, body: str) -> None:
        _, sender_address = parseaddr(self._settings.smtp_sender)
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(body)

        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await self._submit_message(message, recipient)
        except (aiosmtplib.SMTPException, OSError) as error:
            # The reply text can quote the recipient, so only its status code is logged.
            logger.warning("SMTP delivery failed: %s, status %s", type(error).__name__, getattr(error, "code", None))
            raise MailUnavailableError from error

    async def _submit_message(self, message: EmailMessage, recipient: str) -> None:
        settings = self._settings
        uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        requires_starttls = settings.smtp_username is not None and not uses_implicit_tls
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=uses_implicit_tls,
            # None upgrades only if the server offers STARTTLS, which is not enough for a password.
            start_tls=True if requires_starttls else None,
        )
