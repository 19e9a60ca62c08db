"""Alembic environment. `migrate_database` passes a connection; the `alembic` command does not."""

from alembic import context
from sqlalchemy import Connection

from homereel_server.database import create_database_engine
from homereel_server.models import Base
from homereel_server.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_as_batch=True)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(Settings()).begin() as new_connection:
        run_migrations(new_connection)
