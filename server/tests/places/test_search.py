import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from app.places.repository import CANDIDATE_LIMIT
from app.places.service import MAX_INDEXED_PREFIX_COUNT, MAX_REGION_PLACE_COUNT
from tests.places.support import import_rows, search_names, search_places

ROWS = [
    "1|Mill Creek|Stream|Montana|Park|45.4|-110.6",
    "2|Mill Creek|Stream|Vermont|Lamoille|44.5|-72.7",
    "3|Mill Creek|Stream|New Mexico|Taos|36.4|-105.5",
    "4|Mill Creek Reservoir|Reservoir|Montana|Park|45.3|-110.6",
    "5|Mount Saint Helens|Summit|Washington|Skamania|46.2|-122.2",
    "6|Cañon City|Populated Place|Colorado|Fremont|38.4|-105.2",
    "7|Devils Tower|Summit|Wyoming|Crook|44.6|-104.7",
    "8|Humphreys Peak|Summit|Arizona|Coconino|35.3|-111.7",
    "9|Elden Mountain|Summit|Arizona|Coconino|35.2|-111.6",
    "10|St. Marys|Populated Place|Georgia|Camden|30.7|-81.5",
    "11|District 8, Bryantown|Civil|Maryland|Charles|38.5|-76.8",
    "12|Puʻu Kukui|Summit|Hawaii|Maui|20.9|-156.6",  # noqa: RUF001
    "13|Stowe|Populated Place|Vermont|Lamoille|44.5|-72.7",
]


@pytest.fixture(autouse=True)
def _import_fixture_rows(engine, tmp_path):
    import_rows(engine, tmp_path, *ROWS)


def test_result_has_kind_county_state_and_position(client):
    assert search_places(client, "Humphreys Peak") == [
        {
            "name": "Humphreys Peak",
            "featureClass": "Summit",
            "county": "Coconino",
            "state": "Arizona",
            "lat": 35.3,
            "lon": -111.7,
        }
    ]


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("hum", "Humphreys Peak"),
        ("humphreys p", "Humphreys Peak"),
        ("peak humphreys", "Humphreys Peak"),
        ("CANON CITY", "Cañon City"),
        ("Devil\u2019s Tower", "Devils Tower"),
        ("puu kukui", "Puʻu Kukui"),  # noqa: RUF001
        ("Mt. St. Helens", "Mount Saint Helens"),
        ("mt elden", "Elden Mountain"),
        ("Elden Mtn", "Elden Mountain"),
        ("mill ck", "Mill Creek"),
        ("saint marys", "St. Marys"),
        ("District 8, Bryantown", "District 8, Bryantown"),
        ("Humphrys Peak", "Humphreys Peak"),
        ("Humphreys Paek", "Humphreys Peak"),
        ("Humphreyz Peak", "Humphreys Peak"),
        ("Humphreys Peakk", "Humphreys Peak"),
        ("HumphreysPeak", "Humphreys Peak"),
        ("humphrys", "Humphreys Peak"),
        ("Mt St Helns", "Mount Saint Helens"),
    ],
)
def test_text_finds_the_intended_name_first(client, text, expected_name):
    assert search_names(client, text)[0] == expected_name


def test_abbreviation_at_the_end_is_also_a_prefix(client):
    assert "Stowe" in search_names(client, "st")


def test_misspelled_word_finds_a_nearby_longer_name_first(engine, client, tmp_path):
    import_rows(engine, tmp_path, "20|Humphreys|Populated Place|Ohio|Pike|39|-83")

    assert search_names(client, "humphrys", lat=35, lon=-111) == ["Humphreys Peak", "Humphreys"]


def test_equal_names_come_nearest_first(client):
    places = search_places(client, "mill creek", lat=40, lon=-75)

    states = [place["state"] for place in places if place["name"] == "Mill Creek"]
    assert states == ["Vermont", "New Mexico", "Montana"]


def test_exact_name_outranks_a_slightly_nearer_longer_one(client):
    assert search_names(client, "mill creek", lat=45.3, lon=-110.6)[0] == "Mill Creek"


@pytest.mark.parametrize(
    "text",
    [
        "Mill Creek, NM",
        "mill creek,new mexico",
        "Mill Creek, New M",
        "Mill Creek, N.M.",
        "Mill Creek NM",
        "Mill Crek, NM",
        "mil, NM",
    ],
)
def test_state_narrows_the_results(client, text):
    assert [place["state"] for place in search_places(client, text)] == ["New Mexico"]


@pytest.mark.parametrize(
    "text", ["", " ", "%", "\x00", "' & !(:*", "'; DROP TABLE place; --", "鹿"]
)
def test_text_without_a_match_gives_an_empty_list(client, text):
    assert search_places(client, text) == []


@hypothesis_settings(
    deadline=None, derandomize=True, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(st.text(max_size=200) | st.text("mil crekt,'&|!:*\\()", max_size=30))
def test_any_text_is_accepted(client, text):
    assert client.get("/places", params={"q": text}).status_code == 200


@pytest.mark.parametrize("parameters", [{"q": "a" * 201}, {"q": "a", "lat": 45}, {}])
def test_invalid_parameters_are_refused(client, parameters):
    assert client.get("/places", params=parameters).status_code == 422


@pytest.mark.parametrize("row_count", [CANDIDATE_LIMIT * 2, MAX_INDEXED_PREFIX_COUNT + 1])
def test_frequent_word_finds_the_nearest_match(engine, client, tmp_path, row_count):
    distant_rows = (f"{100 + i}|Far Gulch|Valley|Idaho|Ada|43.{i}|-116" for i in range(row_count))
    import_rows(engine, tmp_path, *distant_rows, "99999|Near Gulch|Valley|Utah|Iron|38|-113")

    assert search_names(client, "gul", lat=38, lon=-113)[0] == "Near Gulch"


def test_region_lists_the_places_inside_it(client):
    bounds = {"west": -112, "south": 35.25, "east": -111, "north": 36}

    region = client.get("/places/region", params=bounds).json()

    assert [(place["searchTerms"], place["stateCode"]) for place in region["places"]] == [
        ("humphreys peak pk", "AZ")
    ]
    assert region["truncated"] is False


def test_oversized_region_keeps_the_places_nearest_its_center(engine, client, tmp_path):
    rows = (f"{100 + i}|Inner|Gap|Iowa|Ida|42|-95" for i in range(MAX_REGION_PLACE_COUNT))
    import_rows(engine, tmp_path, "99|Outer|Gap|Iowa|Ida|42.9|-95", *rows)
    bounds = {"west": -96, "south": 41, "east": -94, "north": 43}

    region = client.get("/places/region", params=bounds).json()

    assert {place["name"] for place in region["places"]} == {"Inner"}
    assert region["truncated"] is True


def test_inverted_region_is_refused(client):
    bounds = {"west": -111, "south": 35, "east": -112, "north": 36}

    assert client.get("/places/region", params=bounds).status_code == 422
