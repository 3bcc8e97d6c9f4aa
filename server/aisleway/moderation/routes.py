from uuid import UUID

from flask_login import current_user

from aisleway.api import Blueprint
from aisleway.moderation import service
from aisleway.moderation.schemas import ReportInputSchema
from aisleway.rate_limits import limit_reports_per_account

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/layouts/<uuid:recordId>/reports")
@blueprint.require_token
@limit_reports_per_account
@blueprint.arguments(ReportInputSchema, as_kwargs=True)
@blueprint.response(204)
def report_layout(recordId: UUID, reason: str, details: str = "") -> None:
    """Report a layout to the moderators, replacing the account's earlier report of it.

    Errors: 403 `authorBanned`, 404 `notFound`, 429 `rateLimited`.
    """
    service.report_layout(current_user.id, recordId, reason, details)
