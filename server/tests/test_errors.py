import json

import pytest

from dev.client import LAYOUT_BODY
from tests.support import get_error, get_invalid_fields

JSON_HEADERS = {"Content-Type": "application/json"}


def test_validation_error_lists_messages_by_field(author):
    response = author.publish_layout(areaName=" ", lat="north")

    assert response.status_code == 422
    assert response.json() == {
        "code": "validationFailed",
        "message": "See fieldErrors.",
        "fieldErrors": {
            "areaName": ["Length must be between 1 and 60."],
            "lat": ["Not a valid number."],
        },
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", float("nan")),
        ("lat", 90.01),
        ("lat", True),
        ("lon", float("-inf")),
        pytest.param("lon", 10**400, id="overflow"),
        ("storeName", "A\x00B"),
        ("storeName", "\x1b[2J"),
        ("storeName", "\ud83e"),
        ("storeName", None),
        ("areaName", "x" * 61),
        pytest.param("areaName", "\u0301\u0323" * 20_000, id="combining marks"),
        ("layoutJson", {"version": 1}),
        ("layoutJson", "null"),
        ("layoutJson", "[]"),
        ("layoutJson", '"\ud800"'),
        ("authorId", "u42"),
    ],
)
def test_invalid_field_is_named(author, field, value):
    content = json.dumps(LAYOUT_BODY | {field: value})

    response = author.post("/layouts", content=content, headers=JSON_HEADERS)

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize("key", ["k" * 129, "two words"])
def test_invalid_idempotency_key_is_named(author, key):
    assert get_invalid_fields(author.publish_layout(key)) == ["Idempotency-Key"]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (400, "malformedRequest"), id="empty"),
        pytest.param(b'{"email":', (400, "malformedRequest"), id="truncated"),
        pytest.param(b'{"email":"\xff"}', (400, "malformedRequest"), id="not UTF-8"),
        pytest.param(b"[" * 200_000, (400, "malformedRequest"), id="deeply nested"),
        pytest.param(b"9" * 5000, (400, "malformedRequest"), id="too many digits"),
        pytest.param(b"null", (422, "validationFailed"), id="null"),
        pytest.param(b"[]", (422, "validationFailed"), id="array"),
        pytest.param(b" " * 409_601, (413, "payloadTooLarge"), id="oversized"),
    ],
)
def test_unusable_json_body_is_refused(client, content, expected_error):
    response = client.post("/auth/codes", content=content, headers=JSON_HEADERS)

    assert get_error(response) == expected_error


@pytest.mark.parametrize("content_type", ["", "text/plain", "multipart/form-data"])
def test_wrong_content_type_is_415(client, content_type):
    response = client.post("/auth/codes", content="{}", headers={"Content-Type": content_type})

    assert get_error(response) == (415, "unsupportedMediaType")


@pytest.mark.parametrize("path", ["/", "/account//layouts", "/dev/inbox?email=a@example.com"])
def test_unknown_path_is_404(client, path):
    assert get_error(client.get(path)) == (404, "notFound")


def test_wrong_method_is_405_with_the_allowed_ones(client):
    response = client.get("/auth/codes")

    assert get_error(response) == (405, "methodNotAllowed")
    assert "POST" in response.headers["Allow"]


def test_unexpected_exception_has_the_error_shape_and_no_detail(app, client):
    @app.get("/defect")
    def raise_defect():
        raise RuntimeError("private detail")

    response = client.get("/defect")

    assert get_error(response) == (500, "internalError")
    assert "private detail" not in response.text
