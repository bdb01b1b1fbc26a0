import pytest

from landfall.referrals.codes import generate_referral_code, normalize_referral_code


@pytest.mark.parametrize(
    "text",
    [
        "K7M2QX9T",
        "k7m2qx9t",
        " K7M2 QX9T\n",
        "K7M2-QX9T",
        "K7M2\N{EN DASH}QX9T",
        "\N{LEFT-TO-RIGHT MARK}K7M2QX9T",
        "K\N{ARABIC-INDIC DIGIT SEVEN}M\N{FULLWIDTH DIGIT TWO}QX9T",
        "https://landfall.example/r/K7M2QX9T",
        "landfall.example/r/k7m2qx9t/?utm_source=chat",
        "landfall://r/K7M2QX9T",
        "landfall.example/r/\N{RIGHT-TO-LEFT MARK}K\N{ARABIC-INDIC DIGIT SEVEN}M2QX9T",
        "Get 10% off travel data: https://landfall.example/r/K7M2QX9T. See you there!",
    ],
)
def test_typed_and_pasted_forms_give_the_same_code(text):
    assert normalize_referral_code(text) == "K7M2QX9T"


@pytest.mark.parametrize(
    "text", ["", "K7M2QX9", "K7M2QX9TT", "K7M2QX90", "K7M2QX9É", "https://landfall.example/r/"]
)
def test_malformed_text_gives_no_code(text):
    assert normalize_referral_code(text) is None


def test_generated_code_is_already_normalized():
    code = generate_referral_code()

    assert normalize_referral_code(code) == code
