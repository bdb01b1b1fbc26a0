"""These routes run on a cache miss only. `CatalogCacheMiddleware` answers the hits."""

from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response

from landfall.catalog.cache import CatalogCache
from landfall.catalog.schemas import DestinationList, PlanList
from landfall.catalog.service import load_destinations, load_plans
from landfall.live.topics import Topic
from landfall.providers.supplier import Slug

router = APIRouter(prefix="/v1/destinations", tags=[Topic.CATALOG])


async def get_catalog_cache(request: Request) -> CatalogCache:
    cache: CatalogCache = request.app.state.catalog_cache
    return cache


CacheDep = Annotated[CatalogCache, Depends(get_catalog_cache)]


@router.get("", response_model=DestinationList)
async def list_destinations(request: Request, cache: CacheDep) -> Response:
    return await cache.load_response(request, load_destinations)


@router.get("/{destination_id}/plans", response_model=PlanList)
async def list_plans(destination_id: Slug, request: Request, cache: CacheDep) -> Response:
    return await cache.load_response(request, partial(load_plans, destination_id=destination_id))
