import typer

from quidflip import worker
from quidflip.commands.support import check_database, load_settings
from quidflip.logs import configure_logging
from quidflip.marketplace.feeds.settings import FeedSettings
from quidflip.production import create_production_adapters
from quidflip.refresh.settings import RefreshSettings
from quidflip.settings import Settings

app = typer.Typer()


@app.command()
def run_worker() -> None:
    """Refresh the feeds, value listings, send alerts and prune expired rows."""
    settings = load_settings(Settings)
    # Loaded here so that an invalid value is reported as one line.
    load_settings(FeedSettings)
    load_settings(RefreshSettings)
    check_database()
    configure_logging()
    worker.run_worker(settings, create_production_adapters(settings))
