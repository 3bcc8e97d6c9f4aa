"""Socket.IO rooms as the cells of a quadtree over longitude and latitude.

A client joins the few cells that cover its map at one level. An event goes to the cell that holds
the layout at every level, so no process needs to know what another one's clients watch.
"""

from aisleway.layouts.bounds import Bounds

# A cell of the deepest level is about 600 m high.
LEVELS = range(17)
MAX_CELLS_PER_SIDE = 4


def get_cell_size(level: int) -> float:
    return 360 / (1 << level)


def get_cell_indexes(min_degrees: float, max_degrees: float, level: int) -> range:
    cell_size = get_cell_size(level)
    return range(int(min_degrees // cell_size), int(max_degrees // cell_size) + 1)


def get_covering_rooms(bounds: Bounds, level: int) -> set[str]:
    return {
        f"area:{level}:{column}:{row}"
        for box in bounds.split_at_antimeridian()
        for column in get_cell_indexes(box.min_lon, box.max_lon, level)
        for row in get_cell_indexes(box.min_lat, box.max_lat, level)
    }


def get_area_rooms(bounds: Bounds) -> set[str]:
    min_cell_size = max(bounds.width, bounds.height) / MAX_CELLS_PER_SIDE
    level = max(level for level in LEVELS if get_cell_size(level) >= min_cell_size)
    return get_covering_rooms(bounds, level)


def get_position_rooms(lat: float, lon: float) -> set[str]:
    position = Bounds(min_lat=lat, min_lon=lon, max_lat=lat, max_lon=lon)
    return {room for level in LEVELS for room in get_covering_rooms(position, level)}
