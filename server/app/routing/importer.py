from collections.abc import Iterable
from pathlib import Path

import numpy as np
from rich.progress import Progress
from sqlalchemy import Connection, Engine, text
from sqlmodel import col, delete, insert, select

from app.data_import import compute_file_digest, copy_rows, lock_imports
from app.geodesy import FloatArray
from app.routing.cells import VERTEX_DTYPE, build_edges, decode_vertices, split_by_cell
from app.routing.models import TrailCell, TrailImport, TrailLine
from app.routing.trail_files import read_walkable_lines

# Two states' files may both be called export.geojson, so the area must match as well as the name.
SELECT_SUPERSEDED_IMPORTS = text("""
    SELECT import_id
    FROM trail_line JOIN trail_import ON trail_import.id = import_id
    WHERE file_name = :file_name AND import_id <> :import_id
    GROUP BY import_id
    HAVING count(DISTINCT cell_id) < 2 * count(DISTINCT cell_id) FILTER (
        WHERE cell_id IN (SELECT cell_id FROM trail_line WHERE import_id = :import_id)
    )
""")


def store_lines(connection: Connection, import_id: int, lines: Iterable[FloatArray]) -> None:
    parts = (part for line in lines for part in split_by_cell(line))
    rows = (
        (import_id, line_index, cell_id, vertex_ids.tobytes())
        for line_index, (cell_id, vertex_ids) in enumerate(parts)
    )
    copy_rows(connection, "trail_line", rows)
    connection.execute(text("ANALYZE trail_line"))


def rebuild_cell(connection: Connection, cell_id: int) -> None:
    connection.execute(delete(TrailCell).where(col(TrailCell.id) == cell_id))
    # Neighboring extracts repeat the ways that cross their border.
    rows = connection.scalars(
        select(TrailLine.vertices).where(TrailLine.cell_id == cell_id).distinct()
    )
    lines = [np.frombuffer(vertices, VERTEX_DTYPE) for vertices in rows]
    if not any(len(line) > 1 for line in lines):
        return
    edges, vertex_ids = build_edges(cell_id, lines)
    positions = decode_vertices(vertex_ids)
    (south, west), (north, east) = positions.min(axis=0), positions.max(axis=0)
    connection.execute(
        insert(TrailCell),
        {"id": cell_id, "edges": edges.tobytes(), "vertices": vertex_ids.tobytes()}
        | {"west": west, "south": south, "east": east, "north": north},
    )


def import_trails(engine: Engine, path: Path, progress: Progress) -> int | None:
    """Import `path` in one transaction. Return the line count, or None if already imported."""
    digest = compute_file_digest(path)
    with engine.begin() as connection:
        lock_imports(connection, "trail_import")
        if connection.scalar(select(TrailImport.id).where(TrailImport.digest == digest)):
            return None
        read_task = progress.add_task(f"Reading {path.name}", total=None)
        lines = read_walkable_lines(path)
        progress.update(read_task, total=1, completed=1)

        statement = insert(TrailImport).values(file_name=path.name, digest=digest)
        import_id: int = connection.scalar(statement.returning(text("id")))
        store_lines(connection, import_id, progress.track(lines, description="Storing lines"))

        superseded_ids = connection.scalars(
            SELECT_SUPERSEDED_IMPORTS, {"file_name": path.name, "import_id": import_id}
        ).all()
        cell_ids = connection.scalars(
            select(TrailLine.cell_id)
            .where(col(TrailLine.import_id).in_([import_id, *superseded_ids]))
            .distinct()
        ).all()
        connection.execute(delete(TrailImport).where(col(TrailImport.id).in_(superseded_ids)))
        for cell_id in progress.track(cell_ids, description="Building the graph"):
            rebuild_cell(connection, cell_id)
    return len(lines)
