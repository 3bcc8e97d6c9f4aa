from uuid import UUID

from celery import shared_task
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError as DatabaseError

from aisleway.auth.codes import delete_code, delete_expired_codes, generate_code, reserve_code
from aisleway.auth.hashing import hash_email
from aisleway.auth.mail import send_code_message
from aisleway.auth.service import delete_expired_tokens


# OSError covers SMTP, TLS and socket errors.
@shared_task(
    autoretry_for=(OSError, DatabaseError), max_retries=5, retry_backoff=2, retry_jitter=False
)
def send_sign_in_code(code_id: UUID, email: str) -> None:
    # Task arguments are readable in the broker, so the code is generated here.
    if code := generate_code(code_id):
        send_code_message(email, code)


@shared_task
def purge_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_tokens()


def enqueue_sign_in_code(email: str) -> None:
    code_id = reserve_code(hash_email(email))
    try:
        send_sign_in_code.delay(code_id, email)
    except BrokerError:
        # A request that sent nothing must not count toward the hourly limit.
        delete_code(code_id)
        raise
