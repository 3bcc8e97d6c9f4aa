import json

from dev.environment import SERVER_DIRECTORY


def test_committed_openapi_file_matches_the_schemas(app):
    result = app.test_cli_runner().invoke(args=["openapi", "print", "--format", "json"])

    assert json.loads(result.output) == json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
