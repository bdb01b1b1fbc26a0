import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url

from landfall.metadata import metadata

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database on the server of `DATABASE_URL`."""
    name = f"landfall_test_{uuid4().hex[:12]}"
    server = create_engine(
        SERVER_URL.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with server.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name}")
        connection.exec_driver_sql(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        with server.connect() as connection:
            # WITH (FORCE) needs a superuser while an autovacuum worker is connected.
            connection.exec_driver_sql(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                f"WHERE datname = '{name}' AND usename = current_user"
            )
            connection.exec_driver_sql(f"DROP DATABASE {name}")


def create_alembic_config(database_url):
    path = Path(__file__).parents[2] / "alembic.ini"
    return Config(path, attributes={"database_url": database_url})


def execute_without_triggers(engine, *statements):
    """Run `statements` in one transaction, without the triggers that guard orders and credit."""
    table_names = ("orders", "credit_entries")
    statements = [
        *(f"ALTER TABLE {name} DISABLE TRIGGER USER" for name in table_names),
        *statements,
        *(f"ALTER TABLE {name} ENABLE TRIGGER USER" for name in table_names),
    ]
    with engine.begin() as connection:
        connection.exec_driver_sql(";".join(statements))


def delete_all_rows(engine):
    """Empty every table. TRUNCATE is many times slower."""
    execute_without_triggers(
        engine,
        *(f'DELETE FROM "{table.name}"' for table in reversed(metadata.sorted_tables)),
        "SELECT setval(sequencename::regclass, start_value, false) FROM pg_sequences",
    )
