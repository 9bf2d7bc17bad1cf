"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from quidflip.accounts.router import router as accounts_router
from quidflip.adapters import Adapters
from quidflip.alerts.router import router as alerts_router
from quidflip.auth.router import router as auth_router
from quidflip.checks.router import router as checks_router
from quidflip.database import create_database_engine
from quidflip.deck.router import router as deck_router
from quidflip.entitlements.router import router as entitlements_router
from quidflip.errors import QuidflipError
from quidflip.flips.router import router as flips_router
from quidflip.health.router import router as health_router
from quidflip.profit.router import router as profit_router
from quidflip.schemas import ErrorResponse
from quidflip.searches.router import router as searches_router
from quidflip.settings import Settings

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

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()

    app = FastAPI(
        title="Quidflip",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
    )
    app.state.settings = settings
    app.state.adapters = adapters
    app.state.engine = engine

    @app.exception_handler(QuidflipError)
    async def handle_error(_request: Request, error: QuidflipError) -> JSONResponse:
        return JSONResponse({"code": error.code, "detail": str(error)}, error.status_code)

    for router in ROUTERS:
        app.include_router(router)
    return app
