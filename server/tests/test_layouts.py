import json
import re
from uuid import uuid4

import pytest

from aisleway.auth.models import Account, Token
from aisleway.layouts.models import CommunityLayout
from aisleway.moderation.models import Report
from aisleway.photos.models import Photo
from dev.client import LAYOUT_BODY
from dev.samples import create_layout_document
from tests.support import count_rows, create_image, get_error, insert_layouts


def test_published_record_has_exactly_the_documented_fields(author):
    response = author.publish_layout()

    assert response.status_code == 201
    assert response.json().keys() == {*LAYOUT_BODY, "recordId", "authorId", "publishedAt"}


def test_published_record_keeps_the_submitted_values(record):
    assert record.items() >= LAYOUT_BODY.items()


def test_published_at_is_utc_in_whole_seconds(record):
    assert re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ", record["publishedAt"])


def test_anyone_can_get_a_record(client, record, record_id):
    assert client.get(f"/layouts/{record_id}").json() == record


@pytest.mark.parametrize("unknown_id", ["00000000-0000-4000-8000-000000000000", "c91f", "%00"])
def test_unknown_record_is_404(client, unknown_id):
    assert get_error(client.get(f"/layouts/{unknown_id}")) == (404, "notFound")


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  Corner\xa0 Fresh\n", "Corner Fresh"),
        ("\ufeffCafe\u0301", "Café"),
        ("🥬" * 60, "🥬" * 60),
        ("O'Neil's <b>%s</b>; --", "O'Neil's <b>%s</b>; --"),
    ],
)
def test_store_name_is_stored_as_normalized_text(author, typed_name, expected_name):
    author.publish_layout(storeName=typed_name)

    assert author.list_own_layouts()[0]["storeName"] == expected_name


def test_layout_json_is_stored_compact(author):
    indented_json = json.dumps(json.loads(LAYOUT_BODY["layoutJson"]), indent=2, sort_keys=True)

    record = author.publish_layout(layoutJson=indented_json).json()

    assert record["layoutJson"] == LAYOUT_BODY["layoutJson"]


def test_repeated_idempotency_key_returns_the_same_record(author):
    first, retry = author.publish_layout("key"), author.publish_layout("key")

    assert author.list_own_layouts() == [first.json() | {"isHidden": False}]
    assert retry.json() == first.json()


def test_retry_with_corrected_content_updates_the_record(author):
    author.publish_layout("key", storeName="Corner Frsh")
    author.publish_layout("key", storeName="Corner Fresh")

    assert [layout["storeName"] for layout in author.list_own_layouts()] == ["Corner Fresh"]


@pytest.mark.parametrize("keys", [("first", "second"), (None, None)])
def test_different_or_absent_keys_create_separate_records(author, keys):
    assert len({author.publish_layout(key).json()["recordId"] for key in keys}) == 2


def test_idempotency_keys_are_scoped_to_the_account(author, other_author):
    first, second = author.publish_layout("key"), other_author.publish_layout("key")

    assert first.json()["recordId"] != second.json()["recordId"]


def test_account_can_publish_at_most_100_layouts(app, author, record):
    insert_layouts(app, record["authorId"], [(0, 0)] * 98)

    assert author.publish_layout().status_code == 201
    assert get_error(author.publish_layout()) == (409, "tooManyLayouts")


def test_own_list_holds_only_the_accounts_layouts_newest_first(author, other_author):
    author.publish_layout(storeName="Older")
    other_author.publish_layout(storeName="Other")
    author.publish_layout(storeName="Newer")

    assert [layout["storeName"] for layout in author.list_own_layouts()] == ["Newer", "Older"]


def test_update_replaces_the_content_and_keeps_the_identity(client, author, record, record_id):
    changes = {
        "storeName": "Renamed",
        "areaName": "Leeds",
        "lat": 53.8,
        "lon": -1.55,
        "layoutJson": json.dumps(create_layout_document(3), separators=(",", ":")),
    }

    author.update_layout(record_id, **changes)

    assert client.get(f"/layouts/{record_id}").json() == record | changes


def test_updating_an_unknown_record_is_404(author):
    assert get_error(author.update_layout(uuid4())) == (404, "notFound")


def test_unpublished_layout_is_404(client, author, record_id):
    author.delete(f"/layouts/{record_id}").raise_for_status()

    assert get_error(client.get(f"/layouts/{record_id}")) == (404, "notFound")


@pytest.mark.parametrize(
    "change_layout",
    [
        lambda client, record_id: client.update_layout(record_id, storeName="Renamed"),
        lambda client, record_id: client.delete(f"/layouts/{record_id}"),
        lambda client, record_id: client.upload_photo(record_id, create_image()),
        lambda client, record_id: client.delete(f"/layouts/{record_id}/photo"),
    ],
    ids=["update", "unpublish", "upload photo", "delete photo"],
)
def test_one_author_cannot_change_anothers_layout(author, other_author, record_id, change_layout):
    record = author.upload_photo(record_id, create_image()).json()

    assert get_error(change_layout(other_author, record_id)) == (404, "notFound")
    assert author.get(f"/layouts/{record_id}").json() == record


@pytest.mark.parametrize("model", [Account, Token, CommunityLayout, Photo, Report])
def test_deleting_the_account_removes_its_rows(app, author, record_id, model):
    author.upload_photo(record_id, create_image()).raise_for_status()
    author.report_layout(record_id).raise_for_status()

    author.delete("/account")

    assert count_rows(app, model) == 0


def test_deleting_an_account_keeps_other_authors_layouts(author, other_author, record_id):
    other_author.delete("/account").raise_for_status()

    assert [layout["recordId"] for layout in author.list_own_layouts()] == [record_id]
