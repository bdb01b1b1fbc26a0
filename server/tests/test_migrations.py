import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from landfall.metadata import metadata
from tests.helpers.database import create_alembic_config, create_temporary_database


@pytest.fixture
def migrated_database_url():
    with create_temporary_database() as database_url:
        command.upgrade(create_alembic_config(database_url), "head")
        yield database_url


def test_migrations_from_empty_match_the_models(migrated_database_url):
    with create_engine(migrated_database_url, poolclass=NullPool).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_downgrade_removes_every_table(migrated_database_url):
    command.downgrade(create_alembic_config(migrated_database_url), "base")

    inspector = inspect(create_engine(migrated_database_url, poolclass=NullPool))
    assert inspector.get_table_names() == ["alembic_version"]
