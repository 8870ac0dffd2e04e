from dataclasses import dataclass
from itertools import islice, product

from app.places.states import complete_state, find_state
from app.places.words import list_readings, split_words

MAX_WORD_COUNT = 20
MAX_SPELLING_COUNT = 8
MAX_STATE_WORD_COUNT = 3


@dataclass(frozen=True)
class PlaceQuery:
    """The last of `words` may be incomplete. An empty `states` means every state."""

    words: list[str]
    states: list[str]

    def list_spellings(self) -> list[str]:
        """Return the whole name under each reading of its abbreviations, likeliest first."""
        readings = islice(product(*map(list_readings, self.words)), MAX_SPELLING_COUNT)
        return list(dict.fromkeys([*map(" ".join, readings), " ".join(self.words)]))


def parse_query(text: str) -> list[PlaceQuery]:
    """Return the interpretations of `text` in the order in which to try them."""
    words = split_words(text)
    if not 0 < len(words) <= MAX_WORD_COUNT:
        return []
    name_text, _, state_text = text.rpartition(",")
    name_words, state_words = split_words(name_text), split_words(state_text)
    queries = [PlaceQuery(words, [])]
    if name_words and state_words and (states := complete_state(state_words)):
        return [PlaceQuery(name_words, states), *queries]
    for word_count in range(min(MAX_STATE_WORD_COUNT, len(words) - 1), 0, -1):
        if state := find_state(words[-word_count:]):
            return [*queries, PlaceQuery(words[:-word_count], [state])]
    return queries
