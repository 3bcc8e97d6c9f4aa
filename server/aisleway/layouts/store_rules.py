"""The rules of a usable store, equivalent to the app's validateStore.ts.

tests/store_validation_cases.json tests both implementations.
"""

from collections.abc import Iterator
from itertools import combinations
from typing import TypedDict

from aisleway.text import fold_case

MIN_SIDE = 10
MAX_SIDE = 120
MAX_AISLE_COUNT = 150
MAX_NAME_LENGTH = 60
MAX_AISLE_NAME_LENGTH = 30


class Point(TypedDict):
    x: int
    y: int


class Rect(Point):
    w: int
    h: int


class Aisle(TypedDict):
    name: str
    rect: Rect


class Layout(TypedDict):
    width: int
    height: int
    entrance: Point
    checkout: Point
    aisles: list[Aisle]


def is_rect_within(rect: Rect, layout: Layout) -> bool:
    return (
        0 <= rect["x"] <= layout["width"] - rect["w"]
        and 0 <= rect["y"] <= layout["height"] - rect["h"]
    )


def do_rects_overlap(first: Rect, second: Rect) -> bool:
    """Rectangles that only touch do not overlap."""
    return (
        first["x"] < second["x"] + second["w"]
        and second["x"] < first["x"] + first["w"]
        and first["y"] < second["y"] + second["h"]
        and second["y"] < first["y"] + first["h"]
    )


def find_layout_problems(layout: Layout) -> Iterator[str]:
    """Yield "<problem code>: <detail>" for each broken rule. Aisle names must be normalized."""
    if not all(MIN_SIDE <= side <= MAX_SIDE for side in (layout["width"], layout["height"])):
        yield f"storeSize: width and height must be {MIN_SIDE} to {MAX_SIDE}."
    if not is_rect_within({**layout["entrance"], "w": 1, "h": 1}, layout):
        yield "entranceOutOfBounds: entrance is outside the store."
    if not is_rect_within({**layout["checkout"], "w": 1, "h": 1}, layout):
        yield "checkoutOutOfBounds: checkout is outside the store."

    if not layout["aisles"]:
        yield "noAisles: aisles is empty."
    elif len(layout["aisles"]) > MAX_AISLE_COUNT:
        yield f"tooManyAisles: aisles has more than {MAX_AISLE_COUNT} entries."
    else:
        yield from find_aisle_problems(layout)


def find_aisle_problems(layout: Layout) -> Iterator[str]:
    seen_names = set()
    for index, aisle in enumerate(layout["aisles"]):
        if not 1 <= len(aisle["name"]) <= MAX_AISLE_NAME_LENGTH:
            yield f"aisleNameLength: aisle {index} needs 1 to {MAX_AISLE_NAME_LENGTH} characters."
        if not is_rect_within(aisle["rect"], layout):
            yield f"aisleOutOfBounds: aisle {index} extends outside the store."
        folded_name = fold_case(aisle["name"])
        if folded_name in seen_names:
            yield f"duplicateAisleName: aisle {index} repeats an earlier name."
        seen_names.add(folded_name)

    rects = [aisle["rect"] for aisle in layout["aisles"]]
    for (first_index, first), (second_index, second) in combinations(enumerate(rects), 2):
        if do_rects_overlap(first, second):
            # Only the first pair is named, since 150 aisles can form 11,175.
            yield f"aislesOverlap: aisles {first_index} and {second_index} overlap."
            break
