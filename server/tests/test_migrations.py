from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from homereel_server.models import Base


def test_migrations_produce_the_schema_of_the_models(server):
    with server.context.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_database_url_selects_the_database(server, database_url):
    assert server.context.engine.dialect.name == ("postgresql" if database_url else "sqlite")
