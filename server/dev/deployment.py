"""The production processes on loopback ports, for integration tests and benchmarks."""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.environment import (
    LOOPBACK_HOST,
    SERVER_DIRECTORY,
    create_temporary_database,
    find_free_port,
    load_development_settings,
)
from dev.polling import wait_until
from dev.smtp_sink import SmtpSink

FLASK_COMMAND = (sys.executable, "-m", "flask", "--app", "aisleway.production")
CELERY_COMMAND = (sys.executable, "-m", "celery", "--app", "aisleway.production:celery_app")


class Deployment:
    def __init__(self, database_url: str, log_directory: Path) -> None:
        self.database_url = database_url
        self.log_directory = log_directory
        self.smtp_sink = SmtpSink()
        self.redis_port = find_free_port()
        self.api_port = find_free_port()
        self.base_url = f"http://{LOOPBACK_HOST}:{self.api_port}"
        self.environment = {
            **os.environ,
            **self.smtp_sink.get_settings(),
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{self.redis_port}/0",
            "SECRET_KEY": secrets.token_hex(32),
            "HASH_KEY": secrets.token_hex(32),
        }

    def read_log(self, name: str) -> str:
        return (self.log_directory / f"{name}.log").read_text()

    @contextmanager
    def run_process(self, name: str, command: list[str], ready_text: str) -> Iterator[None]:
        """Start `command`, wait for `ready_text` in its log, and terminate it on exit."""
        with (
            (self.log_directory / f"{name}.log").open("w") as log,
            subprocess.Popen(
                command, cwd=SERVER_DIRECTORY, env=self.environment, stdout=log, stderr=log
            ) as process,
        ):
            try:
                wait_until(lambda: ready_text in self.read_log(name) or process.poll() is not None)
                if process.returncode is not None:
                    raise RuntimeError(f"{name} exited during startup:\n{self.read_log(name)}")
                yield
            finally:
                process.terminate()

    def run_redis(self) -> AbstractContextManager[None]:
        options = ["--bind", LOOPBACK_HOST, "--port", str(self.redis_port), "--save", ""]
        return self.run_process("redis", ["redis-server", *options], "Ready to accept connections")

    def run_gunicorn(
        self, wsgi_app: str = "aisleway.production:app"
    ) -> AbstractContextManager[None]:
        options = [
            f"--bind={LOOPBACK_HOST}:{self.api_port}",
            "--workers=2",
            "--access-logfile=-",
            "--graceful-timeout=2",
            "--no-control-socket",
        ]
        command = [sys.executable, "-m", "gunicorn", *options, wsgi_app]
        return self.run_process("gunicorn", command, "Booting worker")

    def run_celery_worker(self) -> AbstractContextManager[None]:
        command = [*CELERY_COMMAND, "worker", "--concurrency=1", "--loglevel=DEBUG"]
        return self.run_process("celery", command, " ready.")

    def run_command(self, *command: str) -> None:
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=self.environment, check=True)


@contextmanager
def create_deployment() -> Iterator[Deployment]:
    """Yield a deployment with a migrated temporary database and no running process."""
    load_development_settings()
    with (
        create_temporary_database(os.environ["TEST_DATABASE_URL"]) as database_url,
        TemporaryDirectory() as log_directory,
    ):
        deployment = Deployment(database_url, Path(log_directory))
        deployment.run_command(*FLASK_COMMAND, "db", "upgrade")
        yield deployment
