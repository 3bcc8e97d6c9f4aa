from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from aisleway.auth.models import Token
from aisleway.layouts.models import CommunityLayout
from aisleway.moderation.models import Report
from aisleway.photos.models import Photo
from tests.support import EMAIL, count_rows, create_image, get_error, get_wrong_code

REQUEST_COUNT = 16


def send_in_parallel(senders):
    barrier = Barrier(len(senders))

    def send_after_barrier(send_request):
        barrier.wait()
        return send_request()

    with ThreadPoolExecutor(len(senders)) as executor:
        return list(executor.map(send_after_barrier, senders))


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_parallel_guesses_cannot_exceed_five_attempts(client):
    wrong_code = get_wrong_code(client.obtain_code(EMAIL))

    responses = send_in_parallel([lambda: client.exchange_code(EMAIL, wrong_code)] * REQUEST_COUNT)

    assert Counter(map(get_error, responses)) == {
        (400, "codeIncorrect"): 5,
        (429, "tooManyAttempts"): REQUEST_COUNT - 5,
    }


def test_one_code_gives_one_token(app, client):
    code = client.obtain_code(EMAIL)

    responses = send_in_parallel([lambda: client.exchange_code(EMAIL, code)] * REQUEST_COUNT)

    assert count_statuses(responses) == {201: 1, 400: REQUEST_COUNT - 1}
    assert count_rows(app, Token) == 1


def test_parallel_requests_cannot_exceed_five_codes(client):
    responses = send_in_parallel([lambda: client.request_code(EMAIL)] * REQUEST_COUNT)

    assert count_statuses(responses) == {202: 5, 429: REQUEST_COUNT - 5}


def test_one_idempotency_key_gives_one_record(app, author):
    responses = send_in_parallel([lambda: author.publish_layout("key")] * REQUEST_COUNT)

    assert len({response.json()["recordId"] for response in responses}) == 1
    assert count_rows(app, CommunityLayout) == 1


def test_parallel_uploads_leave_one_photo(app, author, record_id):
    content = create_image()

    responses = send_in_parallel([lambda: author.upload_photo(record_id, content)] * REQUEST_COUNT)

    assert count_statuses(responses) == {200: REQUEST_COUNT}
    assert count_rows(app, Photo) == 1


def test_parallel_reports_from_one_account_leave_one(app, other_author, record_id):
    responses = send_in_parallel([lambda: other_author.report_layout(record_id)] * REQUEST_COUNT)

    assert count_statuses(responses) == {204: REQUEST_COUNT}
    assert count_rows(app, Report) == 1


def test_publishing_during_account_deletion_leaves_no_layout(app, author):
    senders = [author.publish_layout, lambda: author.delete("/account")] * (REQUEST_COUNT // 2)

    responses = send_in_parallel(senders)

    assert count_statuses(responses).keys() <= {201, 204, 401}
    assert count_rows(app, CommunityLayout) == 0
