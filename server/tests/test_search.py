from random import Random

import pytest

from dev.client import LONDON, WORLD
from tests.support import EMAIL, get_invalid_fields, insert_layouts

SQUARE = {"minLat": 0, "minLon": 0, "maxLat": 7, "maxLon": 7}
PACIFIC = {"minLat": 0, "minLon": 178, "maxLat": 7, "maxLon": -175}
PIN_FIELDS = ("recordId", "storeName", "areaName", "lat", "lon", "authorId")


@pytest.fixture
def insert_positions(app, client):
    author_id = client.sign_in(EMAIL)["authorId"]
    return lambda positions: insert_layouts(app, author_id, positions)


def get_positions(result):
    return sorted((layout["lat"], layout["lon"]) for layout in result["layouts"])


def count_occupied_cells(result):
    return len({(lat // 1, lon // 1) for lat, lon in get_positions(result)})


def generate_positions(count, min_lon, side):
    random = Random(1)
    return [
        (random.uniform(0, side), (min_lon + random.uniform(0, side) + 180) % 360 - 180)
        for _ in range(count)
    ]


def test_search_returns_full_records(client, record):
    assert client.search_layouts(LONDON) == {"layouts": [record], "hasMore": False}


def test_pin_search_returns_pin_fields_only(client, record):
    assert client.search_layouts(LONDON, fields="pin") == {
        "layouts": [{field: record[field] for field in PIN_FIELDS}],
        "hasMore": False,
    }


def test_empty_box_returns_no_layouts(client, record):
    assert client.search_layouts(SQUARE) == {"layouts": [], "hasMore": False}


def test_search_includes_the_edges_and_nothing_beyond(client, insert_positions):
    insert_positions([(0, 0), (7, 7), (-1e-7, 3), (7.0000001, 3), (3, -1e-7), (3, 7.0000001)])

    assert get_positions(client.search_layouts(SQUARE)) == [(0, 0), (7, 7)]


@pytest.mark.parametrize("fields", ["all", "pin"])
@pytest.mark.parametrize("bounds", [SQUARE, PACIFIC], ids=["square", "antimeridian"])
@pytest.mark.parametrize(("match_count", "has_more"), [(50, False), (51, True), (600, True)])
def test_search_returns_50_distinct_layouts_and_says_whether_more_exist(
    client, insert_positions, fields, bounds, match_count, has_more
):
    insert_positions(generate_positions(match_count, bounds["minLon"], side=7))

    result = client.search_layouts(bounds, fields=fields)

    assert len(result["layouts"]) == len(set(get_positions(result))) == 50
    assert result["hasMore"] is has_more


@pytest.mark.parametrize("bounds", [SQUARE, PACIFIC], ids=["square", "antimeridian"])
def test_results_spread_across_a_crowded_box(client, insert_positions, bounds):
    insert_positions(generate_positions(600, bounds["minLon"], side=7))

    assert count_occupied_cells(client.search_layouts(bounds)) == 49


def test_dense_cluster_does_not_displace_an_isolated_layout(client, insert_positions):
    insert_positions([(3.5, 3.5)] * 200 + [(6.9, 0.1)])

    assert (6.9, 0.1) in get_positions(client.search_layouts(SQUARE))


def test_spread_results_stay_inside_the_box(client, insert_positions):
    insert_positions(generate_positions(600, min_lon=0, side=10))

    positions = get_positions(client.search_layouts(SQUARE))

    assert max(max(position) for position in positions) <= 7


def test_min_lon_above_max_lon_crosses_the_antimeridian(client, insert_positions):
    insert_positions([(1, lon) for lon in (177, 179, 180, -180, -176, -174, 0)])

    positions = get_positions(client.search_layouts(PACIFIC))

    assert positions == [(1, -180), (1, -176), (1, 179), (1, 180)]


def test_edge_beyond_the_antimeridian_is_exact(client, insert_positions):
    insert_positions([(1, -0.1), (1, -0.0999999)])

    assert get_positions(client.search_layouts(PACIFIC | {"maxLon": -0.1})) == [(1, -0.1)]


@pytest.mark.parametrize(("min_lon", "max_lon"), [(180, 180), (180, -180)])
def test_box_without_area_finds_the_layouts_on_it(client, insert_positions, min_lon, max_lon):
    insert_positions([(1, 180)] * 60)

    result = client.search_layouts({"minLat": 1, "minLon": min_lon, "maxLat": 1, "maxLon": max_lon})

    assert len(result["layouts"]) == 50


def test_subnormal_edges_are_searched_as_zero(client, insert_positions):
    insert_positions([(0, 0)] * 60)

    result = client.search_layouts(SQUARE | {"maxLat": 5e-324, "maxLon": 5e-324})

    assert len(result["layouts"]) == 50


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({"minLat": "NaN"}, "minLat"),
        ({"maxLon": "Infinity"}, "maxLon"),
        ({"maxLat": 90.1}, "maxLat"),
        ({"minLon": -181}, "minLon"),
        ({"minLon": ""}, "minLon"),
        ({"minLon": "\x00"}, "minLon"),
        ({"minLat": 10, "maxLat": 9}, "minLat"),
        ({"fields": "everything"}, "fields"),
    ],
)
def test_invalid_parameter_is_named(client, parameters, expected_field):
    response = client.get("/layouts", params=WORLD | parameters)

    assert get_invalid_fields(response) == [expected_field]
