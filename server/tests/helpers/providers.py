import pytest

from landfall.providers import create_providers


@pytest.fixture
def providers(settings):
    return create_providers(settings)
