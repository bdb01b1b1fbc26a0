"""Normalization of phone numbers as people type or paste them."""

import re
from functools import lru_cache
from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType
from pydantic import AfterValidator, Field

from landfall.errors import ApiError
from landfall.i18n import N_
from landfall.text_input import normalize_digits

MAX_PHONE_INPUT_LENGTH = 64
COUNTRY_CACHE_SIZE = 10_000
MOBILE_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)
# "tel:", punctuation other than that of a service code (*31#), and the international prefix.
PREFIX_PATTERN = re.compile(r"^(tel:)?[^\w*#]*(00)?", re.IGNORECASE)
# Mexico dropped the mobile prefix 1 in 2019, and saved contacts still have it.
OLD_MEXICAN_PREFIX_PATTERN = re.compile(r"^521(?=(\D*\d){10}\D*$)")


class InvalidPhoneError(ApiError):
    code = "invalid_phone"
    message = N_("That doesn't look like a phone number. Check the country code and the digits.")


class PhoneCannotReceiveSmsError(ApiError):
    code = "phone_cannot_receive_sms"
    message = N_("This number can't receive our text messages. Please use a mobile number.")


class LandlinePhoneError(PhoneCannotReceiveSmsError):
    message = N_("This is a landline, so it can't receive the code. Please use a mobile number.")


class VoipPhoneError(PhoneCannotReceiveSmsError):
    message = N_(
        "This is an internet (VoIP) number, so it can't receive the code. "
        "Please use a mobile number."
    )


ERRORS_BY_NUMBER_TYPE = {
    PhoneNumberType.FIXED_LINE: LandlinePhoneError,
    PhoneNumberType.VOIP: VoipPhoneError,
}


def normalize_phone(text: str) -> str:
    """Return the E.164 form of an international number, written with `+`, `00` or neither."""
    compact_text = PREFIX_PATTERN.sub("", normalize_digits(text))
    compact_text = OLD_MEXICAN_PREFIX_PATTERN.sub("52", compact_text)
    # libphonenumber would map letters to digits and skip "*", and so select someone else's number.
    if any(character.isalpha() or character in "*#" for character in compact_text):
        raise InvalidPhoneError
    try:
        number = phonenumbers.parse(f"+{compact_text}")
    except phonenumbers.NumberParseException:
        raise InvalidPhoneError from None
    if not phonenumbers.is_valid_number(number):
        raise InvalidPhoneError
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def normalize_mobile_phone(text: str) -> str:
    """Return the E.164 form of a number whose type can receive SMS."""
    phone = normalize_phone(text)
    number = phonenumbers.parse(phone)
    number_type = phonenumbers.number_type(number)
    is_satellite = get_phone_country(phone) == phonenumbers.REGION_CODE_FOR_NON_GEO_ENTITY
    if number_type not in MOBILE_TYPES or is_satellite:
        raise ERRORS_BY_NUMBER_TYPE.get(number_type, PhoneCannotReceiveSmsError)
    return phone


@lru_cache(COUNTRY_CACHE_SIZE)
def get_phone_country(phone: str) -> str:
    """Return the ISO 3166-1 alpha-2 code of an E.164 number."""
    region_code = phonenumbers.region_code_for_number(phonenumbers.parse(phone))
    return region_code or phonenumbers.UNKNOWN_REGION


def get_calling_code(phone: str) -> int | None:
    return phonenumbers.parse(phone).country_code


def format_phone(phone: str) -> str:
    return phonenumbers.format_number(phonenumbers.parse(phone), PhoneNumberFormat.INTERNATIONAL)


MobilePhone = Annotated[
    str, Field(max_length=MAX_PHONE_INPUT_LENGTH), AfterValidator(normalize_mobile_phone)
]
