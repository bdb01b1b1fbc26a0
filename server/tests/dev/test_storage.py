import socket

import pytest
from redis import Redis

from dev.serving import bind_listener
from dev.storage import check_redis, create_database


@pytest.fixture
def closed_port():
    """A port that this test holds and that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


def test_missing_postgresql_is_explained_in_one_line(closed_port):
    with pytest.raises(SystemExit, match=r"^Start PostgreSQL, or set DATABASE_URL.*$"):
        create_database(f"postgresql://127.0.0.1:{closed_port}/landfall_dev", reset=False)


def test_missing_redis_is_explained_in_one_line(closed_port):
    with pytest.raises(SystemExit, match=r"^Start Redis, or set REDIS_URL.*$"):
        check_redis(Redis.from_url(f"redis://127.0.0.1:{closed_port}"))


def test_existing_database_is_kept(settings):
    assert create_database(settings.database_url, reset=False) is False


def test_port_in_use_names_its_variable():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        with pytest.raises(SystemExit, match="set API_PORT"):
            bind_listener("127.0.0.1", port, "API_PORT")
