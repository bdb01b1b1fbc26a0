from fastapi import APIRouter

from landfall.pages.router import router as static_router

router = APIRouter(include_in_schema=False)
router.include_router(static_router)
