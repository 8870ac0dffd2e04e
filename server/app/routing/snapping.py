from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property

import numpy as np

from app.geodesy import (
    METERS_PER_DEGREE,
    FloatArray,
    Position,
    compute_meters_per_longitude_degree,
    compute_segment_lengths_m,
)
from app.routing.cells import Edges, VertexIds, decode_vertices

SNAP_RADIUS_M = 300
# Extracts have disconnected fragments. A trail this much farther than the nearest may stand in.
ALTERNATIVE_MARGIN_M = 100


@dataclass(frozen=True)
class Exit:
    """The part of an edge from a snapped position to the junction `vertex_id`."""

    vertex_id: int
    length_m: float
    line: FloatArray


@dataclass(frozen=True)
class Snap:
    """The position on one edge that is nearest to a waypoint."""

    edge: np.void
    edge_line: FloatArray
    segment_index: int
    position: FloatArray
    offset_m: float

    @cached_property
    def along_m(self) -> float:
        line = np.vstack([self.edge_line[: self.segment_index + 1], self.position])
        return float(compute_segment_lengths_m(line).sum())

    def list_exits(self) -> list[Exit]:
        before = self.edge_line[self.segment_index :: -1]
        after = self.edge_line[self.segment_index + 1 :]
        return [
            Exit(self.edge["start_id"], self.along_m, before),
            Exit(self.edge["end_id"], self.edge["length_m"] - self.along_m, after),
        ]


def find_cell_snaps(waypoint: Position, edges: Edges, vertex_ids: VertexIds) -> Iterator[Snap]:
    vertices = decode_vertices(vertex_ids)
    scale = (METERS_PER_DEGREE, compute_meters_per_longitude_degree(waypoint.lat))
    local_m = (vertices - waypoint) * scale
    starts, directions = local_m[:-1], np.diff(local_m, axis=0)
    squared_lengths = np.maximum(np.vecdot(directions, directions), 1e-12)
    fractions = np.clip(-np.vecdot(starts, directions) / squared_lengths, 0, 1)
    offsets_m = np.hypot(*(starts + directions * fractions[:, None]).T)

    nearby = np.flatnonzero(offsets_m <= SNAP_RADIUS_M)
    edge_indexes = np.searchsorted(edges["last_index"], nearby, side="right")
    for edge in edges[np.unique(edge_indexes[edge_indexes < len(edges)])]:
        first, last = edge["first_index"], edge["last_index"]
        index = first + int(np.argmin(offsets_m[first:last]))
        position = vertices[index] + (vertices[index + 1] - vertices[index]) * fractions[index]
        yield Snap(edge, vertices[first : last + 1], index - first, position, offsets_m[index])


def find_snaps(waypoint: Position, cells: list[tuple[Edges, VertexIds]]) -> list[Snap]:
    """Return the candidate positions for `waypoint`, nearest first."""
    snaps = [snap for cell in cells for snap in find_cell_snaps(waypoint, *cell)]
    snaps.sort(key=lambda snap: snap.offset_m)
    return [
        snap
        for snap in snaps
        if snap.offset_m <= min(snaps[0].offset_m + ALTERNATIVE_MARGIN_M, SNAP_RADIUS_M)
    ]
