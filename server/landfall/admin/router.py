from fastapi import APIRouter

from landfall.admin import actions, sign_in, views

router = APIRouter(include_in_schema=False)
for module in (sign_in, views, actions):
    router.include_router(module.router, prefix="/admin")
