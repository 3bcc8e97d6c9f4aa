"""The bounds search. Its cost depends on the result size, not on how many layouts match."""

from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from sqlalchemy import Connection, select, text

from aisleway.extensions import db
from aisleway.layouts.bounds import Bounds
from aisleway.layouts.models import CommunityLayout

MAX_RESULT_COUNT = 50
GRID_SIDE = 7

# The keys of LayoutPinSchema. Pins skip the ORM and marshmallow, which cost more than the query.
PIN_COLUMNS = """
    record_id::text AS "recordId", store_name AS "storeName", area_name AS "areaName",
    lat, lon, author_id::text AS "authorId"
"""
SEARCH_BOX = "box(point(:min_lon, :min_lat), point(:max_lon, :max_lat))"

# Ordering by <-> is a nearest-neighbor scan of the GiST index, which stops at LIMIT.
NEAREST_TO_CENTER_QUERY = text(f"""
    SELECT {PIN_COLUMNS} FROM community_layouts
    WHERE NOT is_hidden AND point(lon, lat) <@ {SEARCH_BOX}
    ORDER BY point(lon, lat) <-> center({SEARCH_BOX})
    LIMIT {MAX_RESULT_COUNT + 1}
""")

NEAREST_PER_CELL_QUERY = text(f"""
    SELECT pin.*
    FROM generate_series(0, :column_count - 1) AS x, generate_series(0, {GRID_SIDE - 1}) AS y,
    LATERAL box(
        point(:min_lon + x * :cell_width, :min_lat + y * :cell_height),
        point(:min_lon + (x + 1) * :cell_width, :min_lat + (y + 1) * :cell_height)
    ) AS cell,
    LATERAL (
        SELECT {PIN_COLUMNS} FROM community_layouts
        WHERE NOT is_hidden AND point(lon, lat) <@ cell AND point(lon, lat) <@ {SEARCH_BOX}
        ORDER BY point(lon, lat) <-> center(cell)
        LIMIT 1
    ) AS pin
""")

Pin = dict[str, Any]
Record = TypeVar("Record")


@dataclass(frozen=True)
class SearchResult(Generic[Record]):
    layouts: list[Record]
    has_more: bool


def find_central_pins(connection: Connection, bounds: Bounds) -> list[Pin]:
    """Return every pin in `bounds`, or more than MAX_RESULT_COUNT of them."""
    return [
        dict(row)
        for box in bounds.split_at_antimeridian()
        for row in connection.execute(NEAREST_TO_CENTER_QUERY, vars(box)).mappings()
    ]


def find_spread_pins(connection: Connection, bounds: Bounds) -> list[Pin]:
    """Return one pin from each occupied cell of a GRID_SIDE by GRID_SIDE grid over `bounds`."""
    pins: list[Pin] = []
    for box, column_count in allocate_grid_columns(bounds):
        parameters = {
            **vars(box),
            "column_count": column_count,
            "cell_width": box.width / column_count,
            "cell_height": box.height / GRID_SIDE,
        }
        pins += map(dict, connection.execute(NEAREST_PER_CELL_QUERY, parameters).mappings())
    return pins


def allocate_grid_columns(bounds: Bounds) -> list[tuple[Bounds, int]]:
    """Divide the columns between the sides of the antimeridian by width, at least one each."""
    if not bounds.crosses_antimeridian:
        return [(bounds, GRID_SIDE)]
    left_box, right_box = bounds.split_at_antimeridian()
    left_share = left_box.width / bounds.width if bounds.width else 0
    left_count = min(max(round(GRID_SIDE * left_share), 1), GRID_SIDE - 1)
    return [(left_box, left_count), (right_box, GRID_SIDE - left_count)]


def search_pins(bounds: Bounds) -> SearchResult[Pin]:
    # A transaction would end in ROLLBACK, on which psycopg discards its prepared statements.
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        central_pins = find_central_pins(connection, bounds)
        if len(central_pins) <= MAX_RESULT_COUNT:
            return SearchResult(central_pins, has_more=False)
        spread_pins = find_spread_pins(connection, bounds)
    unique_pins = {pin["recordId"]: pin for pin in spread_pins + central_pins}
    return SearchResult(list(unique_pins.values())[:MAX_RESULT_COUNT], has_more=True)


def search_layouts(bounds: Bounds) -> SearchResult[CommunityLayout]:
    pin_result = search_pins(bounds)
    record_ids = [pin["recordId"] for pin in pin_result.layouts]
    layouts = db.session.scalars(
        select(CommunityLayout).where(CommunityLayout.record_id.in_(record_ids))
    )
    return SearchResult(list(layouts), pin_result.has_more)
