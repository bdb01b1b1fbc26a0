from tests.helpers.orders import read_json
from tests.helpers.users import create_signed_in_user


def apply_code(client, user, code):
    response = client.post("/v1/referrals", json={"code": code}, headers=user.headers)
    return read_json(response)["result"]


def create_referee(context, client, referrer, phone=None):
    referee = create_signed_in_user(context, phone)
    assert apply_code(client, referee, referrer.referral_code) == "applied"
    return referee


def get_summary(client, user):
    return read_json(client.get("/v1/referrals/summary", headers=user.headers))


def get_spendable_cents(client, user):
    return get_summary(client, user)["spendableCents"]


def get_history(client, user, **parameters):
    return read_json(client.get("/v1/credit/history", params=parameters, headers=user.headers))


def list_history_amounts(client, user):
    return [(item["kind"], item["amountCents"]) for item in get_history(client, user)["items"]]
