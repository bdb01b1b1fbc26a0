"""The kinds of notification, and the Android channel of each."""

from enum import StrEnum


class NotificationKind(StrEnum):
    ESIM_READY = "esimReady"
    PLAN_ADDED = "planAdded"
    PROFILE_REPLACED = "profileReplaced"
    PLAN_STARTED = "planStarted"
    USAGE_THRESHOLD = "usageThreshold"
    PLAN_DEPLETED = "planDepleted"
    PLAN_EXPIRING = "planExpiring"
    COMPANION_CLAIMED = "companionClaimed"
    COMPANION_PLAN_REFUNDED = "companionPlanRefunded"
    REFERRAL_CREDITED = "referralCredited"
    REFERRAL_REVERSED = "referralReversed"
    ORDER_REFUNDED = "orderRefunded"
    LATE_PAYMENT_RETURNED = "latePaymentReturned"


class Channel(StrEnum):
    USAGE = "usage"
    DELIVERY = "delivery"
    ACCOUNT = "account"


CHANNELS = {
    NotificationKind.ESIM_READY: Channel.DELIVERY,
    NotificationKind.PLAN_ADDED: Channel.DELIVERY,
    NotificationKind.PROFILE_REPLACED: Channel.DELIVERY,
    NotificationKind.PLAN_STARTED: Channel.USAGE,
    NotificationKind.USAGE_THRESHOLD: Channel.USAGE,
    NotificationKind.PLAN_DEPLETED: Channel.USAGE,
    NotificationKind.PLAN_EXPIRING: Channel.USAGE,
    NotificationKind.COMPANION_CLAIMED: Channel.ACCOUNT,
    NotificationKind.COMPANION_PLAN_REFUNDED: Channel.ACCOUNT,
    NotificationKind.REFERRAL_CREDITED: Channel.ACCOUNT,
    NotificationKind.REFERRAL_REVERSED: Channel.ACCOUNT,
    NotificationKind.ORDER_REFUNDED: Channel.ACCOUNT,
    NotificationKind.LATE_PAYMENT_RETURNED: Channel.ACCOUNT,
}
