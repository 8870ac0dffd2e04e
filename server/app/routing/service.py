import asyncio
from itertools import pairwise

import numpy as np
from sqlalchemy.ext.asyncio import AsyncConnection

from app.geodesy import FloatArray, Position, compute_distance_m, compute_segment_lengths_m
from app.routing.cells import decode_vertices
from app.routing.corridor import TrailPath, compute_snap_bounds, find_trail_path
from app.routing.repository import fetch_cells, fetch_vertices
from app.routing.schemas import RouteLeg, RouteResponse, UnsnappedReason
from app.routing.snapping import Snap, find_snaps

ATTRIBUTION = "© OpenStreetMap contributors"
MIN_SEGMENT_M = 0.05


def build_leg(line: FloatArray, unsnapped_reason: UnsnappedReason | None = None) -> RouteLeg:
    """Build a leg from `line`, whose first and last rows are the waypoints."""
    lengths_m = compute_segment_lengths_m(line)
    remaining_m = np.cumsum(lengths_m[::-1])[::-1]
    is_distinct = (lengths_m[:-1] > MIN_SEGMENT_M) & (remaining_m[1:] > MIN_SEGMENT_M)
    return RouteLeg(
        snapped=unsnapped_reason is None,
        unsnapped_reason=unsnapped_reason,
        distance_m=lengths_m.sum(),
        geometry=np.vstack([line[0], line[1:-1][is_distinct].round(7), line[-1]]).tolist(),
    )


def get_line_within_edge(start: Snap, end: Snap) -> FloatArray:
    if start.along_m > end.along_m:
        return get_line_within_edge(end, start)[::-1]
    return start.edge_line[start.segment_index + 1 : end.segment_index + 1]


async def fetch_line_between_snaps(connection: AsyncConnection, path: TrailPath) -> FloatArray:
    start, junction_path, end = path.start, path.junction_path, path.end
    if start.edge == end.edge and abs(start.along_m - end.along_m) <= junction_path.length_m:
        return get_line_within_edge(start, end)
    vertices = await fetch_vertices(connection, set(junction_path.edges["cell_id"].tolist()))
    parts = [junction_path.vertex_ids[:1]]
    for cell_id, first, last in junction_path.edges[
        ["cell_id", "first_index", "last_index"]
    ].tolist():
        part = vertices[cell_id][first : last + 1]
        parts.append(part[1:] if part[0] == parts[-1][-1] else part[-2::-1])
    middle = decode_vertices(np.concatenate(parts))
    return np.vstack([junction_path.start_exit.line, middle, junction_path.end_exit.line[::-1]])


async def find_leg(
    connection: AsyncConnection,
    start: Position,
    end: Position,
    starts: list[Snap],
    ends: list[Snap],
) -> RouteLeg:
    straight_line = np.array([start, end])
    # A trail is of no use where the walk to it and back is longer than the leg itself.
    if not (starts and ends) or starts[0].offset_m + ends[0].offset_m > max(
        compute_distance_m(start, end), MIN_SEGMENT_M
    ):
        return build_leg(straight_line, "no_trail_nearby")
    path = await find_trail_path(connection, start, end, starts, ends)
    if path is None:
        return build_leg(straight_line, "not_connected")
    line = await fetch_line_between_snaps(connection, path)
    return build_leg(np.vstack([start, path.start.position, line, path.end.position, end]))


async def fetch_snaps(connection: AsyncConnection, waypoint: Position) -> list[Snap]:
    cells = await fetch_cells(connection, compute_snap_bounds(waypoint))
    return await asyncio.to_thread(find_snaps, waypoint, cells)


async def find_route(connection: AsyncConnection, waypoints: list[Position]) -> RouteResponse:
    """`connection` must read one snapshot: an import may replace cells between two queries."""
    snaps = {waypoint: await fetch_snaps(connection, waypoint) for waypoint in waypoints}
    legs = [
        await find_leg(connection, start, end, snaps[start], snaps[end])
        for start, end in pairwise(waypoints)
    ]
    distance_m = sum(leg.distance_m for leg in legs)
    return RouteResponse(distance_m=distance_m, legs=legs, attribution=ATTRIBUTION)
