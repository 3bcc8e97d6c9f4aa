import pytest

from dev.app import WITHOUT_REDIS
from tests.support import AUTHOR_EMAIL, EMAIL, create_image, get_error

RATE_LIMITED = (429, "rateLimited")

behind_one_proxy = pytest.mark.parametrize(
    "config_overrides", [WITHOUT_REDIS | {"TRUSTED_PROXY_COUNT": 1}]
)


def request_forwarded_code(client, forwarded_for):
    client.headers["X-Forwarded-For"] = forwarded_for
    return client.request_code(EMAIL)


def test_code_requests_are_limited_per_ip(app, client):
    app.config["CODE_RATE_LIMIT"] = "1/hour"
    client.request_code(EMAIL).raise_for_status()

    assert get_error(client.request_code(AUTHOR_EMAIL)) == RATE_LIMITED


def test_guesses_are_limited_per_ip(app, client):
    app.config["TOKEN_RATE_LIMIT"] = "1/hour"
    client.exchange_code(EMAIL, "123456")

    assert get_error(client.exchange_code(AUTHOR_EMAIL, "123456")) == RATE_LIMITED


def test_publishing_is_limited_per_account(app, author, other_author):
    app.config["PUBLISH_RATE_LIMIT"] = "1/hour"
    author.publish_layout().raise_for_status()

    assert get_error(author.publish_layout()) == RATE_LIMITED
    assert other_author.publish_layout().status_code == 201


def test_updates_and_uploads_share_the_publishing_limit(app, author):
    app.config["PUBLISH_RATE_LIMIT"] = "2/hour"
    record_id = author.publish_layout().json()["recordId"]
    author.update_layout(record_id).raise_for_status()

    assert get_error(author.upload_photo(record_id, create_image())) == RATE_LIMITED


def test_reporting_is_limited_per_account(app, author, other_author, record_id):
    app.config["REPORT_RATE_LIMIT"] = "1/hour"
    author.report_layout(record_id).raise_for_status()

    assert get_error(author.report_layout(record_id)) == RATE_LIMITED
    assert other_author.report_layout(record_id).status_code == 204


def test_forwarded_address_is_ignored_without_a_trusted_proxy(app, client):
    app.config["CODE_RATE_LIMIT"] = "1/hour"
    request_forwarded_code(client, "192.0.2.1")

    assert get_error(request_forwarded_code(client, "192.0.2.2")) == RATE_LIMITED


@behind_one_proxy
@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"), [("192.0.2.2", 202), ("192.0.2.2, 192.0.2.1", 429)]
)
def test_limit_uses_the_address_that_the_proxy_appends(app, client, forwarded_for, expected_status):
    app.config["CODE_RATE_LIMIT"] = "1/hour"
    request_forwarded_code(client, "192.0.2.1")

    assert request_forwarded_code(client, forwarded_for).status_code == expected_status


@behind_one_proxy
def test_photo_url_uses_the_scheme_that_the_proxy_forwards(author, record_id):
    author.headers["X-Forwarded-Proto"] = "https"

    assert author.upload_photo(record_id, create_image()).json()["photoUrl"].startswith("https://")
