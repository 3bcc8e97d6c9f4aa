from datetime import timedelta

import pytest
from sqlalchemy import select

from aisleway.extensions import db
from tests.support import (
    AUTHOR_EMAIL,
    EMAIL,
    get_error,
    get_invalid_fields,
    get_wrong_code,
    submit_wrong_guesses,
)


def exhaust_daily_attempts(client):
    for _ in range(4):
        submit_wrong_guesses(client, client.obtain_code(EMAIL), 5)


def test_emailed_code_gives_a_token_that_can_publish(client):
    issued_token = client.sign_in(EMAIL)

    assert client.publish_layout().json()["authorId"] == issued_token["authorId"]


def test_codes_differ_between_requests(client):
    assert len({client.obtain_code(EMAIL) for _ in range(5)}) > 1


def test_response_is_the_same_for_known_and_unknown_emails(client, author):
    known, unknown = client.request_code(AUTHOR_EMAIL), client.request_code(EMAIL)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize(
    "typed_email",
    ["Shopper@Example.COM", "  shopper@example.com\n", "\u200bshopper@example.com\xa0"],
)
def test_emails_match_ignoring_case_and_outer_spaces(client, typed_email):
    assert (
        client.sign_in(EMAIL)["authorId"]
        == (client.exchange_code(typed_email, client.obtain_code(EMAIL)).json()["authorId"])
    )


@pytest.mark.parametrize(
    "email",
    [
        "",
        "shopper",
        "shopper@example",
        "a b@example.com",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        '"a,b"@example.com',
        "zoë@example.com",
        "a\x00@example.com",
        "a" * 250 + "@example.com",
    ],
)
def test_undeliverable_email_is_refused(client, email):
    assert get_invalid_fields(client.request_code(email)) == ["email"]


def test_code_reaches_an_internationalized_domain(client, smtp_sink):
    client.request_code("shopper@bücher.example")

    assert [message.recipient for message in smtp_sink.messages] == [
        "shopper@xn--bcher-kva.example"
    ]


@pytest.mark.parametrize("template", [" {}{} ", "{} {}", "{}-{}", "{}\xa0{}"])
def test_code_is_accepted_with_separators(client, template):
    code = client.obtain_code(EMAIL)

    assert client.exchange_code(EMAIL, template.format(code[:3], code[3:])).status_code == 201


def test_wrong_code_is_refused(client):
    code = client.obtain_code(EMAIL)

    assert get_error(client.exchange_code(EMAIL, get_wrong_code(code))) == (400, "codeIncorrect")


def test_code_works_only_for_its_own_email(client):
    code = client.obtain_code(EMAIL)

    assert get_error(client.exchange_code(AUTHOR_EMAIL, code)) == (400, "codeExpired")


def test_code_works_once(client):
    code = client.obtain_code(EMAIL)
    client.exchange_code(EMAIL, code)

    assert get_error(client.exchange_code(EMAIL, code)) == (400, "codeExpired")


def test_earlier_code_stays_invalid_after_a_newer_one_is_used(client):
    earlier_code = client.obtain_code(EMAIL)
    client.sign_in(EMAIL)

    assert get_error(client.exchange_code(EMAIL, earlier_code)) == (400, "codeExpired")


def test_code_works_after_nine_minutes(client, advance_clock):
    code = client.obtain_code(EMAIL)
    advance_clock(timedelta(minutes=9))

    assert client.exchange_code(EMAIL, code).status_code == 201


def test_code_expires_after_ten_minutes(client, advance_clock):
    code = client.obtain_code(EMAIL)
    advance_clock(timedelta(minutes=10))

    assert get_error(client.exchange_code(EMAIL, code)) == (400, "codeExpired")


def test_fifth_attempt_can_succeed(client):
    code = client.obtain_code(EMAIL)
    submit_wrong_guesses(client, code, 4)

    assert client.exchange_code(EMAIL, code).status_code == 201


def test_sixth_attempt_is_refused_even_when_correct(client):
    code = client.obtain_code(EMAIL)
    submit_wrong_guesses(client, code, 5)

    assert get_error(client.exchange_code(EMAIL, code)) == (429, "tooManyAttempts")


def test_email_gets_at_most_five_codes_an_hour(client, smtp_sink):
    responses = [client.request_code(EMAIL) for _ in range(6)]

    assert get_error(responses[-1]) == (429, "tooManyCodes")
    assert len(smtp_sink.messages) == 5


def test_code_limit_resets_after_an_hour(client, advance_clock):
    for _ in range(5):
        client.request_code(EMAIL)
    advance_clock(timedelta(hours=1))

    assert client.request_code(EMAIL).status_code == 202


def test_twenty_failed_guesses_block_a_correct_code(client):
    for _ in range(5):
        code = client.obtain_code(EMAIL)
        submit_wrong_guesses(client, code, 4)

    assert get_error(client.exchange_code(EMAIL, code)) == (429, "signInLocked")


def test_locked_email_gets_no_code_within_the_day(client, advance_clock):
    exhaust_daily_attempts(client)
    advance_clock(timedelta(hours=23))

    assert get_error(client.request_code(EMAIL)) == (429, "signInLocked")


def test_locked_email_can_sign_in_the_next_day(client, advance_clock):
    exhaust_daily_attempts(client)
    advance_clock(timedelta(hours=25))

    assert client.exchange_code(EMAIL, client.obtain_code(EMAIL)).status_code == 201


def test_database_holds_neither_the_email_nor_the_code(app, client):
    code = client.obtain_code(EMAIL)
    client.exchange_code(EMAIL, code)

    with app.app_context():
        rows = [db.session.execute(select(table)).all() for table in db.metadata.sorted_tables]
    assert EMAIL not in repr(rows)
    assert repr(code) not in repr(rows)


def test_stored_hashes_depend_on_the_hash_key(app, client):
    code = client.obtain_code(EMAIL)
    app.config["HASH_KEY"] = "another key"

    assert client.exchange_code(EMAIL, code).status_code == 400
