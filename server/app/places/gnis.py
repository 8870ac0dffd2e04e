"""Reads USGS GNIS Domestic Names files: pipe-delimited UTF-8 text, plain or zipped."""

import csv
import io
import re
import zipfile
import zlib
from collections.abc import Iterable, Iterator
from contextlib import suppress
from pathlib import Path
from typing import IO, NamedTuple

from rich.progress import Progress

from app.data_import import ImportFileError
from app.places.words import build_search_name

COLUMN_NAMES = [
    "feature_id",
    "feature_name",
    "feature_class",
    "county_name",
    "state_name",
    "prim_lat_dec",
    "prim_long_dec",
]
MAX_NAME_LENGTH = 300


class PlaceRow(NamedTuple):
    """The columns of the place table, in order."""

    id: int
    name: str
    search_name: str
    feature_class: str
    county: str | None
    state: str
    lat: float
    lon: float
    population: int


def parse_degrees(text: str, column_name: str, limit: int) -> float:
    with suppress(ValueError):
        if abs(degrees := float(text or 0)) <= limit:
            return degrees
    raise ValueError(f"{column_name} is {text!r}, expected decimal degrees in -{limit}..{limit}")


def parse_row(values: list[str]) -> PlaceRow | None:
    """Return None for a feature that has no name or no coordinates (0.0 or empty)."""
    feature_id, name, feature_class, county, state, lat_text, lon_text = values
    lat = parse_degrees(lat_text, "prim_lat_dec", 90)
    lon = parse_degrees(lon_text, "prim_long_dec", 180)
    if not re.fullmatch("[0-9]{1,18}", feature_id):
        raise ValueError(f"feature_id is {feature_id!r}, expected a positive integer")
    if len(name) > MAX_NAME_LENGTH:
        raise ValueError(f"feature_name is longer than {MAX_NAME_LENGTH} characters")
    if not name or lat == 0 or lon == 0:
        return None
    search_name = build_search_name(name)
    return PlaceRow(
        int(feature_id), name, search_name, feature_class, county or None, state, lat, lon, 0
    )


def parse_lines(lines: Iterable[str], file_name: str) -> Iterator[PlaceRow]:
    reader = csv.reader((line.replace("\0", "") for line in lines), delimiter="|")
    rows = ([" ".join(value.split()) for value in row] for row in reader if "".join(row).strip())
    try:
        header = [name.lower() for name in next(rows, [])]
        if missing_names := [name for name in COLUMN_NAMES if name not in header]:
            raise ValueError(
                f"the header lacks {', '.join(missing_names)}. "
                "Expected the file as USGS publishes it, with columns separated by '|'"
            )
        indexes = [header.index(name) for name in COLUMN_NAMES]
        for row in rows:
            if len(row) < len(header):
                raise ValueError(f"expected {len(header)} columns, found {len(row)}")
            if place := parse_row([row[index] for index in indexes]):
                yield place
    except UnicodeDecodeError as error:
        raise ImportFileError(f"{file_name} is not UTF-8 text: {error.reason}.") from error
    except (ValueError, csv.Error) as error:
        raise ImportFileError(f"{file_name}, line {reader.line_num}: {error}.") from error


def read_text(file: IO[bytes], name: str, size: int, progress: Progress) -> Iterator[PlaceRow]:
    tracked_file = progress.wrap_file(file, size, description=f"Reading {name}")  # type: ignore[arg-type]
    yield from parse_lines(io.TextIOWrapper(tracked_file, "utf-8-sig", newline=""), name)


def read_archive(path: Path, progress: Progress) -> Iterator[PlaceRow]:
    try:
        with zipfile.ZipFile(path) as archive:
            for member in archive.infolist():
                name = Path(member.filename).name
                # macOS adds a "._" companion for each file that it compresses.
                if name.lower().endswith(".txt") and not name.startswith("._"):
                    with archive.open(member) as file:
                        yield from read_text(file, name, member.file_size, progress)
    except (zipfile.BadZipFile, zlib.error, EOFError) as error:
        raise ImportFileError(f"{path.name} is not a complete zip archive: {error}.") from error


def read_gnis(path: Path, progress: Progress) -> Iterator[PlaceRow]:
    if path.suffix.lower() == ".zip":
        yield from read_archive(path, progress)
    else:
        with path.open("rb") as file:
            yield from read_text(file, path.name, path.stat().st_size, progress)
