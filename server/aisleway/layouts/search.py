"""The bounds search. Its cost depends on the result size, not on how many layouts match."""

import json
from dataclasses import dataclass

from sqlalchemy import select, text
from sqlalchemy.exc import DBAPIError

from aisleway.extensions import db
from aisleway.layouts.bounds import Bounds
from aisleway.layouts.models import CommunityLayout

MAX_RESULT_COUNT = 50
GRID_SIDE = 7

# Below the 1e-7 precision of coordinates and above floating-point error, so edges stay included.
MARGIN_DEGREES = 1e-9


def build_pin_select(box: str) -> str:
    """Return SQL for the visible pins in `box`, whose longitudes continue past 180.

    The column names are the keys of LayoutPinSchema.
    """
    visible_pins = """
        SELECT record_id AS "recordId", store_name AS "storeName", area_name AS "areaName",
            lat, lon, author_id AS "authorId"
        FROM community_layouts WHERE NOT is_hidden
    """
    return f"""
        {visible_pins} AND point(lon, lat) <@ {box}
        UNION ALL
        {visible_pins} AND :crosses_antimeridian AND point(lon, lat) <@ ({box} - point(360, 0))
    """


# Each LIMIT stops a scan of the GiST index. PostgreSQL also builds the response body, because
# creating and serializing 50 rows in Python costs more than finding them.
PIN_QUERY = text(f"""
    WITH first_matches AS (
        SELECT pin.*
        FROM box(point(:west, :south), point(:west + :width, :south + :height)) AS bounds,
            LATERAL ({build_pin_select("bounds")} LIMIT {MAX_RESULT_COUNT + 1}) AS pin
    ), overflow AS (
        SELECT count(*) > {MAX_RESULT_COUNT} AS has_more FROM first_matches
    ), grid AS (
        SELECT box(
            point(:west + :width * x / {GRID_SIDE}, :south + :height * y / {GRID_SIDE}),
            point(:west + :width * (x + 1) / {GRID_SIDE}, :south + :height * (y + 1) / {GRID_SIDE})
        ) AS cell
        FROM generate_series(0, {GRID_SIDE - 1}) AS x, generate_series(0, {GRID_SIDE - 1}) AS y
    ), one_per_cell AS (
        SELECT DISTINCT ON ("recordId") pin.*
        FROM grid, LATERAL ({build_pin_select("cell")} LIMIT 1) AS pin
        WHERE (SELECT has_more FROM overflow)
    ), remainder AS (
        SELECT * FROM first_matches
        WHERE "recordId" NOT IN (SELECT "recordId" FROM one_per_cell)
        LIMIT {MAX_RESULT_COUNT} - (SELECT count(*) FROM one_per_cell)
    )
    SELECT json_build_object(
        'layouts', coalesce(json_agg(pin), '[]'),
        'hasMore', (SELECT has_more FROM overflow)
    )::text
    FROM (SELECT * FROM one_per_cell UNION ALL SELECT * FROM remainder) AS pin
""")


@dataclass(frozen=True)
class SearchResult:
    layouts: list[CommunityLayout]
    has_more: bool


def execute_pin_query(bounds: Bounds) -> str:
    parameters = {
        "west": bounds.min_lon - MARGIN_DEGREES,
        "south": bounds.min_lat - MARGIN_DEGREES,
        "width": bounds.width + 2 * MARGIN_DEGREES,
        "height": bounds.height + 2 * MARGIN_DEGREES,
        "crosses_antimeridian": bounds.crosses_antimeridian,
    }
    with db.engines["search"].connect() as connection:
        return str(connection.scalar(PIN_QUERY, parameters))


def search_pins_as_json(bounds: Bounds) -> str:
    """Return the JSON text of a PinSearchResultSchema."""
    try:
        return execute_pin_query(bounds)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
        return execute_pin_query(bounds)


def search_layouts(bounds: Bounds) -> SearchResult:
    pin_result = json.loads(search_pins_as_json(bounds))
    record_ids = [pin["recordId"] for pin in pin_result["layouts"]]
    layouts = db.session.scalars(
        select(CommunityLayout).where(CommunityLayout.record_id.in_(record_ids))
    )
    return SearchResult(list(layouts), pin_result["hasMore"])
