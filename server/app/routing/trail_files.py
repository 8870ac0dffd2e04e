"""Reads the walkable lines of an OpenStreetMap PBF or a GeoJSON file."""

import logging
import re
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError

from app.data_import import ImportFileError
from app.geodesy import FloatArray

logger = logging.getLogger(__name__)

EXCLUDED_HIGHWAYS = {
    "abandoned",
    "bus_guideway",
    "busway",
    "construction",
    "motorway",
    "motorway_link",
    "no",
    "planned",
    "proposed",
    "raceway",
    "razed",
}
FOOT_ALLOWED_VALUES = {"yes", "designated", "permissive"}
TAG_NAMES = ["highway", "access", "foot", "motorroad"]
# GDAL puts the OSM tags that have no column of their own into `other_tags`, as hstore text.
OTHER_TAG_PATTERN = re.compile(rf'"({"|".join(TAG_NAMES)})"=>"([^"]*)"')
LINE_TYPES = [shapely.GeometryType.LINESTRING, shapely.GeometryType.MULTILINESTRING]


def is_walkable(tags: dict[str, str]) -> bool:
    if tags.get("highway") in EXCLUDED_HIGHWAYS or tags.get("motorroad") == "yes":
        return False
    if tags.get("access") == "private" or tags.get("foot") in {"no", "private"}:
        return False
    return tags.get("access") != "no" or tags.get("foot") in FOOT_ALLOWED_VALUES


def parse_tags(properties: dict[str, object]) -> dict[str, str]:
    tags = {name.lower(): str(value).strip().lower() for name, value in properties.items()}
    return tags | dict(OTHER_TAG_PATTERN.findall(tags.get("other_tags", "")))


def read_features(path: Path) -> Iterator[tuple[bytes | None, dict[str, str]]]:
    """Yield the WKB geometry and the tags of each feature."""
    is_osm = path.suffix.lower() in {".pbf", ".osm"}
    options = {"layer": "lines", "where": "highway IS NOT NULL"} if is_osm else {}
    source = path if is_osm else f"GeoJSON:{path}"
    try:
        metadata, _, geometries, columns = pyogrio.raw.read(source, force_2d=True, **options)
    except (DataSourceError, DataLayerError, UnicodeDecodeError) as error:
        raise ImportFileError(
            f"{path.name} is not a complete OpenStreetMap PBF or UTF-8 GeoJSON file: {error}"
        ) from error
    for geometry, *values in zip(geometries, *columns, strict=True):
        yield geometry, parse_tags(dict(zip(metadata["fields"], values, strict=True)))


def read_walkable_lines(path: Path) -> list[FloatArray]:
    """Return each line as rows of [lat, lon]."""
    wkb = [geometry for geometry, tags in read_features(path) if is_walkable(tags)]
    features = shapely.from_wkb(np.array(wkb, object), on_invalid="ignore")
    is_line = np.isin(shapely.get_type_id(features), LINE_TYPES) & ~shapely.is_empty(features)
    if skipped_count := np.count_nonzero(~is_line):
        logger.warning("Skipped %d features that have no valid line geometry.", skipped_count)
    lines = [line for line in shapely.get_parts(features[is_line]) if not line.is_empty]
    if len(lines) == 0:
        raise ImportFileError(f"{path.name} has no LineString of a walkable trail or road.")
    coordinates = shapely.get_coordinates(lines)
    (west, south), (east, north) = coordinates.min(axis=0), coordinates.max(axis=0)
    if not (-180 <= west <= east <= 180 and -90 <= south <= north <= 90):
        raise ImportFileError(
            f"{path.name} has coordinates from ({west}, {south}) to ({east}, {north}). "
            "Expected WGS 84 degrees in the order longitude, latitude."
        )
    return [shapely.get_coordinates(line)[:, ::-1] for line in lines]
