from importlib import import_module
from pathlib import Path

from alembic import context
from sqlmodel import SQLModel

import app
from app.config import DatabaseSettings
from app.database import build_sync_engine

# Importing a package's models registers its tables in SQLModel.metadata.
for models_path in sorted(Path(app.__file__).parent.glob("*/models.py")):
    import_module(f"app.{models_path.parent.name}.models")

settings = context.config.attributes.get("settings") or DatabaseSettings()
engine = build_sync_engine(settings)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
