import pytest

from landfall.admin.agents import password_context
from tests.helpers.admin import AgentBrowser, create_agent


@pytest.fixture(autouse=True)
def reduce_hashing_cost(monkeypatch):
    fast_context = password_context.copy(pbkdf2_sha256__default_rounds=1)
    monkeypatch.setattr("landfall.admin.agents.password_context", fast_context)


@pytest.fixture
def browser(client, context):
    create_agent(context)
    return AgentBrowser(client.app, base_url=context.settings.public_base_url)


@pytest.fixture
def agent(browser):
    browser.sign_in().raise_for_status()
    return browser
