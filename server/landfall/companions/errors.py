from landfall.errors import ApiError, ConflictError, ForbiddenError, NotFoundError
from landfall.i18n import N_


class InvalidCompanionNameError(ApiError):
    status_code = 422
    code = "invalid_companion_name"
    message = N_("Enter a name of 1 to {count} characters.")


class OwnPhoneError(ApiError):
    code = "companion_phone_is_own"
    message = N_("That's your own number. Enter the number of the person you're buying for.")


class DuplicateCompanionError(ConflictError):
    code = "companion_already_exists"
    message = N_("You already added this number as {name}.")


class CompanionLimitReachedError(ConflictError):
    code = "companion_limit_reached"
    message = N_("You can have up to {count} companions. Delete one to add another.")


class CompanionPhoneLockedError(ConflictError):
    code = "companion_phone_locked"
    message = N_(
        "This number can't be changed because the eSIM is already installed or claimed. "
        "Contact support to change it."
    )


class CompanionHasUnclaimedPlanError(ConflictError):
    code = "companion_has_unclaimed_plan"
    message = N_(
        "{name} has a plan that isn't claimed yet. "
        "Ask them to open the link, or refund the plan, and then delete them."
    )


class NothingToClaimError(ConflictError):
    code = "nothing_to_claim"
    message = N_("{name} has no plan waiting to be claimed.")


class ClaimNotFoundError(NotFoundError):
    code = "claim_not_found"
    message = N_("This link doesn't work. Ask the person who sent it to share it again.")


class ClaimExpiredError(ApiError):
    status_code = 410
    code = "claim_expired"
    message = N_("This link has expired. Your plan is safe: ask the sender for a new link.")


class ClaimRefundedError(ApiError):
    status_code = 410
    code = "claim_refunded"
    message = N_("This plan was refunded, so there is nothing left to claim.")


class AlreadyClaimedError(ConflictError):
    code = "claim_already_claimed"
    message = N_("This eSIM has already been claimed with another number.")


class WrongNumberError(ForbiddenError):
    code = "claim_wrong_number"
    message = N_(
        "This eSIM was sent to a different number. "
        "Sign in with that number, or ask the sender to correct it."
    )
