"""Invented stores for development, tests and benchmarks."""

import json
from typing import Any

import click
from flask.cli import with_appcontext
from flask_migrate import upgrade
from sqlalchemy import select

from aisleway.auth.hashing import hash_email
from aisleway.auth.models import Account
from aisleway.extensions import db
from aisleway.layouts.layout_json import CATEGORY_IDS
from aisleway.layouts.schemas import LayoutInputSchema
from aisleway.layouts.service import publish_layout

SAMPLE_AUTHOR_EMAIL = "samples@aisleway.example"
AISLE_COLORS = ("#E5484D", "#F76B15", "#FFC53D", "#46A758", "#12A594", "#0090FF", "#8E4EC6")
COLD_CATEGORY_IDS = ("dairy-eggs", "meat-seafood", "deli", "frozen")

# Store name, area name, latitude, longitude, aisle count.
SAMPLE_STORES = (
    ("Corner Fresh", "Westminster, London", 51.5, -0.12, 12),
    ("Green Basket", "Camden, London", 51.539, -0.1426, 19),
    ("Daily Pantry", "Shoreditch, London", 51.5265, -0.0786, 8),
    ("Market Hall", "Brixton, London", 51.4613, -0.1156, 19),
    ("Northern Larder", "Ancoats, Manchester", 53.4845, -2.2275, 16),
    ("Le Petit Marché", "Le Marais, Paris", 48.859, 2.362, 10),
    ("Harvest Foods", "Park Slope, New York", 40.672, -73.977, 19),
    ("Bay Grocer", "Mission, San Francisco", 37.76, -122.419, 14),
    ("Harbour Produce", "Newtown, Sydney", -33.897, 151.179, 12),
    ("Island Market", "Taveuni, Fiji", -16.79, -179.98, 6),
)


def create_layout_document(aisle_count: int) -> dict[str, Any]:
    """Return a valid document with rows of 2 by 8 aisles, two cells apart."""
    column_count = max(2, round((2 * aisle_count) ** 0.5))
    aisles = []
    for index in range(aisle_count):
        row, column = divmod(index, column_count)
        category_id = CATEGORY_IDS[index % len(CATEGORY_IDS)]
        aisles.append(
            {
                "name": f"A{index + 1}",
                "rect": {"x": 2 + 4 * column, "y": 2 + 10 * row, "w": 2, "h": 8},
                "color": AISLE_COLORS[index % len(AISLE_COLORS)],
                "cold": category_id in COLD_CATEGORY_IDS,
                "categoryIds": [category_id],
            }
        )
    width = 2 + 4 * column_count
    height = 14 + 10 * ((aisle_count - 1) // column_count)
    return {
        "version": 1,
        "width": width,
        "height": height,
        "entrance": {"x": 1, "y": height - 1},
        "checkout": {"x": width - 2, "y": height - 1},
        "aisles": aisles,
    }


def create_layout_body(
    store_name: str, area_name: str, lat: float, lon: float, aisle_count: int
) -> dict[str, Any]:
    """Return a valid body for POST /layouts."""
    return {
        "storeName": store_name,
        "areaName": area_name,
        "lat": lat,
        "lon": lon,
        "layoutJson": json.dumps(create_layout_document(aisle_count), separators=(",", ":")),
    }


@click.command("load-samples")
@with_appcontext
def load_samples() -> None:
    """Publish the sample layouts. Running it again adds no duplicates."""
    upgrade()
    email_hash = hash_email(SAMPLE_AUTHOR_EMAIL)
    author = db.session.scalar(select(Account).filter_by(email_hash=email_hash))
    if author is None:
        author = Account(email_hash=email_hash)
        db.session.add(author)
        db.session.commit()
    for index, store in enumerate(SAMPLE_STORES):
        layout_input = LayoutInputSchema().load(create_layout_body(*store))
        publish_layout(author.id, layout_input, idempotency_key=f"sample-{index}")
    click.echo(f"Published {len(SAMPLE_STORES)} sample layouts as {SAMPLE_AUTHOR_EMAIL}.")
