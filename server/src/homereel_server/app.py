"""Assembles the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from homereel_server.auth import router as auth
from homereel_server.auth.dependencies import authenticate_device
from homereel_server.backups import router as backups
from homereel_server.body_limit import BodyLimitMiddleware
from homereel_server.context import ServerContext
from homereel_server.devices import router as devices
from homereel_server.errors import ErrorResponse, register_error_handlers
from homereel_server.health import router as health
from homereel_server.jobs.scheduler import schedule_cleanup
from homereel_server.live import router as live
from homereel_server.pairing import router as pairing
from homereel_server.progress import router as progress


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    with schedule_cleanup(app.state.context):
        yield
    app.state.context.engine.dispose()


def create_api() -> FastAPI:
    """Returns the routes without a context, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Homereel server",
        version=version("homereel-server"),
        openapi_url=None,
        lifespan=run_lifespan,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    for router in (health.open_router, pairing.open_router, auth.open_router):
        app.include_router(router)
    for router in (pairing.router, devices.router, progress.router, backups.router):
        app.include_router(router, dependencies=[Depends(authenticate_device)])
    app.include_router(live.router)
    return app


def create_app(context: ServerContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.add_middleware(BodyLimitMiddleware)
    if context.settings.cors_origin_regex is not None:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=context.settings.cors_origin_regex,
            allow_methods=["*"],
            allow_headers=["Authorization"],
        )
    return app
