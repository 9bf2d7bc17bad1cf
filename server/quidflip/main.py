"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from quidflip.accounts.router import router as accounts_router
from quidflip.adapters import Adapters
from quidflip.alerts.router import router as alerts_router
from quidflip.auth.router import router as auth_router
from quidflip.cache_control import NoStoreMiddleware
from quidflip.checks.router import router as checks_router
from quidflip.database import create_database_engine, set_statement_timeout
from quidflip.deck.router import router as deck_router
from quidflip.entitlements.router import router as entitlements_router
from quidflip.error_handlers import add_error_handlers
from quidflip.flips.router import router as flips_router
from quidflip.health.router import router as health_router
from quidflip.logs import AccessLogMiddleware
from quidflip.profit.router import router as profit_router
from quidflip.rate_limits.middleware import RequestLimitMiddleware
from quidflip.schemas import ErrorResponse
from quidflip.searches.router import router as searches_router
from quidflip.settings import Settings

# The app abandons a request after 8 seconds, so a longer statement only holds a connection.
STATEMENT_TIMEOUT_MS = 10_000

ROUTERS = (
    health_router,
    auth_router,
    accounts_router,
    entitlements_router,
    deck_router,
    flips_router,
    searches_router,
    alerts_router,
    checks_router,
    profit_router,
)


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    set_statement_timeout(engine, STATEMENT_TIMEOUT_MS)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()

    app = FastAPI(
        title="Quidflip",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
    )
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.engine = engine

    add_error_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=settings.max_body_bytes)
    app.add_middleware(RequestLimitMiddleware, settings=settings)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(AccessLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
