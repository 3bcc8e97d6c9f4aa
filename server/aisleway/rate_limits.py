"""View decorators for the limits counted in Redis. Place account limits under `require_token`."""

from flask import current_app, request
from flask_login import current_user

from aisleway.extensions import limiter


@limiter.request_filter
def is_exempt_request() -> bool:
    """Reads are never limited, so that browsing needs no Redis."""
    return request.method == "GET"


def get_account_key() -> str:
    return str(current_user.id)


limit_codes_per_ip = limiter.limit(lambda: current_app.config["CODE_RATE_LIMIT"])
limit_tokens_per_ip = limiter.limit(lambda: current_app.config["TOKEN_RATE_LIMIT"])
limit_publishing_per_account = limiter.shared_limit(
    lambda: current_app.config["PUBLISH_RATE_LIMIT"], scope="publish", key_func=get_account_key
)
limit_reports_per_account = limiter.shared_limit(
    lambda: current_app.config["REPORT_RATE_LIMIT"], scope="report", key_func=get_account_key
)
