"""Migrates the database at `DATABASE_URL`, or at `config.attributes["database_url"]`."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from landfall.metadata import metadata

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("DATABASE_URL is not set.")

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
