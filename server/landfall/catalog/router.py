from functools import partial

from fastapi import APIRouter, Request, Response

from landfall.catalog.cache import get_catalog_cache
from landfall.catalog.schemas import DestinationList, PlanList
from landfall.catalog.service import load_destinations, load_plans
from landfall.dependencies import ContextDep
from landfall.live.topics import Topic
from landfall.providers.supplier import Slug

router = APIRouter(prefix="/v1/destinations", tags=[Topic.CATALOG])


@router.get("", response_model=DestinationList)
async def list_destinations(request: Request, context: ContextDep) -> Response:
    entry = await get_catalog_cache(context.database).get_entry("destinations", load_destinations)
    return entry.create_response(request)


@router.get("/{destination_id}/plans", response_model=PlanList)
async def list_plans(destination_id: Slug, request: Request, context: ContextDep) -> Response:
    load = partial(load_plans, destination_id=destination_id)
    entry = await get_catalog_cache(context.database).get_entry(f"plans/{destination_id}", load)
    return entry.create_response(request)
