import pytest
import structlog
from alembic import command
from fastapi.testclient import TestClient
from sqlalchemy import create_engine

import landfall.worker  # noqa: F401 (registers the job handlers)
from landfall.application import create_app
from landfall.broker import get_redis_prefix
from landfall.context import create_context
from landfall.jobs.errors import JobNeedsAgentError, JobPendingError
from landfall.jobs.runner import claim_due_job, run_job
from landfall.models import now_utc
from landfall.providers.errors import ProviderError
from tests.helpers.database import create_alembic_config, create_temporary_database, delete_all_rows
from tests.helpers.settings import create_settings
from tests.helpers.users import create_signed_in_user

pytest_plugins = ["tests.helpers.providers", "tests.helpers.esims"]

# The default renderer prints every frame's locals, which takes seconds for each failed job.
structlog.configure([structlog.processors.format_exc_info, structlog.processors.KeyValueRenderer()])


@pytest.fixture(scope="session")
def test_engine():
    with create_temporary_database() as database_url:
        command.upgrade(create_alembic_config(database_url), "head")
        engine = create_engine(database_url)
        yield engine
        engine.dispose()


@pytest.fixture
def settings(request, test_engine, tmp_path):
    marker = request.node.get_closest_marker("settings")
    return create_settings(
        database_url=test_engine.url.render_as_string(hide_password=False),
        upload_directory=tmp_path / "uploads",
        **(marker.kwargs if marker else {}),
    )


@pytest.fixture
def context(settings, providers, test_engine):
    delete_all_rows(test_engine)
    context = create_context(settings, providers)
    yield context
    context.publisher.close()
    for key in context.redis.scan_iter(f"{get_redis_prefix(settings)}*", count=1000):
        context.redis.delete(key)
    context.close()


@pytest.fixture
def client(context):
    with TestClient(create_app(context), base_url=context.settings.public_base_url) as client:
        yield client


@pytest.fixture
def user(context):
    return create_signed_in_user(context)


@pytest.fixture
def run_jobs(context):
    """Return a function that runs the due jobs and raises if a handler has a bug."""

    def run_due_jobs():
        while job := claim_due_job(context):
            error = run_job(context, job)
            if error and not isinstance(
                error, ProviderError | JobPendingError | JobNeedsAgentError
            ):
                raise error

    return run_due_jobs


@pytest.fixture
def clock(time_machine):
    """Stop the clock. `clock.shift(timedelta)` moves it."""
    time_machine.move_to(now_utc(), tick=False)
    return time_machine
