"""Application factory of the Aisleway community server."""

from collections.abc import Mapping
from typing import Any

from flask import Flask
from flask_smorest import Api

from aisleway.config import load_config
from aisleway.extensions import db, migrate
from aisleway.health.routes import blueprint as health_blueprint


def create_app(config_overrides: Mapping[str, Any] | None = None) -> Flask:
    """Build the application from the environment, with `config_overrides` applied last."""
    app = Flask(__name__)
    app.config.update(load_config())
    app.config.update(config_overrides or {})

    db.init_app(app)
    migrate.init_app(app, db)

    api = Api(app)
    api.register_blueprint(health_blueprint)
    return app
