from contextlib import contextmanager, suppress

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from landfall.application import create_app
from landfall.broker import get_change_channel
from landfall.live.changes import publish_change
from landfall.live.topics import Topic
from tests.helpers.users import create_signed_in_user


@contextmanager
def subscribe(client, user):
    with client.websocket_connect("/v1/live") as websocket:
        websocket.send_json({"token": user.token})
        assert websocket.receive_json() == {"topics": []}
        yield websocket


def commit_change(context, user, *topics):
    with context.database.begin() as session:
        publish_change(session, user.id, topics)


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_changes_of_one_commit_arrive_as_one_message(client, context, user):
    with subscribe(client, user) as websocket:
        with context.database.begin() as session:
            publish_change(session, user.id, [Topic.ORDERS])
            publish_change(session, user.id, [Topic.ESIMS, Topic.ORDERS])

        assert websocket.receive_json() == {"topics": ["esims", "orders"]}


def test_change_of_another_user_is_not_sent(client, context, user):
    with subscribe(client, user) as websocket:
        commit_change(context, create_signed_in_user(context), Topic.CREDIT)
        commit_change(context, user, Topic.ORDERS)

        assert websocket.receive_json() == {"topics": ["orders"]}


def test_rolled_back_change_is_not_sent(client, context, user):
    with subscribe(client, user) as websocket:
        with suppress(RuntimeError), context.database.begin() as session:
            publish_change(session, user.id, [Topic.CREDIT])
            raise RuntimeError
        commit_change(context, user, Topic.ORDERS)

        assert websocket.receive_json() == {"topics": ["orders"]}


def test_change_reaches_every_api_instance(client, context, user):
    with (
        TestClient(create_app(context)) as second_client,
        subscribe(client, user) as first_websocket,
        subscribe(second_client, user) as second_websocket,
    ):
        commit_change(context, user, Topic.ESIMS)

        assert first_websocket.receive_json() == {"topics": ["esims"]}
        assert second_websocket.receive_json() == {"topics": ["esims"]}


def test_lost_redis_connection_makes_the_app_refetch_everything(client, context, user):
    with subscribe(client, user) as websocket:
        channel = get_change_channel(context.settings)
        [hub_client] = [item for item in context.redis.client_list() if item["name"] == channel]

        context.redis.client_kill_filter(_id=hub_client["id"])

        assert set(websocket.receive_json()["topics"]) == set(Topic)


def test_invalid_token_closes_with_4401(client):
    with client.websocket_connect("/v1/live") as websocket:
        websocket.send_json({"token": "nonsense"})

        assert receive_close_code(websocket) == 4401


def test_sign_out_closes_with_4401(client, user):
    with subscribe(client, user) as websocket:
        client.delete("/v1/auth/sessions/current", headers=user.headers)

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("text", ["", "{", "[]", '{"token": 1}'])
def test_malformed_handshake_closes_with_1007(client, text):
    with client.websocket_connect("/v1/live") as websocket:
        websocket.send_text(text)

        assert receive_close_code(websocket) == 1007


def test_missing_handshake_closes_after_the_timeout(client, monkeypatch):
    monkeypatch.setattr("landfall.live.router.HANDSHAKE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/v1/live") as websocket:
        assert receive_close_code(websocket) == 1013


@pytest.mark.settings(live_connections_per_user=1)
def test_connections_are_limited_per_user(client, user):
    with subscribe(client, user), client.websocket_connect("/v1/live") as websocket:
        websocket.send_json({"token": user.token})

        assert receive_close_code(websocket) == 4429


@pytest.mark.settings(live_connections_per_process=1)
def test_connections_are_limited_per_process(client, user):
    with subscribe(client, user), client.websocket_connect("/v1/live") as websocket:
        assert receive_close_code(websocket) == 1013


@pytest.mark.settings(live_connections_per_user=1, live_connections_per_process=1)
def test_closed_connection_frees_its_slot(client, context, user):
    with subscribe(client, user):
        pass

    with subscribe(client, user) as websocket:
        commit_change(context, user, Topic.ESIMS)

        assert websocket.receive_json() == {"topics": ["esims"]}
