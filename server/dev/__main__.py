"""Development entry: creates and migrates the database, then serves the API and an SMTP sink."""

import os
import signal

import gevent
from flask import Flask, request
from flask_migrate import upgrade
from gevent.pywsgi import WSGIServer

from dev.app import create_app
from dev.smtp_sink import ReceivedMessage, SmtpSink


def print_message(message: ReceivedMessage) -> None:
    print(f"Mail to {message.recipient}: {message.subject}\n{message.body}", flush=True)


def add_inbox_route(app: Flask, smtp_sink: SmtpSink) -> None:
    @app.get("/dev/inbox")
    def list_messages() -> list[dict[str, str]]:
        messages = smtp_sink.get_messages(request.args["email"])
        return [{"subject": message.subject, "body": message.body} for message in messages]


def serve_app(app: Flask) -> None:
    host, port = os.environ["API_HOST"], int(os.environ["API_PORT"])
    server = WSGIServer((host, port), app, log=None)
    try:
        server.start()
    except OSError as error:
        raise SystemExit(f"Cannot listen on API_PORT {port}: {error.strerror}") from None
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, server.close)
    print(f"Community API: http://{host}:{port}", flush=True)
    server.serve_forever()


def main() -> None:
    smtp_sink = SmtpSink(on_message=print_message)
    os.environ.update(smtp_sink.get_settings())
    with smtp_sink.serve():
        app = create_app()
        add_inbox_route(app, smtp_sink)
        with app.app_context():
            upgrade()
        serve_app(app)


if __name__ == "__main__":
    main()
