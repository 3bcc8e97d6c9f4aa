"""Live updates over Socket.IO. docs/server.md describes the protocol."""

from collections.abc import Iterable, Set
from typing import Any
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room, leave_room, rooms
from marshmallow import ValidationError
from socketio import RedisManager
from werkzeug.http import parse_set_header

from aisleway.config import REDIS_TIMEOUTS
from aisleway.layouts.bounds import Bounds
from aisleway.layouts.models import CommunityLayout
from aisleway.layouts.rooms import get_area_rooms, get_position_rooms
from aisleway.layouts.schemas import BoundsSchema, EventType, LayoutEventSchema

MAX_CLIENT_MESSAGE_BYTES = 4096


def init_socketio(app: Flask) -> None:
    flask_wsgi_app = app.wsgi_app
    queue_url = app.config["SOCKETIO_MESSAGE_QUEUE"]
    socketio = SocketIO(
        app,
        async_mode=app.config["SOCKETIO_ASYNC_MODE"],
        client_manager=RedisManager(queue_url, redis_options=REDIS_TIMEOUTS) if queue_url else None,
        # Long polling would need sticky sessions, which gunicorn's workers do not have.
        transports=["websocket"],
        # Events are public and sockets carry no credentials. React Native derives its Origin
        # header from the URL, which need not match the Host header that a proxy forwards.
        cors_allowed_origins="*",
        # Keeps one client's watchArea events in order.
        async_handlers=False,
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )
    socketio.on_event("watchArea", watch_area)
    socketio_wsgi_app = app.wsgi_app

    # Engine.IO answers an incomplete handshake with a 500, so Flask gets it and answers 404.
    def dispatch_request(
        environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        wsgi_app = socketio_wsgi_app if is_websocket_handshake(environ) else flask_wsgi_app
        return wsgi_app(environ, start_response)

    app.wsgi_app = dispatch_request  # type: ignore[method-assign]


def is_websocket_handshake(environ: WSGIEnvironment) -> bool:
    return (
        "HTTP_SEC_WEBSOCKET_KEY" in environ
        and environ.get("HTTP_SEC_WEBSOCKET_VERSION") == "13"
        and environ.get("HTTP_UPGRADE", "").lower() == "websocket"
        and "upgrade" in parse_set_header(environ.get("HTTP_CONNECTION"))
    )


def watch_area(payload: Any = None, *_extra_arguments: Any) -> bool:
    try:
        bounds = Bounds(**BoundsSchema().load(payload))
    except ValidationError:
        return False
    area_rooms = get_area_rooms(bounds)
    for room in area_rooms:
        join_room(room)
    for room in set(rooms()) - area_rooms:
        leave_room(room)
    return True


def broadcast_event(
    event_type: EventType, layout: CommunityLayout, previous_rooms: Set[str] = frozenset()
) -> None:
    """Notify the maps that show `layout`, and those in `previous_rooms`. Call after the commit.

    RedisManager logs a Redis failure instead of raising it, so the committed write still succeeds.
    """
    current_app.extensions["socketio"].emit(
        "layoutEvent",
        LayoutEventSchema().dump({"type": event_type, "pin": layout}),
        to=list(get_position_rooms(layout.lat, layout.lon) | previous_rooms),
    )
