from datetime import timedelta

import structlog

from landfall.catalog.sync import sync_catalog
from landfall.context import AppContext
from landfall.jobs.registry import run_periodically

logger = structlog.get_logger()


@run_periodically(timedelta(minutes=15))
def refresh_catalog(context: AppContext) -> None:
    result = sync_catalog(context)
    logger.info(
        "catalog_synced",
        active_count=result.active_count,
        deactivated_count=result.deactivated_count,
    )
