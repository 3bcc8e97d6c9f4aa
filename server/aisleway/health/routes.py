from sqlalchemy import select

from aisleway.api import Blueprint
from aisleway.extensions import db
from aisleway.health.schemas import HealthSchema

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Check that the server can query its database."""
    db.session.execute(select(1))
    return {"status": "ok"}
