import math
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

EARTH_RADIUS_M = 6_371_008.8
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)

FloatArray = NDArray[np.float64]


class Position(NamedTuple):
    lat: float
    lon: float


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float


def compute_segment_lengths_m(line: FloatArray) -> FloatArray:
    """Return the haversine distance between consecutive [lat, lon] rows of `line`."""
    lat, lon = np.radians(line).T
    haversine = (
        np.sin(np.diff(lat) / 2) ** 2
        + np.cos(lat[:-1]) * np.cos(lat[1:]) * np.sin(np.diff(lon) / 2) ** 2
    )
    lengths_m: FloatArray = 2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(np.minimum(haversine, 1)))
    return lengths_m


def compute_distance_m(start: Position, end: Position) -> float:
    return float(compute_segment_lengths_m(np.array([start, end]))[0])


def compute_meters_per_longitude_degree(lat: float) -> float:
    return METERS_PER_DEGREE * math.cos(math.radians(min(abs(lat), 89.9)))
