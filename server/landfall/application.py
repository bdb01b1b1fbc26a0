from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from landfall.accounts.router import router as accounts_router
from landfall.admin.router import router as admin_router
from landfall.auth.router import router as auth_router
from landfall.catalog.cache import CatalogCache, CatalogCacheMiddleware
from landfall.catalog.router import router as catalog_router
from landfall.companions.router import router as companions_router
from landfall.config.router import router as config_router
from landfall.context import AppContext
from landfall.error_handlers import register_error_handlers
from landfall.esims.router import router as esims_router
from landfall.links.router import router as links_router
from landfall.live.hub import LiveHub
from landfall.live.router import router as live_router
from landfall.monitoring.middleware import RequestLogMiddleware
from landfall.monitoring.router import router as monitoring_router
from landfall.notifications.router import router as notifications_router
from landfall.orders.router import router as orders_router
from landfall.receipts.router import router as receipts_router
from landfall.referrals.router import router as referrals_router
from landfall.refunds.router import router as refunds_router
from landfall.request_limits import RequestLimitMiddleware
from landfall.schemas import ErrorResponse
from landfall.support.router import SUPPORT_REQUESTS_PATH
from landfall.support.router import router as support_router
from landfall.support.screenshots import MAX_SCREENSHOT_BYTES
from landfall.usage.router import router as usage_router

BODY_LIMITS_IN_BYTES = {
    # Twice the screenshot's limit, so that a large photo gets the error that names that limit.
    SUPPORT_REQUESTS_PATH: 2 * MAX_SCREENSHOT_BYTES,
    "/webhooks/": 1_000_000,
    "": 64_000,
}
# Routes are matched in this order, so the busiest come first.
ROUTERS = (
    esims_router,
    auth_router,
    orders_router,
    notifications_router,
    catalog_router,
    usage_router,
    config_router,
    referrals_router,
    companions_router,
    live_router,
    refunds_router,
    accounts_router,
    links_router,
    monitoring_router,
    receipts_router,
    support_router,
    admin_router,
)


@asynccontextmanager
async def run_live_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.live_hub = LiveHub(app.state.context.settings)
    async with app.state.live_hub.run_listener():
        yield


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Landfall API",
        version="1.0.0",
        openapi_url=None,
        lifespan=run_live_hub,
        # OpenTelemetry's spans and logs would record URLs, which hold tokens.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    return app


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.state.catalog_cache = CatalogCache(context.database)
    app.add_middleware(CatalogCacheMiddleware, cache=app.state.catalog_cache)
    app.add_middleware(
        RequestLimitMiddleware,
        requests_per_minute=context.settings.requests_per_address_per_minute,
        body_limits=BODY_LIMITS_IN_BYTES,
    )
    app.add_middleware(RequestLogMiddleware)
    return app
