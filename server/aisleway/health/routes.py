from flask_smorest import Blueprint, abort
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from aisleway.extensions import db
from aisleway.health.schemas import HealthSchema

blueprint = Blueprint("health", __name__)


@blueprint.route("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Check that the server can query its database."""
    try:
        db.session.execute(select(1))
    except OperationalError:
        abort(503, message="The database is unreachable.")
    return {"status": "ok"}
