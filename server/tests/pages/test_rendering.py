import re

import pytest

from landfall.pages.rendering import render_page


def render_message(message="Hello", locale="en"):
    return render_page(
        "landfall.pages", "message.html", locale=locale, title="Title", message=message, app_url=""
    )


def test_values_are_escaped():
    assert b"&lt;b&gt;Mia {name}" in render_message("<b>Mia {name}").body


@pytest.mark.parametrize(("locale", "expected_direction"), [("de", "ltr"), ("ar", "rtl")])
def test_direction_follows_the_locale(locale, expected_direction):
    html = render_message(locale=locale).body.decode()

    assert f'<html lang="{locale}" dir="{expected_direction}">' in html


def test_page_cannot_be_framed_or_cached():
    headers = render_message().headers

    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert headers["Cache-Control"] == "no-store"


def test_linked_stylesheet_is_served(client):
    [url] = re.findall(r'rel="stylesheet" href="([^"]+)"', render_message().body.decode())

    assert client.get(url).headers["Content-Type"] == "text/css; charset=utf-8"


@pytest.mark.parametrize("name", ["missing.css", "..%2Frouter.py"])
def test_other_files_are_not_served(client, name):
    assert client.get(f"/static/{name}").status_code == 404
