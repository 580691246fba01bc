import asyncio
import socket
import ssl
from contextlib import asynccontextmanager
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import ValidationError

from nibblecrate.mail.mailer import Email, MailUnavailableError, UndeliverableAddressError
from nibblecrate.mail.smtp import SmtpMailer, SmtpSettings
from tests.adapters.certificates import write_loopback_certificate

EMAIL = Email(to="gran@example.com", subject="Hello", text="Zoë 🥕\n", html="<p>Zoë 🥕</p>\n")


class RecordingHandler:
    """An aiosmtpd handler and authenticator. `recipient_reply` is its reply to RCPT TO."""

    def __init__(self):
        self.envelopes = []
        self.is_authenticated = False
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd's hook name)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        self.is_authenticated = session.authenticated
        return "250 OK"

    def check_credentials(self, server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"mailer", b"smtp-password"), handled=False)

    def get_message(self):
        [envelope] = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


@pytest.fixture
def handler():
    return RecordingHandler()


@asynccontextmanager
async def serve_smtp(handler, *, implicit_tls_context=None, **options):
    def create_protocol():
        return SMTP(handler, hostname="localhost", **options)

    loop = asyncio.get_running_loop()
    async with await loop.create_server(create_protocol, "127.0.0.1", 0, ssl=implicit_tls_context) as server:
        yield server.sockets[0].getsockname()[1]


@pytest.fixture
async def smtp_port(handler):
    async with serve_smtp(handler, authenticator=handler.check_credentials, auth_require_tls=False) as port:
        yield port


@pytest.fixture
def trusted_tls_context(tmp_path, monkeypatch):
    certificate_path = tmp_path / "loopback.pem"
    write_loopback_certificate(certificate_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


@pytest.fixture
def bound_socket():
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        yield server_socket


def build_mailer(port, *, security="none", **settings):
    return SmtpMailer(SmtpSettings(host="127.0.0.1", port=port, sender="hi@example.com", security=security, **settings))


async def test_message_has_a_text_and_an_html_alternative(smtp_port, handler):
    await build_mailer(smtp_port).send_email(EMAIL)

    message = handler.get_message()
    assert message.get_content_type() == "multipart/alternative"
    assert [(part.get_content_type(), part.get_content().strip()) for part in message.iter_parts()] == [
        ("text/plain", "Zoë 🥕"),
        ("text/html", "<p>Zoë 🥕</p>"),
    ]


async def test_message_identifies_its_sender_and_recipient(smtp_port, handler):
    await build_mailer(smtp_port).send_email(EMAIL)

    message = handler.get_message()
    assert (message["From"], message["To"]) == ("Nibblecrate <hi@example.com>", "gran@example.com")
    assert (handler.envelopes[0].mail_from, handler.envelopes[0].rcpt_tos) == ("hi@example.com", ["gran@example.com"])


@pytest.mark.parametrize(
    "subject",
    [
        "Zoë 🥕 has invited you to Nibblecrate",
        "Александра Константиновна Ли has invited you to Nibblecrate",
        "Éléonore Françoise Ångström-Ñuñez has invited you to Nibblecrate",
    ],
)
async def test_non_ascii_subject_arrives_unchanged(smtp_port, handler, subject):
    await build_mailer(smtp_port).send_email(replace(EMAIL, subject=subject))

    assert handler.get_message()["Subject"] == subject


@pytest.mark.parametrize(
    ("subject", "expected_subject"),
    [
        ("Alex\r\nCc: sam@example.com", "Alex Cc: sam@example.com"),
        ("Alex\u2028Cc: sam@example.com", "Alex Cc: sam@example.com"),
        ("Alex\x00\x1b\x85Park", "Alex Park"),
        ("=?utf-8?q?=0ACc:_sam@example.com?=", "= ?utf-8?q?=0ACc:_sam@example.com?="),
    ],
)
async def test_subject_cannot_add_a_header(smtp_port, handler, subject, expected_subject):
    await build_mailer(smtp_port).send_email(replace(EMAIL, subject=subject))

    message = handler.get_message()
    assert (message["Subject"], message["Cc"]) == (expected_subject, None)


async def test_configured_credentials_authenticate_the_session(smtp_port, handler):
    await build_mailer(smtp_port, username="mailer", password="smtp-password").send_email(EMAIL)

    assert handler.is_authenticated is True


async def test_wrong_password_is_mail_unavailable(smtp_port):
    with pytest.raises(MailUnavailableError, match="SMTPAuthenticationError"):
        await build_mailer(smtp_port, username="mailer", password="wrong").send_email(EMAIL)


@pytest.mark.parametrize(("security", "server_option"), [("starttls", "tls_context"), ("tls", "implicit_tls_context")])
async def test_message_is_delivered_over_an_encrypted_connection(handler, trusted_tls_context, security, server_option):
    async with serve_smtp(handler, **{server_option: trusted_tls_context}) as port:
        await build_mailer(port, security=security).send_email(EMAIL)

    assert handler.get_message()["Subject"] == "Hello"


async def test_untrusted_certificate_is_mail_unavailable(handler, trusted_tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    async with serve_smtp(handler, tls_context=trusted_tls_context) as port:
        with pytest.raises(MailUnavailableError):
            await build_mailer(port, security="starttls").send_email(EMAIL)


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_encryption_never_falls_back_to_plaintext(smtp_port, handler, security):
    with pytest.raises(MailUnavailableError):
        await build_mailer(smtp_port, security=security).send_email(EMAIL)

    assert handler.envelopes == []


async def test_unreachable_server_is_mail_unavailable(bound_socket):
    with pytest.raises(MailUnavailableError) as raised:
        await build_mailer(bound_socket.getsockname()[1], timeout_seconds=1).send_email(EMAIL)

    assert (raised.value.status_code, raised.value.error_code) == (503, "mailUnavailable")


async def test_unresponsive_server_is_mail_unavailable(bound_socket):
    bound_socket.listen()

    with pytest.raises(MailUnavailableError, match="Timeout"):
        await build_mailer(bound_socket.getsockname()[1], timeout_seconds=0.05).send_email(EMAIL)


async def test_temporary_recipient_refusal_is_mail_unavailable(smtp_port, handler):
    handler.recipient_reply = "451 Try again later"

    with pytest.raises(MailUnavailableError):
        await build_mailer(smtp_port).send_email(EMAIL)


async def test_permanent_recipient_refusal_names_the_email_field(smtp_port, handler):
    handler.recipient_reply = "550 No such mailbox"

    with pytest.raises(UndeliverableAddressError) as raised:
        await build_mailer(smtp_port).send_email(EMAIL)

    assert (raised.value.status_code, raised.value.details["fields"][0]["field"]) == (422, "email")


@pytest.mark.parametrize("address", ["zoë@example.com", "=?utf-8?q?sam?=@example.com"])
async def test_address_that_cannot_be_transmitted_verbatim_is_undeliverable(smtp_port, handler, address):
    with pytest.raises(UndeliverableAddressError):
        await build_mailer(smtp_port).send_email(replace(EMAIL, to=address))

    assert handler.envelopes == []


async def test_failure_is_logged_without_the_recipient(smtp_port, handler, caplog):
    handler.recipient_reply = "451 gran@example.com is over quota"

    with pytest.raises(MailUnavailableError):
        await build_mailer(smtp_port).send_email(EMAIL)

    assert caplog.messages == [f"SMTP delivery through 127.0.0.1:{smtp_port} failed with SMTPRecipientsRefused"]


def test_settings_default_to_starttls_on_the_submission_port(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_SENDER", "hi@example.com")

    settings = SmtpSettings()

    assert (settings.host, settings.port, settings.security) == ("127.0.0.1", 587, "starttls")


def test_username_without_a_password_is_refused():
    with pytest.raises(ValidationError, match="must be set together"):
        SmtpSettings(host="127.0.0.1", sender="hi@example.com", username="mailer")
