import re

from sqlalchemy import NullPool, create_engine, text

from aisleway.auth.tasks import purge_expired_credentials
from dev.deployment import CELERY_COMMAND, FLASK_COMMAND
from dev.polling import wait_until
from integration_tests.support import connect_to_first_worker, get_worker_pids, suspend_process
from tests.support import receive_change


def test_code_arrives_by_mail_from_the_celery_worker(client, email):
    assert client.exchange_code(email, client.obtain_code(email)).status_code == 201


def test_publish_on_one_worker_reaches_a_socket_on_the_other(deployment, author):
    first_pid, _second_pid = get_worker_pids(deployment)
    with connect_to_first_worker(deployment) as socket:
        with suspend_process(first_pid):
            record = author.publish_layout().json()

        assert receive_change(socket) == ("published", record["recordId"])


def test_moderation_command_reaches_a_socket(deployment, record):
    with connect_to_first_worker(deployment) as socket:
        deployment.run_command(*FLASK_COMMAND, "moderation", "hide", record["recordId"])

        assert receive_change(socket) == ("removed", record["recordId"])


def test_worker_purges_an_expired_token(deployment, author):
    with create_engine(deployment.database_url, poolclass=NullPool).begin() as connection:
        connection.execute(text("UPDATE tokens SET expires_at = now()"))

    deployment.run_command(*CELERY_COMMAND, "call", purge_expired_credentials.name)
    wait_until(lambda: re.search(r"purge_expired\S+ succeeded", deployment.read_log("celery")))

    assert author.get("/account/layouts").status_code == 401


def test_no_code_or_token_reaches_a_process_log(deployment, client, email):
    code = client.obtain_code(email)
    token = client.exchange_code(email, code).json()["token"]
    client.get("/account/layouts", headers={"Authorization": f"Bearer {token}"})

    output = deployment.read_log("gunicorn") + deployment.read_log("celery")
    assert "POST /auth/codes" in output
    assert "send_sign_in_code" in output
    assert not re.search(rf"(?<![\w.]){code}\b|{re.escape(token)}", output)
