import asyncio
import smtplib
import ssl
import subprocess

import pytest
from pydantic import AnyUrl

from jaras.core.senders import Mail
from jaras.core.smtp import SmtpMailSender
from tests.support.smtp import run_smtp_server

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
    " -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("tls")
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory / "certificate.pem"


@pytest.fixture
def tls_context(certificate_path, monkeypatch):
    """A server context whose certificate the sender trusts."""
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    return context


@pytest.fixture
def remote_host(monkeypatch):
    """Makes the sender treat the loopback server like a remote one."""
    monkeypatch.setattr("jaras.core.smtp.PLAINTEXT_HOSTS", set())


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


def send_mail(server, url_prefix="smtp://", **overrides):
    sender = SmtpMailSender(AnyUrl(url_prefix + server.address), "Jaras <no-reply@example.com>")
    fields = {"recipient": "huda@example.com", "subject": "Invite", "body": "Code"}
    asyncio.run(sender.send_mail(Mail(**fields | overrides)))


def test_mail_is_addressed_to_its_recipient(smtp_server):
    send_mail(smtp_server)

    assert smtp_server.recipients == [smtp_server.message["To"]] == ["huda@example.com"]
    assert smtp_server.message["From"] == "Jaras <no-reply@example.com>"


def test_long_arabic_text_arrives_unchanged(smtp_server):
    text = " ".join(["بيت الشاورما"] * 10)

    send_mail(smtp_server, subject=text, body=f"{text}\n.\n{text}")

    assert smtp_server.message["Subject"] == text
    assert smtp_server.message.get_content().splitlines() == [text, ".", text]


def test_line_break_in_subject_adds_no_header(smtp_server):
    send_mail(smtp_server, subject="Cafe\r\nBcc: other@example.com")

    assert smtp_server.message["Subject"] == "Cafe Bcc: other@example.com"


def test_encoded_word_in_subject_stays_text(smtp_server):
    subject = "=?utf-8?q?Cafe=0D=0ABcc:_other@example.com?="

    send_mail(smtp_server, subject=subject)

    assert smtp_server.message["Subject"] == subject


def test_encoded_word_in_recipient_stays_text(smtp_server):
    recipient = "=?utf-8?q?other?=@example.com"

    send_mail(smtp_server, recipient=recipient)

    assert smtp_server.recipients == [recipient]


def test_international_domain_is_sent_as_ascii(smtp_server):
    send_mail(smtp_server, recipient="huda@مثال.example.com")

    assert smtp_server.recipients == ["huda@xn--mgbh0fb.example.com"]


def test_url_credentials_are_percent_decoded(smtp_server):
    send_mail(smtp_server, "smtp://jaras%40example.com:p%2Fss@")

    assert smtp_server.credentials == ["jaras@example.com", "p/ss"]


@pytest.mark.usefixtures("remote_host")
@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
def test_remote_delivery_is_encrypted(tls_context, scheme):
    with run_smtp_server(tls_context, implicit_tls=scheme == "smtps") as server:
        send_mail(server, f"{scheme}://")

    assert server.is_encrypted
    assert server.message["Subject"] == "Invite"


@pytest.mark.usefixtures("remote_host")
@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
def test_untrusted_certificate_is_refused(tls_context, scheme, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with (
        run_smtp_server(tls_context, implicit_tls=scheme == "smtps") as server,
        pytest.raises(ssl.SSLCertVerificationError),
    ):
        send_mail(server, f"{scheme}://")


@pytest.mark.usefixtures("remote_host")
def test_remote_server_without_starttls_gets_no_credentials(smtp_server):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_mail(smtp_server, "smtp://jaras:secret@")

    assert smtp_server.credentials is None
