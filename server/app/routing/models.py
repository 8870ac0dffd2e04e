from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

CELL_BOX_SQL = "box(point(west, south), point(east, north))"


class TrailImport(SQLModel, table=True):
    __tablename__ = "trail_import"

    id: int | None = Field(default=None, primary_key=True)
    file_name: str
    digest: str = Field(unique=True)


class TrailLine(SQLModel, table=True):
    """The part of an imported line that lies in one cell. Cells are built from these rows."""

    __tablename__ = "trail_line"

    import_id: int = Field(primary_key=True, foreign_key="trail_import.id", ondelete="CASCADE")
    line_index: int = Field(primary_key=True)
    cell_id: int = Field(index=True)
    vertices: bytes


class TrailCell(SQLModel, table=True):
    """The routing graph of one cell, over all imports. `cells.py` defines the binary layout."""

    __tablename__ = "trail_cell"
    __table_args__ = (Index("ix_trail_cell_box", text(CELL_BOX_SQL), postgresql_using="gist"),)

    id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    west: float
    south: float
    east: float
    north: float
    edges: bytes
    vertices: bytes
