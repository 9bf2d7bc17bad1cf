import asyncio
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from quidflip.auth.emails import build_code_email
from quidflip.mail.mailer import MailError, RecipientRefusedError
from quidflip.mail.smtp import SmtpMailer
from scripts.processes import LOOPBACK_HOST, find_free_port
from tests.support.sign_in import EMAIL, extract_code
from tests.support.smtp_server import run_smtp_server


@pytest.fixture
def send_email(settings):
    def send_email(port, timeout_seconds=30, **overrides):
        defaults = {"smtp_host": LOOPBACK_HOST, "smtp_port": port, "smtp_security": "none"}
        mailer = SmtpMailer(settings.model_copy(update=defaults | overrides), timeout_seconds)
        asyncio.run(mailer.send_message(build_code_email(EMAIL, "012345")))

    return send_email


def create_server_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    return context


@pytest.fixture
def trusted_context(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return create_server_context(authority)


def test_message_arrives_with_its_origin_headers(send_email):
    with run_smtp_server() as inbox:
        send_email(inbox.port, smtp_sender="Quidflip <hello@quidflip.example>")

    [message] = inbox.messages
    assert extract_code(message) == "012345"
    assert message["From"] == "Quidflip <hello@quidflip.example>"
    assert message["Message-ID"].endswith("@quidflip.example>")
    assert message["Date"]


def test_starttls_logs_in_with_the_configured_credentials(send_email, trusted_context):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"quidflip", b"secret"), handled=False)

    with run_smtp_server(
        tls_context=trusted_context, authenticator=check_credentials, auth_required=True
    ) as inbox:
        send_email(
            inbox.port,
            smtp_security="starttls",
            smtp_username="quidflip",
            smtp_password=SecretStr("secret"),
        )

    assert len(inbox.messages) == 1


def test_tls_encrypts_from_the_start(send_email, trusted_context):
    with run_smtp_server(ssl_context=trusted_context) as inbox:
        send_email(inbox.port, smtp_security="tls")

    assert len(inbox.messages) == 1


def test_starttls_never_falls_back_to_plain_text(send_email):
    with run_smtp_server() as inbox, pytest.raises(MailError):
        send_email(inbox.port, smtp_security="starttls")

    assert inbox.messages == []


def test_untrusted_certificate_is_refused(send_email):
    context = create_server_context(trustme.CA())

    with run_smtp_server(tls_context=context) as inbox, pytest.raises(MailError):
        send_email(inbox.port, smtp_security="starttls")


def test_stopped_server_is_a_mail_error(send_email):
    with pytest.raises(MailError, match="SMTPConnectError"):
        send_email(find_free_port())


def test_slow_server_times_out(send_email):
    with run_smtp_server() as inbox, pytest.raises(MailError, match="Timeout"):
        inbox.delay_seconds = 60
        send_email(inbox.port, timeout_seconds=0.2)


@pytest.mark.parametrize(
    ("reply", "expected_type"),
    [("550 No such user", RecipientRefusedError), ("451 Try later", MailError)],
)
def test_refusal_is_reported_without_the_address(send_email, caplog, reply, expected_type):
    with run_smtp_server() as inbox, pytest.raises(MailError) as error_info:
        inbox.recipient_reply = reply
        send_email(inbox.port)

    assert error_info.type is expected_type
    assert reply[:3] in caplog.text
    assert EMAIL not in f"{error_info.value} {caplog.text}"
