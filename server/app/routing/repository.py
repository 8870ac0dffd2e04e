import numpy as np
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from app.geodesy import Bounds
from app.routing.cells import EDGE_DTYPE, VERTEX_DTYPE, Edges, VertexIds
from app.routing.models import CELL_BOX_SQL

OVERLAP_SQL = f"{CELL_BOX_SQL} && box(point(:west, :south), point(:east, :north))"
SELECT_EDGES = text(f"SELECT edges FROM trail_cell WHERE {OVERLAP_SQL}")
SELECT_CELLS = text(f"SELECT edges, vertices FROM trail_cell WHERE {OVERLAP_SQL} ORDER BY id")
SELECT_VERTICES = text("SELECT id, vertices FROM trail_cell WHERE id = ANY(:cell_ids)")


async def fetch_edges(connection: AsyncConnection, bounds: Bounds) -> Edges:
    """Return at least every edge that has a vertex in `bounds`."""
    rows = await connection.scalars(SELECT_EDGES, bounds._asdict())
    return np.frombuffer(b"".join(rows), EDGE_DTYPE)


async def fetch_cells(connection: AsyncConnection, bounds: Bounds) -> list[tuple[Edges, VertexIds]]:
    rows = await connection.execute(SELECT_CELLS, bounds._asdict())
    return [
        (np.frombuffer(edges, EDGE_DTYPE), np.frombuffer(vertices, VERTEX_DTYPE))
        for edges, vertices in rows
    ]


async def fetch_vertices(connection: AsyncConnection, cell_ids: set[int]) -> dict[int, VertexIds]:
    rows = await connection.execute(SELECT_VERTICES, {"cell_ids": list(cell_ids)})
    return {cell_id: np.frombuffer(vertices, VERTEX_DTYPE) for cell_id, vertices in rows}
