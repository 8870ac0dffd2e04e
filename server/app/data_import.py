"""What the place and trail importers share."""

import hashlib
from collections.abc import Iterable
from pathlib import Path
from typing import Any

from sqlalchemy import Connection, text


class ImportFileError(Exception):
    """The file cannot be imported. The message names the cause."""


def compute_file_digest(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def lock_imports(connection: Connection, table_name: str) -> None:
    """Wait for other imports into `table_name`. Readers are not blocked."""
    connection.execute(text(f"LOCK TABLE {table_name} IN EXCLUSIVE MODE"))


def copy_rows(connection: Connection, table_name: str, rows: Iterable[tuple[Any, ...]]) -> int:
    """Stream `rows`, in the column order of `table_name`, with COPY. Return the row count."""
    cursor = connection.connection.cursor()
    with cursor.copy(f"COPY {table_name} FROM STDIN") as copy:
        for row in rows:
            copy.write_row(row)
    return cursor.rowcount
