"""Engine creation and migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, make_url
from sqlmodel import Session, create_engine, func, select

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def create_database_engine(database_url: str) -> Engine:
    """Create a psycopg engine from a database_url in the plain postgresql:// form."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        # Parameters hold emails and coordinates, which must stay out of logged errors.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Wait for the lock named key and hold it until the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def migrate_database(engine: Engine) -> None:
    with engine.begin() as connection:
        command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection}), "head")
