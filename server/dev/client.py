"""HTTP and Socket.IO clients for tests and benchmarks."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import httpx
import socketio

from dev.polling import wait_until
from dev.samples import SAMPLE_STORES, create_layout_body
from dev.smtp_sink import SmtpSink

TIMEOUT_SECONDS = 60
LAYOUT_BODY = create_layout_body(*SAMPLE_STORES[0])
LONDON = {"minLat": 51.3, "minLon": -0.5, "maxLat": 51.7, "maxLon": 0.3}
WORLD = {"minLat": -90.0, "minLon": -180.0, "maxLat": 90.0, "maxLon": 180.0}


class ApiClient(httpx.Client):
    def __init__(self, base_url: str, smtp_sink: SmtpSink) -> None:
        # Loopback HTTP needs neither the environment's proxy nor the slow-loading CA bundle.
        super().__init__(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False, verify=False)
        self.smtp_sink = smtp_sink

    def request_code(self, email: str) -> httpx.Response:
        return self.post("/auth/codes", json={"email": email})

    def obtain_code(self, email: str) -> str:
        """Request a code and read it from the message that reaches the SMTP sink."""
        message_count = len(self.smtp_sink.get_messages(email))
        self.request_code(email).raise_for_status()
        wait_until(lambda: len(self.smtp_sink.get_messages(email)) > message_count)
        return str(re.findall(r"\d{6}", self.smtp_sink.get_messages(email)[0].body)[0])

    def exchange_code(self, email: str, code: str) -> httpx.Response:
        return self.post("/auth/tokens", json={"email": email, "code": code})

    def sign_in(self, email: str) -> Any:
        """Send a new token with every later request, and return the body that issued it."""
        body = self.exchange_code(email, self.obtain_code(email)).raise_for_status().json()
        self.headers["Authorization"] = f"Bearer {body['token']}"
        return body

    def publish_layout(self, idempotency_key: str | None = None, **fields: Any) -> httpx.Response:
        headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        return self.post("/layouts", json=LAYOUT_BODY | fields, headers=headers)

    def update_layout(self, record_id: str, **fields: Any) -> httpx.Response:
        return self.put(f"/layouts/{record_id}", json=LAYOUT_BODY | fields)

    def upload_photo(
        self, record_id: str, content: bytes, filename: str = "storefront.jpg"
    ) -> httpx.Response:
        return self.put(f"/layouts/{record_id}/photo", files={"photo": (filename, content)})

    def report_layout(self, record_id: str, **fields: Any) -> httpx.Response:
        return self.post(f"/layouts/{record_id}/reports", json={"reason": "spam"} | fields)

    def search_layouts(self, bounds: dict[str, float], **parameters: str) -> Any:
        return self.get("/layouts", params={**bounds, **parameters}).raise_for_status().json()

    def list_own_layouts(self) -> Any:
        return self.get("/account/layouts").raise_for_status().json()["layouts"]


@contextmanager
def connect_socket(base_url: str, bounds: dict[str, float], **options: Any) -> Iterator[Any]:
    """Yield a socketio.SimpleClient that watches `bounds`."""
    with socketio.SimpleClient(reconnection=False, **options) as socket:
        socket.connect(base_url, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
        socket.call("watchArea", bounds)
        websocket = socket.client.eio.ws
        yield socket
        # disconnect() alone waits 3 s for a close frame that its reader thread has consumed.
        websocket.close(timeout=0)
