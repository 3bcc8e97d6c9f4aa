import logging
import re
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest

from aisleway.auth.models import SignInCode, Token
from aisleway.auth.tasks import purge_expired_credentials
from tests.support import AUTHOR_EMAIL, EMAIL, count_rows, get_error


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/layouts"),
        ("PUT", "/layouts/{}"),
        ("DELETE", "/layouts/{}"),
        ("PUT", "/layouts/{}/photo"),
        ("DELETE", "/layouts/{}/photo"),
        ("POST", "/layouts/{}/reports"),
        ("GET", "/account/layouts"),
        ("DELETE", "/account"),
        ("DELETE", "/auth/tokens/current"),
    ],
)
def test_call_needs_a_token(client, method, path):
    assert get_error(client.request(method, path.format(uuid4()))) == (401, "unauthorized")


@pytest.mark.parametrize(
    "header", [b"Bearer", b"Bearer a.b.c", b"Bearer a b", b"Basic YTpi", b"Bearer \xff", b", ,"]
)
def test_malformed_authorization_is_401(client, header):
    response = client.get("/account/layouts", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_401(client, key, algorithm):
    claims = jwt.decode(client.sign_in(EMAIL)["token"], options={"verify_signature": False})
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, key, algorithm)}"

    assert get_error(client.get("/account/layouts")) == (401, "unauthorized")


def test_cookies_are_ignored(client):
    response = client.get("/account/layouts", headers={"Cookie": b"remember_token=1|\xc3\xa9"})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (91, 401)])
def test_token_lasts_ninety_days(author, advance_clock, day_count, expected_status):
    advance_clock(timedelta(days=day_count))

    assert author.get("/account/layouts").status_code == expected_status


def test_signing_out_revokes_the_token(author):
    author.delete("/auth/tokens/current").raise_for_status()

    assert get_error(author.get("/account/layouts")) == (401, "unauthorized")


def test_signing_out_keeps_the_tokens_of_other_devices(client, author):
    client.sign_in(AUTHOR_EMAIL)

    author.delete("/auth/tokens/current").raise_for_status()

    assert client.get("/account/layouts").status_code == 200


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SignInCode, timedelta(hours=23), 1),
        (SignInCode, timedelta(hours=25), 0),
        (Token, timedelta(days=89), 1),
        (Token, timedelta(days=91), 0),
    ],
)
def test_purge_deletes_only_obsolete_rows(app, author, advance_clock, model, age, expected_count):
    advance_clock(age)

    purge_expired_credentials.delay()

    assert count_rows(app, model) == expected_count


def test_no_code_or_token_reaches_a_log(client, caplog, capfd):
    # "mail.log" belongs to the SMTP sink, which logs the messages that it receives.
    caplog.set_level(logging.ERROR, logger="mail.log")
    caplog.set_level(logging.DEBUG, logger="sqlalchemy.engine")
    caplog.set_level(logging.DEBUG)

    code = client.obtain_code(EMAIL)
    token = client.exchange_code(EMAIL, code).json()["token"]
    client.delete("/auth/tokens/current", headers={"Authorization": f"Bearer {token}"})

    output = caplog.text + "".join(capfd.readouterr())
    assert "/auth/tokens" in output
    assert not re.search(rf"\b{code}\b|{re.escape(token)}", output)
