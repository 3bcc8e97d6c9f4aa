import json
from pathlib import Path

import pytest

from aisleway.layouts.layout_json import CATEGORY_IDS
from aisleway.text import fold_case, normalize_text
from dev.environment import SERVER_DIRECTORY

CASES = json.loads(Path(__file__).with_name("store_validation_cases.json").read_bytes())


def create_document(case):
    """Expand `case` as the description in store_validation_cases.json specifies."""
    overrides = case.get("aisles", [{}] * case.get("aisleCount", 1))
    aisles = [
        {"name": f"A{index}", "rect": {"x": index % 20, "y": index // 20, "w": 1, "h": 1}}
        | CASES["aisleDefaults"]
        | override
        for index, override in enumerate(overrides)
    ]
    return CASES["layoutDefaults"] | {"version": 1, "aisles": aisles} | case.get("layout", {})


def get_message_prefixes(response):
    field_errors = response.json().get("fieldErrors", {})
    return {message.split(":")[0] for messages in field_errors.values() for message in messages}


@pytest.mark.parametrize("case", CASES["stores"], ids=lambda case: case["title"])
def test_publishing_applies_the_apps_store_rules(author, case):
    response = author.publish_layout(
        storeName=case.get("name", "Corner Fresh"), layoutJson=json.dumps(create_document(case))
    )

    assert get_message_prefixes(response) == set(case["problems"])
    assert response.is_success == (case["problems"] == [])


@pytest.mark.parametrize("case", CASES["texts"], ids=lambda case: case["title"])
def test_text_is_normalized_and_folded_as_in_the_app(case):
    assert normalize_text(case["text"]) == case["normalized"]
    assert fold_case(case["text"]) == case["folded"]


def test_category_ids_match_the_apps():
    path = SERVER_DIRECTORY.parent / "src/entities/category/model/categories.json"

    assert set(CATEGORY_IDS) == json.loads(path.read_bytes()).keys()


@pytest.mark.parametrize(
    ("case", "expected_path"),
    [
        ({"layout": {"version": 2}}, "version"),
        ({"layout": {"version": True}}, "version"),
        ({"layout": {"width": 20.5}}, "width"),
        ({"layout": {"width": "20"}}, "width"),
        ({"layout": {"height": float("nan")}}, "height"),
        ({"layout": {"entrance": {"x": 1}}}, "entrance.y"),
        ({"layout": {"aisles": None}}, "aisles"),
        ({"layout": {"placements": []}}, "placements"),
        ({"aisles": [{"name": "A\x00"}]}, "aisles.0.name"),
        ({"aisles": [{"name": "\ud800"}]}, "aisles.0.name"),
        ({"aisles": [{"color": "red"}]}, "aisles.0.color"),
        ({"aisles": [{"cold": "yes"}]}, "aisles.0.cold"),
        ({"aisles": [{"categoryIds": ["toys"]}]}, "aisles.0.categoryIds.0"),
        ({"aisles": [{"rect": {"x": 0, "y": 0, "w": 0, "h": 1}}]}, "aisles.0.rect.w"),
    ],
)
def test_malformed_document_is_refused_with_the_path(author, case, expected_path):
    response = author.publish_layout(layoutJson=json.dumps(create_document(case)))

    assert get_message_prefixes(response) == {expected_path}


@pytest.mark.parametrize(
    "text", ["", "{", "[" * 100_000, "9" * 5000], ids=["empty", "truncated", "nested", "digits"]
)
def test_unparsable_layout_json_is_refused(author, text):
    assert get_message_prefixes(author.publish_layout(layoutJson=text)) == {"Not valid JSON."}


@pytest.mark.parametrize(("byte_count", "expected_status"), [(131_072, 201), (131_073, 422)])
def test_layout_json_is_limited_to_128_kb(author, byte_count, expected_status):
    text = json.dumps(create_document({})).ljust(byte_count)

    assert author.publish_layout(layoutJson=text).status_code == expected_status


def test_largest_valid_store_fits_the_size_limit(author):
    aisles = [{"name": f"{index:🥬<30}", "categoryIds": CATEGORY_IDS} for index in range(150)]
    text = json.dumps(create_document({"aisles": aisles}), ensure_ascii=False)

    assert author.publish_layout(layoutJson=text).status_code == 201
