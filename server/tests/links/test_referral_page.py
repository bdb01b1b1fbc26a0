import pytest


@pytest.mark.parametrize("text", ["ABCD2345", "abcd-2345"])
def test_page_offers_the_code_to_copy(client, text):
    assert 'data-copy="ABCD2345"' in client.get(f"/r/{text}").text


def test_page_links_to_the_app(client):
    assert 'href="landfall://r/ABCD2345"' in client.get("/r/ABCD2345").text


def test_play_store_link_carries_the_invitation(client):
    assert (
        "?id=example.landfall.app&amp;referrer=https%3A%2F%2Flandfall.example%2Fr%2FABCD2345"
        in client.get("/r/ABCD2345").text
    )


def test_page_has_a_messenger_preview(client):
    assert (
        '<meta property="og:title" content="Get 10% off your first travel eSIM">'
        in client.get("/r/ABCD2345").text
    )


def test_page_of_a_real_code_equals_that_of_an_unknown_one(client, user):
    code = client.get("/v1/me", headers=user.headers).json()["referralCode"]

    html = client.get(f"/r/{code}").text

    assert html.replace(code, "ABCD2345") == client.get("/r/ABCD2345").text


def test_malformed_code_gets_an_explanation(client):
    response = client.get("/r/ABC")

    assert response.status_code == 404
    assert "This invite link is incomplete" in response.text
