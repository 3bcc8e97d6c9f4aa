import socket
import ssl
from datetime import timedelta

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from aisleway.auth import mail
from aisleway.auth.codes import reserve_code
from aisleway.auth.hashing import hash_email
from aisleway.auth.tasks import send_sign_in_code
from dev.environment import LOOPBACK_HOST
from dev.smtp_sink import SmtpSink
from tests.support import EMAIL


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture(params=[("use_tls", "tls_context"), ("use_ssl", "ssl_context")])
def tls_sink(request, app, certificate_authority):
    """A sink that the application reaches by STARTTLS, then by implicit TLS."""
    mail_setting, sink_option = request.param
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    sink = SmtpSink()
    vars(app.extensions["mail"]).update({"port": sink.port, mail_setting: True})
    with sink.serve(**{sink_option: context}):
        yield sink


def test_code_is_sent_over_tls_to_a_trusted_server(
    client, tls_sink, certificate_authority, monkeypatch
):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        client.request_code(EMAIL)

    assert len(tls_sink.get_messages(EMAIL)) == 1


def test_untrusted_certificate_is_refused(app, tls_sink):
    with app.app_context(), pytest.raises(ssl.SSLCertVerificationError):
        mail.send_code_message(EMAIL, "123456")


def test_configured_credentials_are_presented(app, client):
    credentials = []

    def record_credentials(server, session, envelope, mechanism, auth_data):
        credentials.append(tuple(auth_data))
        return AuthResult(success=True)

    sink = SmtpSink()
    vars(app.extensions["mail"]).update(port=sink.port, username="user", password="password")
    with sink.serve(authenticator=record_credentials, auth_require_tls=False):
        client.request_code(EMAIL)

    assert credentials == [(b"user", b"password")]


def test_delivery_is_retried_after_smtp_errors(client, smtp_sink):
    rejected_messages = []

    def reject_first_two(message):
        if len(rejected_messages) < 2:
            rejected_messages.append(message)
            raise OSError("The mailbox is unavailable.")

    smtp_sink.on_message = reject_first_two

    assert client.exchange_code(EMAIL, client.obtain_code(EMAIL)).status_code == 201
    assert len(rejected_messages) == 2


def test_unresponsive_smtp_server_times_out(app, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)
    with socket.create_server((LOOPBACK_HOST, 0)) as listener, app.app_context():
        app.extensions["mail"].port = listener.getsockname()[1]

        with pytest.raises(OSError, match="timed out"):
            mail.send_code_message(EMAIL, "123456")


def test_request_that_expired_in_the_queue_sends_nothing(app, smtp_sink, advance_clock):
    with app.app_context():
        code_id = reserve_code(hash_email(EMAIL))
    advance_clock(timedelta(minutes=10))

    send_sign_in_code(code_id, EMAIL)

    assert smtp_sink.messages == []
