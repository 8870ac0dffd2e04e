"""Text normalization and spelling variants. Every word that leaves here is [a-z0-9]+."""

import re
import string
import unicodedata

# Apostrophes and the Hawaiian okina join the letters around them: "Devil's" is "devils".
JOINING_PATTERN = re.compile("[\u0300-\u036f\u02b9-\u02bf\u2018\u2019'`]")
WORD_PATTERN = re.compile("[a-z0-9]+")
UNDECOMPOSED_LETTERS = str.maketrans({"ł": "l", "ø": "o", "ŋ": "n", "æ": "ae", "&": " and "})

# Names are stored with these spelled out. GNIS nearly always does so itself; GeoNames does not.
NAME_EXPANSIONS = {"st": "saint", "ste": "sainte", "mt": "mount", "ft": "fort"}
QUERY_EXPANSIONS = {
    "br": ["branch", "brook"],
    "brk": ["brook"],
    "ck": ["creek"],
    "co": ["county"],
    "cr": ["creek"],
    "crk": ["creek"],
    "cyn": ["canyon"],
    "e": ["east"],
    "fk": ["fork"],
    "ft": ["fort"],
    "hts": ["heights"],
    "is": ["island"],
    "lk": ["lake"],
    "mdw": ["meadow"],
    "mt": ["mount", "mountain"],
    "mtn": ["mountain"],
    "mtns": ["mountains"],
    "mts": ["mountains"],
    "n": ["north"],
    "no": ["number", "north"],
    "pk": ["peak", "park"],
    "pt": ["point", "port"],
    "rdg": ["ridge"],
    "res": ["reservoir"],
    "riv": ["river"],
    "s": ["south"],
    "spg": ["spring"],
    "spgs": ["springs"],
    "spr": ["spring"],
    "st": ["saint", "state"],
    "ste": ["sainte"],
    "twp": ["township"],
    "vly": ["valley"],
    "w": ["west"],
}

ABBREVIATIONS = {
    expansion: [short for short, words in QUERY_EXPANSIONS.items() if expansion in words]
    for expansions in QUERY_EXPANSIONS.values()
    for expansion in expansions
}


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents or punctuation."""
    folded = unicodedata.normalize("NFKD", text.replace("\u00b4", "")).casefold()
    return WORD_PATTERN.findall(JOINING_PATTERN.sub("", folded).translate(UNDECOMPOSED_LETTERS))


def build_search_name(name: str) -> str:
    return " ".join(NAME_EXPANSIONS.get(word, word) for word in split_words(name))


def append_abbreviations(search_name: str) -> str:
    words = search_name.split()
    return " ".join([*words, *(short for word in words for short in ABBREVIATIONS.get(word, []))])


def list_readings(word: str) -> list[str]:
    """Return what `word` may abbreviate, then `word` itself."""
    return [*QUERY_EXPANSIONS.get(word, []), word]


def list_single_edits(text: str) -> set[str]:
    """Return each text that is one deletion, transposition, substitution or insertion away."""
    alphabet = string.ascii_lowercase + " "
    edits: set[str] = set()
    for index in range(len(text) + 1):
        head, tail = text[:index], text[index:]
        edits.update([head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]])
        edits.update(head + letter + tail[1:] for letter in alphabet)
        edits.update(head + letter + tail for letter in alphabet)
    return edits - {text}
