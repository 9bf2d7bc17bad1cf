"""The server behind the Playwright tests: the production app and worker on a temporary database."""

import asyncio
import sys
from contextlib import suppress

import uvicorn

from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.main import create_dev_settings
from dev.samples.site import create_sample_site
from quidflip.adapters import Adapters
from quidflip.database import migrate_database
from quidflip.main import create_app
from quidflip.worker import run_worker_async
from scripts.databases import create_database, drop_database
from tests.browser_server.router import router
from tests.browser_server.stand_ins import DaytimeClock, SwitchableSampleSources
from tests.fakes.mailer import FakeMailer


async def run_server(database_url, port):
    settings = create_dev_settings().model_copy(
        update={"database_url": database_url, "public_url": f"http://127.0.0.1:{port}"}
    )
    clock = DaytimeClock()
    sources = SwitchableSampleSources(settings.public_url, clock)
    adapters = Adapters(
        mailer=FakeMailer(),
        receipt_verifier=FakeReceiptVerifier(),
        listing_source=sources,
        sold_source=sources,
        clock=clock,
    )
    app = create_app(settings, adapters)
    app.include_router(router)
    app.mount("/samples", create_sample_site())
    migrate_database(app.state.engine)

    async with asyncio.TaskGroup() as task_group:
        worker_task = task_group.create_task(run_worker_async(settings, adapters))
        await uvicorn.Server(uvicorn.Config(app, port=port, log_level="warning")).serve()
        worker_task.cancel()


def main():
    port = int(sys.argv[1])
    database_name = f"quidflip_e2e_{port}"
    drop_database(database_name)
    with suppress(KeyboardInterrupt):
        asyncio.run(run_server(create_database(database_name), port))
    drop_database(database_name)


if __name__ == "__main__":
    main()
