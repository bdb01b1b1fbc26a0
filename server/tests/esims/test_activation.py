import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from landfall.esims.activation import InvalidProfileError, normalize_iccid, validate_profile
from landfall.providers.supplier import SupplierProfile


def build_profile(activation_string="LPA:1$smdp.example.com$ABC-123", **fields):
    fields = {"iccid": "8930000000000341430", **fields}
    return SupplierProfile(activation_string=activation_string, **fields)


@pytest.mark.parametrize(
    ("activation_string", "expected"),
    [
        ("LPA:1$smdp.example.com$ABC-123", ("ABC-123", None, False)),
        ("LPA:1$smdp.example.com$ABC-123$$1", ("ABC-123", None, True)),
        ("LPA:1$smdp.example.com$ABC-123$1.3.6.1", ("ABC-123", "1.3.6.1", False)),
        ("LPA:1$smdp.example.com$ABC-123$1.3.6.1$1", ("ABC-123", "1.3.6.1", True)),
        ("LPA:1$smdp.example.com$", ("", None, False)),
        (" 1$smdp.example.com$ABC-123\n", ("ABC-123", None, False)),
    ],
)
def test_activation_string_is_split_into_its_fields(activation_string, expected):
    details = validate_profile(build_profile(activation_string)).activation

    assert details.smdp_address == "smdp.example.com"
    assert (
        details.activation_code,
        details.smdp_oid,
        details.confirmation_code_required,
    ) == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"activation_string": "LPA:1$smdp.example.com$ABC\n123"},
        {"activation_string": "LPA:1$https://smdp.example.com$ABC"},
        {"activation_string": "LPA:1$smdp.example.com/path$ABC"},
        {"activation_string": "LPA:1$smdp.example.com$ABC&next=1"},
        {"activation_string": "LPA:1$smdp.example.com$ABC$not-an-oid"},
        {"activation_string": "LPA:2$smdp.example.com$ABC"},
        {"activation_string": "LPA:1$smdp.example.com$" + "A" * 240},
        {"activation_string": ""},
        {"iccid": "12345"},
        {"apn": "two words"},
        {"confirmation_code": "12\n34"},
    ],
)
def test_invalid_profile_is_rejected(fields):
    with pytest.raises(InvalidProfileError):
        validate_profile(build_profile(**fields))


@pytest.mark.parametrize(
    "text",
    ["893000000000034143", "893000000000034143FF", "893000000000034143f", "8930 0000 0000 0341 43"],
)
def test_iccid_is_the_same_however_it_is_written(text):
    assert normalize_iccid(text) == "893000000000034143"


def test_activation_code_is_absent_from_the_profile_repr():
    assert "ABC-123" not in repr(validate_profile(build_profile()))


@seed(1)
@given(
    matching_id=st.from_regex(r"[A-Z0-9-]{0,40}", fullmatch=True),
    oid=st.sampled_from(["", "1.3.6.1.4.1.31746"]),
)
def test_any_matching_id_survives_validation(matching_id, oid):
    profile = build_profile(f"LPA:1$rsp.example.com${matching_id}${oid}$1")

    assert validate_profile(profile).activation.activation_code == matching_id
