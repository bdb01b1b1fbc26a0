from landfall.errors import ApiError, RateLimitedError, UnavailableError
from landfall.i18n import N_


class MalformedCodeError(ApiError):
    code = "malformed_code"
    message = N_("The code has 6 digits.")


class WrongCodeError(ApiError):
    code = "wrong_code"
    message = N_("That code isn't right. Check the latest text message and try again.")


class CodeExpiredError(ApiError):
    code = "code_expired"
    message = N_("That code has expired. Please ask for a new one.")


class TooManyAttemptsError(ApiError):
    code = "too_many_attempts"
    message = N_("Too many wrong tries. Please ask for a new code.")


class CodeRecentlySentError(RateLimitedError):
    message = N_("We've just sent you a code.")


class SmsUnavailableError(UnavailableError):
    code = "sms_unavailable"
    message = N_("We couldn't send the code just now. Please try again in a moment.")
