import re
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from fastapi import UploadFile
from pydantic import AfterValidator, Field

from landfall.errors import ApiError
from landfall.i18n import N_
from landfall.schemas import RequestSchema, Schema
from landfall.text_input import normalize_characters

MAX_MESSAGE_LENGTH = 5000
MAILTO_PATTERN = re.compile(r"^mailto:", re.IGNORECASE)


class InvalidEmailError(ApiError):
    code = "invalid_email"
    message = N_("That doesn't look like an e-mail address. Please check it, so we can reply.")


def normalize_email(text: str) -> str:
    """Return the ASCII form, which every mail server accepts in a Reply-To header."""
    try:
        address = validate_email(
            MAILTO_PATTERN.sub("", normalize_characters(text).strip()).removesuffix("."),
            check_deliverability=False,
            allow_smtputf8=False,
            allow_display_name=True,
        )
    except EmailNotValidError:
        raise InvalidEmailError from None
    return address.ascii_email or address.normalized


ShortText = Annotated[str, Field(max_length=200)]


class SupportRequestForm(RequestSchema):
    reply_address: Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
    message: Annotated[str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
    order_id: ShortText | None = None
    iccid: ShortText | None = None
    device: Annotated[ShortText | None, Field(description="Model, OS and app version")] = None
    screenshot: Annotated[
        UploadFile | None, Field(description="PNG, JPEG, WebP or HEIC, up to 10 MB")
    ] = None


class SupportRequestReceipt(Schema):
    reference: Annotated[str, Field(description="Appears in the subject of support's reply")]
