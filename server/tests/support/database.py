import os
import uuid
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text

from app.config import DatabaseSettings
from app.database import build_database_url

SERVER_DIRECTORY = Path(__file__).parents[2]
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


def build_alembic_config(database_url):
    settings = DatabaseSettings(database_url=database_url)
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    name = f"ridgetine_test_{uuid.uuid4().hex[:12]}"
    database_url = make_url(DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    maintenance_url = build_database_url(DATABASE_URL).set(database="postgres")
    engine = create_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
    try:
        command.upgrade(build_alembic_config(database_url), "head")
        yield database_url
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def execute_sql(engine, statement):
    """Run and commit `statement`, and return its rows if it has any."""
    with engine.begin() as connection:
        result = connection.execute(text(statement))
        return result.all() if result.returns_rows else None
