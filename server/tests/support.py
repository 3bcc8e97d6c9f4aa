from io import BytesIO

from PIL import Image
from sqlalchemy import func, select

from aisleway.extensions import db
from aisleway.layouts.models import CommunityLayout
from aisleway.layouts.schemas import LayoutInputSchema
from dev.client import LAYOUT_BODY, TIMEOUT_SECONDS

AUTHOR_EMAIL = "author@example.com"
EMAIL = "shopper@example.com"


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    return list(response.json()["fieldErrors"])


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_wrong_guesses(client, code, guess_count):
    for _ in range(guess_count):
        client.exchange_code(EMAIL, get_wrong_code(code))


def receive_change(socket):
    _name, event = socket.receive(TIMEOUT_SECONDS)
    return event["type"], event["pin"]["recordId"]


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


def insert_layouts(app, author_id, positions):
    """Insert a layout at each (lat, lon) of `positions`, bypassing the limits per account."""
    columns = LayoutInputSchema().load(LAYOUT_BODY) | {"author_id": author_id}
    with app.app_context():
        db.session.add_all(
            CommunityLayout(**columns | {"lat": lat, "lon": lon}) for lat, lon in positions
        )
        db.session.commit()


def create_image(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()
