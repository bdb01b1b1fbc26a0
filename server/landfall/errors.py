"""Errors that reach the app as `{code, message}`. A subclass is named for the state it reports."""

import math
from collections.abc import Mapping
from typing import ClassVar

from landfall.i18n import N_, translate, translate_plural


class ApiError(Exception):
    status_code: ClassVar[int] = 400
    code: ClassVar[str]
    message: ClassVar[str]

    def __init__(self, *, details: Mapping[str, object] | None = None, **values: object) -> None:
        """`values` fill the placeholders of `message`; `details` are added to the JSON body."""
        super().__init__(self.code)
        self.details = details or {}
        self.values = values
        self.headers: dict[str, str] = {}

    def translate_message(self, locale: str) -> str:
        return translate(self.message, locale, **self.values)


class InvalidSessionError(ApiError):
    status_code = 401
    code = "invalid_session"
    message = N_("You have been signed out. Please sign in again.")

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = N_("This isn't allowed.")


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = N_("We couldn't find that.")


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = N_("This request isn't supported. Please update the app.")


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = N_("Something has changed in the meantime. Please try again.")


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = N_("That is too large to send.")


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    message = N_("We couldn't read this request.")


class InvalidFieldError(InvalidRequestError):
    message = N_("Please check “{field}”: it is missing or not valid.")

    def __init__(self, field: str, reason: str) -> None:
        super().__init__(details={"field": field, "reason": reason}, field=field)


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = N_("Too many tries.")

    def __init__(self, retry_after_seconds: float) -> None:
        self.retry_after_seconds = max(1, math.ceil(retry_after_seconds))
        super().__init__(details={"retryAfterSeconds": self.retry_after_seconds})
        self.headers["Retry-After"] = str(self.retry_after_seconds)

    def translate_message(self, locale: str) -> str:
        return f"{super().translate_message(locale)} {self._translate_wait(locale)}"

    def _translate_wait(self, locale: str) -> str:
        seconds = self.retry_after_seconds
        if seconds < 60:
            return translate_plural(
                "Try again in {count} second.", "Try again in {count} seconds.", seconds, locale
            )
        minutes = math.ceil(seconds / 60)
        if minutes < 60:
            return translate_plural(
                "Try again in {count} minute.", "Try again in {count} minutes.", minutes, locale
            )
        hours = math.ceil(minutes / 60)
        return translate_plural(
            "Try again in {count} hour.", "Try again in {count} hours.", hours, locale
        )


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = N_("Something went wrong on our side. Please try again.")


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
    message = N_("We can't do that right now. Please try again in a moment.")
