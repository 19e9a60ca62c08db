"""The long-lived objects of one server process, and their FastAPI dependencies."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from homereel_server.auth.signing_key import load_signing_key
from homereel_server.clock import HOUR_MS, MINUTE_MS, Clock, get_system_time_ms
from homereel_server.database import create_database_engine, migrate_database
from homereel_server.live.hub import LiveHub
from homereel_server.rate_limit import RateLimiter
from homereel_server.settings import Settings


@dataclass(frozen=True)
class ServerContext:
    settings: Settings
    clock: Clock
    engine: Engine
    signing_key: bytes = field(repr=False)
    backup_directory: Path
    hub: LiveHub
    pairing_limiter: RateLimiter
    token_limiter: RateLimiter
    mail_limiter: RateLimiter

    def open_session(self) -> Session:
        return Session(self.engine, expire_on_commit=False)


def create_context(settings: Settings, clock: Clock = get_system_time_ms) -> ServerContext:
    """Creates the data directory and the signing key if absent, and migrates the database."""
    settings.data_dir.mkdir(mode=0o700, parents=True, exist_ok=True)
    backup_directory = settings.data_dir / "backups"
    backup_directory.mkdir(mode=0o700, exist_ok=True)
    engine = create_database_engine(settings)
    migrate_database(engine)
    window_ms = 10 * MINUTE_MS
    return ServerContext(
        settings=settings,
        clock=clock,
        engine=engine,
        signing_key=load_signing_key(settings.data_dir),
        backup_directory=backup_directory,
        hub=LiveHub(),
        pairing_limiter=RateLimiter(clock, window_ms=window_ms, per_key_limit=5, total_limit=50),
        token_limiter=RateLimiter(clock, window_ms=window_ms, per_key_limit=10, total_limit=500),
        mail_limiter=RateLimiter(clock, window_ms=HOUR_MS, per_key_limit=3, total_limit=6),
    )


async def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


ContextDep = Annotated[ServerContext, Depends(get_context)]


def get_session(context: ContextDep) -> Iterator[Session]:
    with context.open_session() as session:
        yield session


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


# Function scope releases the connection before a download or a background task starts.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
