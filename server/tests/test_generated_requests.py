import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.app import RELAXED_IP_LIMITS, WITHOUT_REDIS
from dev.client import LAYOUT_BODY
from dev.environment import SERVER_DIRECTORY
from tests.support import EMAIL

VALID_VALUES = {"layoutJson": LAYOUT_BODY["layoutJson"], "email": EMAIL}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.json", config=schemathesis.Config(seed=1)
)


@pytest.fixture
def config_overrides():
    account_limits = {"PUBLISH_RATE_LIMIT": "1000/second", "REPORT_RATE_LIMIT": "1000/second"}
    return WITHOUT_REDIS | RELAXED_IP_LIMITS | account_limits


def substitute_valid_values(case, record_id):
    """Give a positive `case` the values that random generation rarely gets right."""
    if case.meta.generation.mode.is_negative:
        return
    if "recordId" in case.path_parameters:
        case.path_parameters["recordId"] = record_id
    if isinstance(case.body, dict):
        case.body |= {key: value for key, value in VALID_VALUES.items() if key in case.body}


@schema.parametrize()
@seed(1)
@settings(max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, base_url, author, record_id):
    substitute_valid_values(case, record_id)

    case.call_and_validate(
        base_url=base_url, headers={"Authorization": author.headers["Authorization"]}, checks=CHECKS
    )
