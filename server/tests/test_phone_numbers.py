import pytest

from landfall.phone_numbers import (
    InvalidPhoneError,
    LandlinePhoneError,
    PhoneCannotReceiveSmsError,
    VoipPhoneError,
    normalize_mobile_phone,
)


@pytest.mark.parametrize(
    "text",
    [
        "+4915123456789",
        " +49 151 2345 6789\n",
        "+49-151-23456789",
        "(+49) 151.234.567.89",
        "+49 (0) 151 23456789",
        "+49 0151 23456789",
        "0049 151 23456789",
        "4915123456789",
        "tel:+4915123456789",
        "Tel: +4915123456789",
        "“+49 151 23456789”",
        "[+49] 151 23456789",
        "\u202a+49\u00a0151\u201123456789\u202c",
        "+٤٩١٥١٢٣٤٥٦٧٨٩",
        "＋４９１５１２３４５６７８９",
    ],
)
def test_every_spelling_gives_one_number(text):
    assert normalize_mobile_phone(text) == "+4915123456789"


def test_old_mexican_mobile_prefix_is_dropped():
    assert normalize_mobile_phone("+52 1 (55) 1234 5678") == "+525512345678"


def test_fixed_line_or_mobile_number_is_accepted():
    assert normalize_mobile_phone("+1 (201) 555-0123") == "+12015550123"


@pytest.mark.parametrize(
    "text", ["", "+", "015123456789", "+447700900123", "+15555550123", "+49151FLOWERSS", "+49151"]
)
def test_invalid_number_is_refused(text):
    with pytest.raises(InvalidPhoneError):
        normalize_mobile_phone(text)


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        pytest.param("+4930123456", LandlinePhoneError, id="landline"),
        pytest.param("+445612345678", VoipPhoneError, id="voip"),
        pytest.param("+449012345678", PhoneCannotReceiveSmsError, id="premium"),
        pytest.param("+881612345678", PhoneCannotReceiveSmsError, id="satellite"),
    ],
)
def test_number_that_cannot_receive_sms_is_refused(text, expected_error):
    with pytest.raises(expected_error):
        normalize_mobile_phone(text)


@pytest.mark.parametrize("text", ["*31*0612345678", "*43 6641234567"])
def test_service_code_is_not_read_as_a_calling_code(text):
    with pytest.raises(InvalidPhoneError):
        normalize_mobile_phone(text)
