from functools import partial

from fastapi import APIRouter, Request, Response

from landfall.catalog.cache import Loader, get_catalog_cache
from landfall.catalog.schemas import DestinationList, PlanList
from landfall.catalog.service import load_destinations, load_plans
from landfall.dependencies import get_context
from landfall.live.topics import Topic
from landfall.providers.supplier import Slug

router = APIRouter(prefix="/v1/destinations", tags=[Topic.CATALOG])


@router.get("", response_model=DestinationList)
async def list_destinations(request: Request) -> Response:
    return await serve_cached(request, "destinations", load_destinations)


@router.get("/{destination_id}/plans", response_model=PlanList)
async def list_plans(destination_id: Slug, request: Request) -> Response:
    load = partial(load_plans, destination_id=destination_id)
    return await serve_cached(request, f"plans/{destination_id}", load)


async def serve_cached(request: Request, key: str, load: Loader) -> Response:
    # Resolving a dependency would take longer than the cache lookup and the response together.
    context = await get_context(request)
    entry = await get_catalog_cache(context.database).get_entry(key, load)
    return entry.create_response(request)
