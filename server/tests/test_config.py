import os
import secrets
import subprocess
import sys

import pytest
from dotenv import dotenv_values

from aisleway.auth.tasks import purge_expired_credentials
from aisleway.config import load_config, validate_secrets
from dev.environment import SERVER_DIRECTORY


@pytest.mark.parametrize(
    "name",
    ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "HASH_KEY", "MAIL_SERVER", "MAIL_DEFAULT_SENDER"],
)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(RuntimeError, match=f"{name} is required"):
        load_config()


def test_unknown_mail_security_mode_is_refused(monkeypatch):
    monkeypatch.setenv("MAIL_SECURITY", "true")

    with pytest.raises(RuntimeError, match="MAIL_SECURITY is 'true'"):
        load_config()


@pytest.mark.parametrize("name", ["SECRET_KEY", "HASH_KEY"])
def test_short_secret_is_refused(name):
    config = {"SECRET_KEY": secrets.token_hex(), "HASH_KEY": secrets.token_hex(), name: "short"}

    with pytest.raises(RuntimeError, match=name):
        validate_secrets(config)


def test_production_entry_refuses_the_example_secrets():
    result = subprocess.run(
        [sys.executable, "-m", "aisleway.production"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | dotenv_values(SERVER_DIRECTORY / ".env.example"),
        capture_output=True,
        text=True,
    )

    assert "SECRET_KEY must be a random value" in result.stderr


def test_scheduler_runs_the_purge_task():
    schedule = load_config()["CELERY"]["beat_schedule"]

    assert [entry["task"] for entry in schedule.values()] == [purge_expired_credentials.name]
