from enum import StrEnum


class Topic(StrEnum):
    """A kind of data. The same words are OpenAPI tags, the app's cache tags and live topics."""

    ME = "me"
    CONFIG = "config"
    CATALOG = "catalog"
    ORDERS = "orders"
    ESIMS = "esims"
    NOTIFICATIONS = "notifications"
    ALERT_SETTINGS = "alertSettings"
    CREDIT = "credit"
    COMPANIONS = "companions"
