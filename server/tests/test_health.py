from aisleway import create_app


def test_health_is_ok_when_the_database_answers(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_is_503_when_the_database_is_unreachable(tmp_path):
    app = create_app({"SQLALCHEMY_DATABASE_URI": f"postgresql:///aisleway?host={tmp_path}"})

    assert app.test_client().get("/health").status_code == 503
