import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from aisleway.layouts.bounds import Bounds
from aisleway.layouts.rooms import get_area_rooms, get_position_rooms
from dev.client import LONDON, TIMEOUT_SECONDS, WORLD, connect_socket
from tests.support import create_image, receive_change

FIJI = {"minLat": -20, "minLon": 177, "maxLat": -15, "maxLon": -178}
HANDSHAKE_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "dGhlIHNhbXBsZSBub25jZQ==",
}


@pytest.fixture
def socket(base_url):
    with connect_socket(base_url, LONDON) as socket:
        yield socket


def test_publishing_sends_the_pin_to_maps_of_its_area(author, socket):
    author.publish_layout()

    [pin] = author.search_layouts(LONDON, fields="pin")["layouts"]
    assert socket.receive(TIMEOUT_SECONDS) == ["layoutEvent", {"type": "published", "pin": pin}]


def test_event_is_emitted_after_the_commit(app, client, author, monkeypatch):
    statuses = []

    def fetch_announced_layout(name, event, to):
        statuses.append(client.get(f"/layouts/{event['pin']['recordId']}").status_code)

    monkeypatch.setattr(app.extensions["socketio"], "emit", fetch_announced_layout)
    author.publish_layout()

    assert statuses == [200]


@pytest.mark.parametrize(
    ("change_layout", "expected_type"),
    [
        (lambda client, record_id: client.update_layout(record_id, storeName="New"), "updated"),
        (lambda client, record_id: client.update_layout(record_id, lat=-33.9), "updated"),
        (lambda client, record_id: client.upload_photo(record_id, create_image()), "updated"),
        (lambda client, record_id: client.delete(f"/layouts/{record_id}"), "removed"),
        (lambda client, record_id: client.delete("/account"), "removed"),
    ],
    ids=["rename", "move away", "upload photo", "unpublish", "delete account"],
)
def test_authors_change_is_announced(author, record_id, socket, change_layout, expected_type):
    change_layout(author, record_id)

    assert receive_change(socket) == (expected_type, record_id)


@pytest.mark.parametrize(("command", "id_field"), [("hide", "recordId"), ("ban", "authorId")])
def test_moderators_removal_is_announced(record, socket, run_moderation, command, id_field):
    run_moderation(command, record[id_field])

    assert receive_change(socket) == ("removed", record["recordId"])


def test_hidden_layout_sends_no_event_until_restored(author, record_id, socket, run_moderation):
    run_moderation("hide", record_id)
    author.update_layout(record_id, storeName="Renamed").raise_for_status()
    author.upload_photo(record_id, create_image()).raise_for_status()
    run_moderation("restore", record_id)

    assert [receive_change(socket)[0] for _ in range(2)] == ["removed", "published"]


def test_map_gets_no_event_from_another_area(author, socket):
    author.publish_layout(lat=48.86, lon=2.35).raise_for_status()
    london_record = author.publish_layout().json()

    assert receive_change(socket) == ("published", london_record["recordId"])


def test_watching_an_area_replaces_the_previous_one(author, socket):
    socket.call("watchArea", FIJI)

    author.publish_layout().raise_for_status()
    fiji_record = author.publish_layout(lat=-16.8, lon=-179.9).json()

    assert receive_change(socket) == ("published", fiji_record["recordId"])


@pytest.mark.parametrize("payload", [None, "London", {}, WORLD | {"maxLat": 91}, (1, 2)])
def test_invalid_area_is_acknowledged_with_false(socket, payload):
    assert socket.call("watchArea", payload) is False


@pytest.mark.parametrize("origin", ["http://10.0.2.2:5050", "https://api.example.com:443"])
def test_socket_accepts_the_origin_header_of_a_phone(base_url, origin):
    with connect_socket(base_url, WORLD, websocket_extra_options={"origin": origin}) as socket:
        assert socket.call("watchArea", LONDON) is True


def test_long_polling_is_refused(client):
    assert client.get("/socket.io/?EIO=4&transport=polling").status_code == 404


@pytest.mark.parametrize("missing_header", HANDSHAKE_HEADERS)
def test_incomplete_handshake_is_refused(client, missing_header):
    headers = {name: value for name, value in HANDSHAKE_HEADERS.items() if name != missing_header}

    assert client.get("/socket.io/?EIO=4&transport=websocket", headers=headers).status_code == 404


def generate_sorted_triples(limit):
    return st.lists(st.floats(-limit, limit), min_size=3, max_size=3).map(sorted)


@settings(derandomize=True, deadline=None, database=None)
@given(generate_sorted_triples(90), generate_sorted_triples(180), st.integers(0, 2))
def test_any_position_in_an_area_shares_one_of_its_few_rooms(lats, lons, rotation):
    min_lat, lat, max_lat = lats
    # A rotated triple is a box across the antimeridian that still holds its middle value.
    min_lon, lon, max_lon = lons[rotation:] + lons[:rotation]
    assume(rotation == 0 or min_lon > max_lon)

    area_rooms = get_area_rooms(Bounds(min_lat, min_lon, max_lat, max_lon))

    assert len(area_rooms & get_position_rooms(lat, lon)) == 1
    assert len(area_rooms) <= 30
