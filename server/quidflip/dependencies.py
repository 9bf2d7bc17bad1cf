"""Dependencies shared by the routers. Those that never block are async to avoid a thread switch."""

from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request, params
from sqlmodel import Session

from quidflip.adapters import Adapters
from quidflip.database import POOL_SIZE
from quidflip.settings import Settings

MAX_CONCURRENT_EXTERNAL_CALLS = POOL_SIZE // 3


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_adapters(request: Request) -> Adapters:
    adapters: Adapters = request.app.state.adapters
    return adapters


def open_session(request: Request) -> Iterator[Session]:
    """Yield the request's session and commit it once, unless the endpoint raises."""
    with Session(request.app.state.engine, expire_on_commit=False) as session:
        yield session
        session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
AppAdapters = Annotated[Adapters, Depends(get_adapters)]

# The function scope commits before the response is sent. max_concurrency stops requests that wait
# for a connection from taking every thread away from the requests that hold one.
DatabaseSession = Annotated[
    Session, Depends(open_session, scope="function", max_concurrency=POOL_SIZE)
]


async def hold_concurrency_slot() -> AsyncIterator[None]:
    yield


def create_concurrency_limit() -> params.Depends:
    """Return a route dependency that stops a slow external system from taking every session."""
    return params.Depends(
        hold_concurrency_slot, scope="function", max_concurrency=MAX_CONCURRENT_EXTERNAL_CALLS
    )


MAIL_CONCURRENCY_LIMIT = create_concurrency_limit()
SOLD_FEED_CONCURRENCY_LIMIT = create_concurrency_limit()


async def get_request_time(adapters: AppAdapters) -> datetime:
    return adapters.clock()


RequestTime = Annotated[datetime, Depends(get_request_time)]
