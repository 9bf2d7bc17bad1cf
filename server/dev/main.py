"""The development entry: the production server and worker with stand-ins passed in."""

from urllib.parse import urlsplit

import psycopg
import typer
import uvicorn
from pydantic import SecretStr
from sqlalchemy import make_url
from sqlmodel import Session

from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.log_mailer import LogMailer
from dev.logins import create_test_logins
from dev.samples.listing_source import SampleListingSource
from dev.samples.site import create_sample_site
from dev.samples.sold_source import SampleSoldSource
from quidflip.adapters import Adapters
from quidflip.clock import get_current_time
from quidflip.database import create_database_engine, migrate_database
from quidflip.logs import LOG_CONFIG
from quidflip.main import create_app
from quidflip.settings import Settings
from quidflip.worker import run_worker
from scripts.databases import create_database, get_dev_database_url

API_PORT = 8000

app = typer.Typer()


def create_dev_settings() -> Settings:
    return Settings(
        database_url=get_dev_database_url(),
        secret_key=SecretStr("development-secret-key"),
        # Required by Settings. LogMailer opens no connection.
        smtp_host="localhost",
        smtp_port=25,
        smtp_sender="quidflip@example.com",
    )


def create_dev_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mailer=LogMailer(),
        receipt_verifier=FakeReceiptVerifier(),
        listing_source=SampleListingSource(settings.public_url, get_current_time),
        sold_source=SampleSoldSource(get_current_time),
    )


@app.command()
def prepare_database() -> None:
    """Create and migrate the development database, and add the test logins."""
    url = make_url(get_dev_database_url())
    if not url.database:
        raise SystemExit(f"DATABASE_URL must name a database, got {url}")
    try:
        engine = create_database_engine(create_database(url.database))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            "Start PostgreSQL, or set DATABASE_URL to a server where you may create databases: "
            f"cannot use {url} ({reason})"
        ) from error
    migrate_database(engine)
    with Session(engine) as session:
        create_test_logins(session, get_current_time())
        session.commit()


@app.command()
def start_api() -> None:
    settings = create_dev_settings()
    api = create_app(settings, create_dev_adapters(settings))
    api.mount("/samples", create_sample_site())
    host = urlsplit(settings.public_url).hostname or "localhost"
    uvicorn.run(api, host=host, port=API_PORT, log_config=LOG_CONFIG, access_log=False)


@app.command()
def start_worker() -> None:
    settings = create_dev_settings()
    run_worker(settings, create_dev_adapters(settings))


if __name__ == "__main__":
    app()
