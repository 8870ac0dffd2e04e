"""The server's command line: `python -m app.cli --help`."""

from collections.abc import Callable
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from pydantic import ValidationError
from rich.console import Console
from rich.progress import Progress
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError

from app.config import DatabaseSettings
from app.data_import import ImportFileError
from app.database import build_sync_engine
from app.places import importer as places
from app.routing import importer as trails

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Nothing was imported. {message}", err=True)
    raise typer.Exit(1)


def run_import(importer: Callable[[Engine, Progress], int | None], item_name: str) -> None:
    try:
        engine = build_sync_engine(DatabaseSettings())
    except ValidationError:
        exit_with_error("Set DATABASE_URL to the server's PostgreSQL database.")
    try:
        with Progress(console=Console(stderr=True)) as progress:
            item_count = importer(engine, progress)
    except ImportFileError as error:
        exit_with_error(str(error))
    except DBAPIError as error:
        exit_with_error(f"Check DATABASE_URL and run the migrations. PostgreSQL: {error.orig}")
    finally:
        engine.dispose()
    if item_count is None:
        typer.echo(f"These {item_name} are already imported.")
    else:
        typer.echo(f"Imported {item_count:,} {item_name}.")


@cli.command()
def import_towns() -> None:
    """Load the bundled gazetteer of US towns. Run it at set-up, after the migrations."""
    run_import(places.import_towns, "towns")


@cli.command()
def import_places(file: FileArgument) -> None:
    """Add or update place names from a USGS GNIS Domestic Names file (.zip or .txt)."""
    run_import(lambda engine, progress: places.import_gnis(engine, file, progress), "place names")


@cli.command()
def import_trails(file: FileArgument) -> None:
    """Add trails and roads from an OpenStreetMap PBF or a GeoJSON file.

    The import replaces an earlier one of the same file name and area, and keeps all others.
    """
    run_import(
        lambda engine, progress: trails.import_trails(engine, file, progress), "trails and roads"
    )


if __name__ == "__main__":
    cli()
