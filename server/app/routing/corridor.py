"""Shortest-path search that loads only the cells which can hold the path."""

import asyncio
import math
from dataclasses import dataclass
from itertools import product

from sqlalchemy.ext.asyncio import AsyncConnection

from app.geodesy import (
    METERS_PER_DEGREE,
    Bounds,
    Position,
    compute_distance_m,
    compute_meters_per_longitude_degree,
)
from app.routing.graph import CorridorGraph, JunctionPath
from app.routing.repository import fetch_edges
from app.routing.snapping import SNAP_RADIUS_M, Snap

INITIAL_DETOUR_RATIO = 1.5
INITIAL_DETOUR_M = 2_000
WIDENING_RATIO = 3
MAX_PATH_M = 150_000


@dataclass(frozen=True)
class TrailPath:
    start: Snap
    junction_path: JunctionPath
    end: Snap


def compute_corridor(start: Position, end: Position, max_length_m: float) -> Bounds:
    """Bound the ellipse that holds every path of up to `max_length_m` from `start` to `end`."""
    lat, lon = (start.lat + end.lat) / 2, (start.lon + end.lon) / 2
    # The scale at the poleward limit never overstates an east-west distance.
    lon_scale = compute_meters_per_longitude_degree(abs(lat) + max_length_m / 2 / METERS_PER_DEGREE)
    north_m, east_m = (end.lat - start.lat) * METERS_PER_DEGREE, (end.lon - start.lon) * lon_scale
    half_height = math.sqrt(max(max_length_m**2 - east_m**2, 0)) / 2 / METERS_PER_DEGREE
    half_width = math.sqrt(max(max_length_m**2 - north_m**2, 0)) / 2 / lon_scale
    return Bounds(lon - half_width, lat - half_height, lon + half_width, lat + half_height)


def compute_snap_bounds(waypoint: Position) -> Bounds:
    return compute_corridor(waypoint, waypoint, 2 * SNAP_RADIUS_M)


def choose_snaps(
    graph: CorridorGraph, starts: list[Snap], ends: list[Snap], can_widen: bool
) -> tuple[Snap, Snap] | None:
    """Return the nearest pair that is connected, or that a wider corridor may connect."""
    pairs = sorted(product(starts, ends), key=lambda pair: pair[0].offset_m + pair[1].offset_m)
    for pair in pairs:
        if graph.is_connected(*pair) or (can_widen and graph.may_connect_outside(*pair)):
            return pair
    return None


async def find_trail_path(
    connection: AsyncConnection,
    start: Position,
    end: Position,
    starts: list[Snap],
    ends: list[Snap],
) -> TrailPath | None:
    """Widen the corridor until no path outside it can be shorter than the best one inside."""
    # A corridor is one bounding box, which cannot span the antimeridian.
    if abs(end.lon - start.lon) > 180:
        return None
    limit_m = compute_distance_m(start, end) * INITIAL_DETOUR_RATIO + INITIAL_DETOUR_M
    while True:
        can_widen = limit_m < MAX_PATH_M
        bounds = compute_corridor(start, end, min(limit_m, MAX_PATH_M))
        edges = await fetch_edges(connection, bounds)
        graph = await asyncio.to_thread(CorridorGraph, edges, bounds)
        pair = await asyncio.to_thread(choose_snaps, graph, starts, ends, can_widen)
        if pair is None:
            return None
        if not graph.is_connected(*pair):
            limit_m *= WIDENING_RATIO
            continue
        path = await asyncio.to_thread(graph.find_shortest_path, *pair)
        length_m = pair[0].offset_m + path.length_m + pair[1].offset_m
        if length_m <= limit_m or not can_widen:
            return TrailPath(pair[0], path, pair[1])
        limit_m = length_m
