"""The command that runs the API server."""

from typing import Annotated

import typer
import uvicorn

from quidflip.commands.support import check_database, load_settings
from quidflip.logs import LOG_CONFIG
from quidflip.marketplace.feeds.settings import FeedSettings
from quidflip.settings import Settings

# Longer than a reverse proxy's usual 60 seconds, so that the proxy closes idle connections first.
KEEP_ALIVE_TIMEOUT_SECONDS = 75

app = typer.Typer()


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of server processes.")] = 1,
) -> None:
    """Run the API server."""
    settings = load_settings(Settings)
    load_settings(FeedSettings)
    check_database()
    uvicorn.run(
        "quidflip.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        log_config=LOG_CONFIG,
        # Uvicorn's request and WebSocket logs hold query strings and client addresses.
        access_log=False,
        ws="none",
    )
