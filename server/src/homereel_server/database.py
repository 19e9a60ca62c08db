"""Engine creation and migration for SQLite and PostgreSQL."""

import sqlite3

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Engine, MetaData, create_engine, event, make_url
from sqlalchemy.orm import DeclarativeBase

from homereel_server.settings import Settings

SQLITE_BUSY_TIMEOUT_SEC = 30


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )


def get_database_url(settings: Settings) -> URL:
    if settings.database_url is None:
        return URL.create("sqlite", database=str(settings.data_dir / "homereel.sqlite3"))
    url = make_url(settings.database_url.get_secret_value())
    if url.drivername in ("postgres", "postgresql"):
        return url.set(drivername="postgresql+psycopg")
    return url


def configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute("PRAGMA journal_mode = WAL")
    # FULL makes a commit durable before the response that acknowledges it.
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")


def create_database_engine(settings: Settings) -> Engine:
    url = get_database_url(settings)
    if url.get_backend_name() != "sqlite":
        return create_engine(url, pool_pre_ping=True, hide_parameters=True)
    engine = create_engine(
        url, connect_args={"timeout": SQLITE_BUSY_TIMEOUT_SEC}, hide_parameters=True
    )
    event.listen(engine, "connect", configure_sqlite_connection)
    return engine


def migrate_database(engine: Engine) -> None:
    """Applies all pending migrations in one transaction."""
    config = Config()
    config.set_main_option("script_location", "homereel_server:migrations")
    with engine.begin() as connection:
        if engine.dialect.name == "sqlite":
            # The sqlite3 module opens no transaction for DDL statements.
            connection.exec_driver_sql("BEGIN IMMEDIATE")
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
