import re
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts
from typer.testing import CliRunner

from landfall.admin.router import router
from landfall.cli import cli
from tests.helpers.admin import AGENT_EMAIL, create_agent, read_page_text

ROUTES = [
    (method, re.sub(r"{\w+}", str(uuid4()), route.path))
    for route in iter_route_contexts(router.routes)
    for method in route.methods
]


def is_signed_in(browser):
    return browser.get("/admin").url.path == "/admin"


@pytest.fixture
def run_command(context, monkeypatch):
    monkeypatch.setattr("landfall.admin.commands.load_context", lambda: context)
    monkeypatch.setattr(context.publisher, "close", lambda: None)
    return lambda *arguments, **options: CliRunner().invoke(cli, arguments, **options)


def test_sign_in_opens_the_refund_queue(browser):
    response = browser.sign_in(email=" Agent@Landfall.example ")

    assert "No refunds are waiting" in read_page_text(response)


def test_pasted_address_signs_in(browser):
    browser.sign_in(email=f"\u202a{AGENT_EMAIL}\u202c")

    assert is_signed_in(browser)


def test_session_cookie_is_protected(browser):
    cookie = browser.sign_in().history[0].headers["set-cookie"]

    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/admin"} <= set(cookie.split("; "))


def test_sign_in_replaces_the_cookie(browser):
    browser.get("/admin")
    anonymous_token = browser.cookies["landfall_agent"]

    browser.sign_in()

    assert browser.cookies["landfall_agent"] != anonymous_token


@pytest.mark.parametrize("fields", [{"password": "wrong"}, {"email": "nobody@landfall.example"}])
def test_wrong_credentials_get_one_message(browser, fields):
    response = browser.sign_in(**fields)

    assert "The e-mail address or the password is wrong." in read_page_text(response)
    assert not is_signed_in(browser)


def test_five_failures_block_even_the_right_password(browser):
    for _ in range(5):
        browser.sign_in(password="wrong")

    assert browser.sign_in().status_code == 429


@pytest.mark.settings(admin_sign_ins_per_address_per_hour=1)
def test_sign_ins_are_limited_per_address(browser):
    browser.sign_in(email="nobody@landfall.example")

    assert browser.sign_in().status_code == 429


def test_every_route_needs_an_agent(browser, user):
    browser.headers.update(user.headers)
    browser.cookies.set("landfall_agent", user.token)
    guarded_routes = [route for route in ROUTES if route[1] != "/admin/sign-in"]

    responses = [browser.request(*route, follow_redirects=False) for route in guarded_routes]

    assert {response.headers.get("location") for response in responses} == {"/admin/sign-in"}


@pytest.mark.parametrize("fields", [{}, {"csrf_token": "forged"}])
def test_every_post_needs_the_csrf_token(agent, fields):
    paths = [path for method, path in ROUTES if method == "POST"]

    assert {agent.post(path, data=fields).status_code for path in paths} == {403}


def test_session_ends_after_12_hours(agent, clock):
    clock.shift(timedelta(hours=12))

    assert not is_signed_in(agent)


def test_sign_out_revokes_the_cookie(agent):
    token = agent.cookies["landfall_agent"]
    agent.submit("sign-out")

    response = agent.get("/admin", headers={"Cookie": f"landfall_agent={token}"})

    assert response.url.path == "/admin/sign-in"


def test_new_password_ends_sessions(agent, context):
    create_agent(context, password="a different password")

    assert not is_signed_in(agent)


def test_command_creates_an_agent(browser, run_command):
    run_command("create-agent", "new@landfall.example", input="a long password\n" * 2)

    browser.sign_in("new@landfall.example", "a long password")

    assert is_signed_in(browser)


def test_command_refuses_a_short_password(run_command):
    result = run_command("create-agent", "new@landfall.example", input="short\n" * 2)

    assert result.exit_code == 2
    assert "at least 12 characters" in result.output


def test_command_refuses_an_invalid_address(run_command):
    result = run_command("create-agent", "new", input="a long password\n" * 2)

    assert result.exit_code == 2


def test_disabled_agent_cannot_sign_in(agent, run_command):
    run_command("disable-agent", AGENT_EMAIL)

    assert agent.sign_in().status_code == 400
