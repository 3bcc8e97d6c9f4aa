"""The sign-in message and its SMTP delivery."""

import smtplib
import ssl
from contextlib import ExitStack

from flask import current_app
from flask_mail import Connection, Message

from aisleway.auth.codes import CODE_LIFETIME

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = current_app.extensions["mail"]
        address = (settings.server, settings.port)
        host = (
            smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
            if settings.use_ssl
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        with ExitStack() as cleanup_on_error:
            cleanup_on_error.callback(host.close)
            if settings.use_tls:
                host.starttls(context=ssl.create_default_context())
            if settings.username:
                host.login(settings.username, settings.password)
            cleanup_on_error.pop_all()
        return host


def send_code_message(email: str, code: str) -> None:
    message = Message(
        subject=f"{code} is your Aisleway code",
        recipients=[email],
        body=(
            f"Enter this code in Aisleway to sign in:\n\n{code}\n\n"
            f"It works once, within {CODE_LIFETIME.seconds // 60} minutes. "
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
