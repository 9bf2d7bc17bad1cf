from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection
from sqlmodel import Session, SQLModel

import quidflip
from quidflip.database import acquire_advisory_lock, create_database_engine
from quidflip.settings import DatabaseSettings

for models_path in Path(quidflip.__file__).parent.glob("*/models.py"):
    import_module(f"quidflip.{models_path.parent.name}.models")


def is_application_object(name: str | None, _object_type: str, _parent_names: object) -> bool:
    """Exclude the job queue's tables, which have no models, from schema comparison."""
    return not (name or "").startswith("procrastinate_")


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection, target_metadata=SQLModel.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        # Several hosts may run the migrations at once during a deployment.
        with Session(connection) as session:
            acquire_advisory_lock(session, "migrations")
        context.run_migrations()


# `quidflip migrate` passes its connection; the alembic command does not.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).connect() as new_connection:
        run_migrations(new_connection)
