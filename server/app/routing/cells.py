"""The binary layout of the trail graph, which is stored in cells of 0.05 degrees."""

from collections.abc import Iterator
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from app.geodesy import FloatArray, compute_segment_lengths_m

UNITS_PER_DEGREE = 10_000_000
CELL_SIZE_UNITS = 500_000
CELL_COLUMN_COUNT = 360 * UNITS_PER_DEGREE // CELL_SIZE_UNITS + 1
ORIGIN = np.array([-90, -180])

# A vertex id is its latitude and longitude in 32 bits each, so separate imports connect
# wherever they share a coordinate.
VERTEX_DTYPE = np.dtype("<i8")
# An edge joins two junctions. Its geometry is vertices[first_index : last_index + 1] of its cell.
EDGE_DTYPE = np.dtype(
    [
        ("start_id", "<i8"),
        ("end_id", "<i8"),
        ("length_m", "<f8"),
        ("cell_id", "<i4"),
        ("first_index", "<i4"),
        ("last_index", "<i4"),
    ]
)

VertexIds = NDArray[np.int64]
Edges = NDArray[np.void]


def encode_vertices(line: FloatArray) -> VertexIds:
    lat_units, lon_units = np.rint((line - ORIGIN) * UNITS_PER_DEGREE).astype(VERTEX_DTYPE).T
    vertex_ids: VertexIds = lat_units << 32 | lon_units
    return vertex_ids


def decode_vertices(vertex_ids: VertexIds) -> FloatArray:
    units = np.column_stack([vertex_ids >> 32, vertex_ids & 0xFFFFFFFF])
    line: FloatArray = (units + ORIGIN * UNITS_PER_DEGREE) / UNITS_PER_DEGREE
    return line


def split_by_cell(line: FloatArray) -> Iterator[tuple[int, VertexIds]]:
    """Yield (cell id, vertices) for each run of `line` in one cell, plus the vertex after it.

    A last run of one vertex is kept: it marks a junction with the other lines of its cell.
    """
    vertex_ids = encode_vertices(line)
    rows, columns = vertex_ids >> 32, vertex_ids & 0xFFFFFFFF
    cell_ids = rows // CELL_SIZE_UNITS * CELL_COLUMN_COUNT + columns // CELL_SIZE_UNITS
    boundaries = np.flatnonzero(cell_ids[1:] != cell_ids[:-1]) + 1
    for start, end in pairwise([0, *boundaries, len(vertex_ids)]):
        yield int(cell_ids[start]), vertex_ids[start : end + 1]


def build_edges(cell_id: int, lines: list[VertexIds]) -> tuple[Edges, VertexIds]:
    """Split `lines` at every shared vertex. Return the edges and the vertices that they index."""
    vertex_ids = np.concatenate(lines)
    is_line_end = np.zeros(len(vertex_ids), dtype=bool)
    is_line_end[np.cumsum([len(line) for line in lines]) - 1] = True
    _, unique_indexes, use_counts = np.unique(vertex_ids, return_inverse=True, return_counts=True)
    is_junction = (use_counts[unique_indexes] > 1) | is_line_end | np.roll(is_line_end, 1)

    junction_indexes = np.flatnonzero(is_junction)
    starts_edge = ~is_line_end[junction_indexes[:-1]]
    first, last = junction_indexes[:-1][starts_edge], junction_indexes[1:][starts_edge]
    along_m = np.append(0, compute_segment_lengths_m(decode_vertices(vertex_ids)).cumsum())

    edges = np.empty(len(first), dtype=EDGE_DTYPE)
    edges["start_id"], edges["end_id"] = vertex_ids[first], vertex_ids[last]
    edges["first_index"], edges["last_index"] = first, last
    edges["length_m"] = along_m[last] - along_m[first]
    edges["cell_id"] = cell_id
    return edges, vertex_ids
