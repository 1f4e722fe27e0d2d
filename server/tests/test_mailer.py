import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from deckle.mailer import MailUnavailableError, SmtpMailer
from tests.support.factories import create_settings
from tests.support.smtp import run_smtp_listener

pytestmark = [
    pytest.mark.anyio,
    pytest.mark.filterwarnings("ignore:Session.login_data is deprecated"),  # aiosmtpd's own use of it.
]


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def verify_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"user", b"password"), handled=False)


async def send_authenticated_message(inbox):
    mailer = SmtpMailer(create_settings(smtp_port=inbox.port, smtp_username="user", smtp_password="password"))
    await mailer.send_message(recipient="reader@example.com", subject="Code", body="12345678")


async def test_authenticates_over_starttls(certificate_authority, tls_context, tmp_path, monkeypatch):
    certificate_authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))

    with run_smtp_listener(tls_context=tls_context, authenticator=verify_credentials, auth_required=True) as inbox:
        await send_authenticated_message(inbox)

    assert inbox.get_code("reader@example.com") == "12345678"


async def test_rejects_an_untrusted_certificate(tls_context):
    with (
        run_smtp_listener(tls_context=tls_context, authenticator=verify_credentials) as inbox,
        pytest.raises(MailUnavailableError),
    ):
        await send_authenticated_message(inbox)


async def test_sends_no_password_without_tls():
    with (
        run_smtp_listener(authenticator=verify_credentials, auth_require_tls=False) as inbox,
        pytest.raises(MailUnavailableError),
    ):
        await send_authenticated_message(inbox)
