"""Application factory of the Aisleway community server."""

from collections.abc import Mapping
from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from aisleway.api import Api
from aisleway.auth.login import login_manager
from aisleway.auth.routes import blueprint as auth_blueprint
from aisleway.config import load_config
from aisleway.extensions import db, init_celery, jwt, limiter, mail, migrate
from aisleway.health.routes import blueprint as health_blueprint
from aisleway.layouts.events import init_socketio
from aisleway.layouts.routes import blueprint as layouts_blueprint
from aisleway.layouts.schemas import STANDALONE_SCHEMAS
from aisleway.moderation.commands import moderation_cli
from aisleway.moderation.routes import blueprint as moderation_blueprint
from aisleway.photos.routes import blueprint as photos_blueprint


def create_app(config_overrides: Mapping[str, Any] | None = None) -> Flask:
    """Build the application from the environment, with `config_overrides` applied last."""
    app = Flask(__name__, static_folder=None)
    app.config.update(load_config())
    app.config.update(config_overrides or {})
    # Merging would answer with an HTML redirect.
    app.url_map.merge_slashes = False

    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1)
    )

    db.init_app(app)
    migrate.init_app(app, db)
    jwt.init_app(app)
    login_manager.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    init_celery(app)
    init_socketio(app)

    api = Api(app)
    api.register_blueprint(health_blueprint)
    api.register_blueprint(auth_blueprint)
    api.register_blueprint(layouts_blueprint)
    api.register_blueprint(photos_blueprint)
    api.register_blueprint(moderation_blueprint)
    for name, schema in STANDALONE_SCHEMAS.items():
        api.spec.components.schema(name, schema=schema)

    app.cli.add_command(moderation_cli)
    return app
