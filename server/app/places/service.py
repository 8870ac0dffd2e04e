import asyncio

from sqlalchemy.ext.asyncio import AsyncConnection

from app.geodesy import Bounds, Position
from app.places.query import PlaceQuery, parse_query
from app.places.repository import RESULT_LIMIT, PlaceRepository, PlaceRows, fetch_in_bounds
from app.places.schemas import PlaceResponse, RegionPlace, RegionPlacesResponse
from app.places.states import STATE_CODES
from app.places.words import append_abbreviations, list_readings, list_single_edits

MAX_REGION_PLACE_COUNT = 10_000
# The index must read every place that has a prefix, so a more frequent one only filters.
MAX_INDEXED_PREFIX_COUNT = 30_000
# With this many exact matches, the text is taken to have no typo.
CONFIDENT_MATCH_COUNT = 5
CORRECTABLE_LENGTHS = range(3, 61)
MAX_CORRECTED_SPELLING_COUNT = 2
MAX_WORD_CORRECTION_COUNT = 10


def join_terms(alternatives: list[list[str]]) -> str:
    return " & ".join(sorted({f"({' | '.join(terms)})" for terms in alternatives if terms}))


async def find_partial(
    places: PlaceRepository, query: PlaceQuery, corrections: dict[str, list[str]]
) -> PlaceRows:
    """Find the names that have every word of `query`, in any order."""
    *complete, last = (list_readings(word) + corrections.get(word, []) for word in query.words)
    prefix = query.words[-1]
    selective = [*complete, [f"'{state}'" for state in query.states]]
    all_terms = join_terms([*selective, [*last, f"{prefix}:*"]])
    is_frequent = await places.count_places_with_prefix(prefix) > MAX_INDEXED_PREFIX_COUNT
    index_terms = join_terms(selective) if is_frequent else all_terms
    return await places.fetch_partial(all_terms, index_terms, len(query.list_spellings()[0]))


async def find_with_corrected_name(places: PlaceRepository, query: PlaceQuery) -> PlaceRows:
    spellings = query.list_spellings()
    edits = {
        edit
        for spelling in spellings[:MAX_CORRECTED_SPELLING_COUNT]
        if len(spelling) in CORRECTABLE_LENGTHS
        for edit in list_single_edits(spelling)
    }
    return await places.fetch_corrected(edits - set(spellings), query.states)


async def find_with_corrected_word(places: PlaceRepository, query: PlaceQuery) -> PlaceRows:
    known_words = await places.fetch_known_words(query.words)
    unknown_words = (word for word in query.words if word not in known_words)
    word = next((word for word in unknown_words if len(word) in CORRECTABLE_LENGTHS), None)
    if word is None:
        return []
    corrections = await places.fetch_known_words(list_single_edits(word))
    return await find_partial(places, query, {word: corrections[:MAX_WORD_CORRECTION_COUNT]})


async def find_matches(places: PlaceRepository, query: PlaceQuery) -> PlaceRows:
    exact = await places.fetch_exact(query.list_spellings(), query.states)
    rows = [*exact, *await find_partial(places, query, {})]
    if len(exact) >= CONFIDENT_MATCH_COUNT:
        return rows
    corrected = await find_with_corrected_name(places, query)
    # One misspelled word is as often part of a name as a whole one: "humphrys" is Humphreys Peak.
    if not rows and (not corrected or len(query.words) == 1):
        rows += await find_with_corrected_word(places, query)
    return [*rows, *corrected]


async def search_places(
    connection: AsyncConnection, text: str, origin: Position | None
) -> list[PlaceResponse]:
    places = PlaceRepository(connection, origin)
    for query in parse_query(text):
        if rows := await find_matches(places, query):
            ranked = {row.id: row for row in sorted(rows, key=lambda row: row.cost)}
            return [PlaceResponse.model_validate(row) for row in ranked.values()][:RESULT_LIMIT]
    return []


def build_region_places(rows: PlaceRows) -> list[RegionPlace]:
    return [
        RegionPlace(
            **row._asdict(),
            state_code=STATE_CODES.get(row.state),
            search_terms=append_abbreviations(row.search_name),
        )
        for row in rows
    ]


async def list_region_places(connection: AsyncConnection, bounds: Bounds) -> RegionPlacesResponse:
    rows = await fetch_in_bounds(connection, bounds, MAX_REGION_PLACE_COUNT + 1)
    places = await asyncio.to_thread(build_region_places, rows[:MAX_REGION_PLACE_COUNT])
    return RegionPlacesResponse(places=places, truncated=len(rows) > MAX_REGION_PLACE_COUNT)
