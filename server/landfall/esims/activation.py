"""Validation and encryption of the activation details that the supplier returns (GSMA SGP.22)."""

import re
from dataclasses import dataclass

from pydantic import TypeAdapter

from landfall.encryption import decrypt_text, encrypt_text
from landfall.providers.supplier import SupplierProfile
from landfall.settings import Settings

MAX_ACTIVATION_STRING_LENGTH = 255

ICCID_PATTERN = re.compile(r"([0-9]{18,20})F*", re.ASCII | re.IGNORECASE)
ICCID_SEPARATOR_PATTERN = re.compile(r"[\s-]")
HOST_LABEL = r"[A-Za-z0-9](?:[A-Za-z0-9-]{0,61}[A-Za-z0-9])?"
ACTIVATION_STRING_PATTERN = re.compile(
    rf"(?:LPA:)?1\$(?P<address>{HOST_LABEL}(?:\.{HOST_LABEL})+)"
    r"\$(?P<matching_id>[A-Za-z0-9-]*)"
    r"(?:\$(?P<oid>[0-9]+(?:\.[0-9]+)+)?(?:\$(?P<confirmation_flag>1)?)?)?"
)
CONFIRMATION_CODE_PATTERN = re.compile(r"[!-~]{1,64}")
APN_PATTERN = re.compile(r"[A-Za-z0-9._-]{1,100}")


class InvalidProfileError(Exception):
    """The message names the invalid field and never its value, which is a secret."""


@dataclass(frozen=True, repr=False)
class ActivationDetails:
    smdp_address: str
    activation_code: str
    smdp_oid: str | None
    confirmation_code_required: bool
    confirmation_code: str | None
    apn: str | None


@dataclass(frozen=True, repr=False)
class ValidProfile:
    iccid: str
    activation: ActivationDetails


activation_adapter = TypeAdapter(ActivationDetails)


def encrypt_activation(settings: Settings, activation: ActivationDetails) -> bytes:
    return encrypt_text(settings, activation_adapter.dump_json(activation).decode())


def decrypt_activation(settings: Settings, encrypted_activation: bytes) -> ActivationDetails:
    return activation_adapter.validate_json(decrypt_text(settings, encrypted_activation))


def normalize_iccid(text: str) -> str | None:
    """Return the ICCID's digits, or `None` if `text` is not one.

    The Luhn check digit is not verified, because many working ICCIDs fail it.
    """
    match = ICCID_PATTERN.fullmatch(ICCID_SEPARATOR_PATTERN.sub("", text))
    return match[1] if match else None


def validate_profile(profile: SupplierProfile) -> ValidProfile:
    iccid = normalize_iccid(profile.iccid)
    if iccid is None:
        raise InvalidProfileError("iccid is not 18 to 20 digits")
    activation_string = profile.activation_string.strip()
    if len(activation_string) > MAX_ACTIVATION_STRING_LENGTH:
        raise InvalidProfileError(
            f"activationString exceeds {MAX_ACTIVATION_STRING_LENGTH} characters"
        )
    match = ACTIVATION_STRING_PATTERN.fullmatch(activation_string)
    if match is None:
        raise InvalidProfileError("activationString is not a valid LPA string")
    activation = ActivationDetails(
        smdp_address=match["address"],
        activation_code=match["matching_id"],
        smdp_oid=match["oid"],
        confirmation_code_required=match["confirmation_flag"] is not None,
        confirmation_code=validate_optional_field(
            "confirmationCode", profile.confirmation_code, CONFIRMATION_CODE_PATTERN
        ),
        apn=validate_optional_field("apn", profile.apn, APN_PATTERN),
    )
    return ValidProfile(iccid, activation)


def validate_optional_field(name: str, text: str | None, pattern: re.Pattern[str]) -> str | None:
    value = (text or "").strip()
    if value and not pattern.fullmatch(value):
        raise InvalidProfileError(f"{name} has an invalid length or character")
    return value or None
