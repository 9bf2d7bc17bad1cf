"""Engine creation and migrations."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, event, make_url
from sqlmodel import Session, create_engine, func, select

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 5
# libpq's defaults wait two hours before they notice that the server has vanished.
CONNECTION_PARAMETERS = {
    "connect_timeout": 5,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def create_database_engine(database_url: str) -> Engine:
    """Create a psycopg engine from a database_url in the plain postgresql:// form."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Parameters hold emails and coordinates, which must stay out of logged errors.
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
    )


def set_statement_timeout(engine: Engine, timeout_ms: int) -> None:
    """Cancel any statement, including one that waits for a lock, after timeout_ms."""

    @event.listens_for(engine, "connect")
    def configure_connection(connection: psycopg.Connection, _pool_entry: object) -> None:
        connection.execute("SELECT set_config('statement_timeout', %s, false)", [str(timeout_ms)])
        connection.commit()


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Wait for the lock named key and hold it until the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def migrate_database(engine: Engine) -> None:
    with engine.begin() as connection:
        command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection}), "head")
