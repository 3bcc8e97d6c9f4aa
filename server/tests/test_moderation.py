import csv
from uuid import uuid4

import pytest

from dev.client import LONDON
from tests.support import AUTHOR_EMAIL, create_image, get_error, get_invalid_fields, insert_layouts


def list_reports(run_moderation):
    return list(csv.DictReader(run_moderation("reports").output.splitlines(), delimiter="\t"))


def test_report_is_listed_with_its_layout(other_author, record, record_id, run_moderation):
    other_author.report_layout(record_id, reason="inaccurate", details="Closed\n\tlast year")

    [report] = list_reports(run_moderation)

    assert list(report.values())[1:] == [
        record_id,
        record["authorId"],
        record["storeName"],
        record["areaName"],
        "inaccurate",
        "Closed last year",
    ]


def test_second_report_from_an_account_replaces_its_first(other_author, record_id, run_moderation):
    other_author.report_layout(record_id, reason="spam")
    other_author.report_layout(record_id, reason="offensive")

    assert [report["reason"] for report in list_reports(run_moderation)] == ["offensive"]


def test_reporting_an_unknown_layout_is_404(author):
    assert get_error(author.report_layout(uuid4())) == (404, "notFound")


@pytest.mark.parametrize("fields", [{"reason": "boring"}, {"details": "x" * 501}])
def test_invalid_report_is_refused(author, record_id, fields):
    assert get_invalid_fields(author.report_layout(record_id, **fields)) == list(fields)


@pytest.mark.parametrize("command", ["hide", "dismiss"])
def test_decision_closes_the_reports(other_author, record_id, run_moderation, command):
    other_author.report_layout(record_id).raise_for_status()

    run_moderation(command, record_id)

    assert list_reports(run_moderation) == []


def test_hidden_layout_is_404(client, record_id, run_moderation):
    run_moderation("hide", record_id)

    assert get_error(client.get(f"/layouts/{record_id}")) == (404, "notFound")


@pytest.mark.parametrize("other_layout_count", [0, 60])
def test_hidden_layout_is_absent_from_searches(
    app, client, record, record_id, run_moderation, other_layout_count
):
    insert_layouts(app, record["authorId"], [(51.69, 0.29)] * other_layout_count)

    run_moderation("hide", record_id)

    assert record not in client.search_layouts(LONDON)["layouts"]


def test_photo_of_a_hidden_layout_is_404(client, author, record_id, run_moderation):
    photo_url = author.upload_photo(record_id, create_image()).json()["photoUrl"]

    run_moderation("hide", record_id)

    assert get_error(client.get(photo_url)) == (404, "notFound")


def test_hidden_layout_stays_hidden_when_its_author_updates_it(author, record_id, run_moderation):
    run_moderation("hide", record_id)

    author.update_layout(record_id, storeName="Renamed").raise_for_status()

    assert [layout["isHidden"] for layout in author.list_own_layouts()] == [True]


def test_restored_layout_is_public_again(client, record, record_id, run_moderation):
    run_moderation("hide", record_id)
    run_moderation("restore", record_id)

    assert client.search_layouts(LONDON)["layouts"] == [record]


def test_ban_hides_only_that_authors_layouts(other_author, record, run_moderation):
    other_record = other_author.publish_layout().json()

    run_moderation("ban", record["authorId"])

    assert other_author.search_layouts(LONDON)["layouts"] == [other_record]


@pytest.mark.parametrize(
    "send_contribution",
    [
        lambda client, record_id: client.publish_layout(),
        lambda client, record_id: client.update_layout(record_id),
        lambda client, record_id: client.upload_photo(record_id, create_image()),
        lambda client, record_id: client.report_layout(record_id),
    ],
    ids=["publish", "update", "upload photo", "report"],
)
def test_banned_author_cannot_contribute(author, record, run_moderation, send_contribution):
    run_moderation("ban", record["authorId"])

    assert get_error(send_contribution(author, record["recordId"])) == (403, "authorBanned")


def test_ban_outlives_the_account(author, record, run_moderation):
    run_moderation("ban", record["authorId"])
    author.delete("/account").raise_for_status()

    author.sign_in(AUTHOR_EMAIL.upper())

    assert get_error(author.publish_layout()) == (403, "authorBanned")


def test_unbanned_author_can_publish(author, record, run_moderation):
    run_moderation("ban", record["authorId"])
    run_moderation("unban", record["authorId"])

    assert author.publish_layout().status_code == 201


@pytest.mark.parametrize("command", ["dismiss", "hide", "restore", "ban", "unban"])
def test_command_names_an_unknown_id_and_fails(run_moderation, command):
    unknown_id = str(uuid4())

    result = run_moderation(command, unknown_id)

    assert result.exit_code == 1
    assert unknown_id in result.stderr
