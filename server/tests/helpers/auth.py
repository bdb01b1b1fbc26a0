import re

PHONE = "+4915123456789"


def request_code(client, phone=PHONE, **options):
    return client.post("/v1/auth/codes", json={"phone": phone}, **options)


def read_latest_code(fakes, phone=PHONE):
    return re.search(r"\d{6}", fakes.list_sms(phone)[-1])[0]


def get_other_code(code):
    return "000000" if code != "000000" else "111111"


def submit_code(client, code, phone=PHONE, **fields):
    return client.post("/v1/auth/sessions", json={"phone": phone, "code": code, **fields})


def sign_in(client, fakes, phone=PHONE, **fields):
    """Sign in through the API and return the response's body."""
    request_code(client, phone).raise_for_status()
    response = submit_code(client, read_latest_code(fakes, phone), phone, **fields)
    return response.raise_for_status().json()


def build_headers(session):
    return {"Authorization": f"Bearer {session['token']}"}
