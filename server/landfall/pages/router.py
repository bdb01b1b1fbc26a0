from fastapi import APIRouter, Response

from landfall.errors import NotFoundError
from landfall.pages.static_files import load_static_files

STATIC_HEADERS = {"Cache-Control": "public, max-age=604800", "X-Content-Type-Options": "nosniff"}

router = APIRouter(include_in_schema=False)


@router.get("/static/{name}")
async def get_static_file(name: str) -> Response:
    file = load_static_files().get(name)
    if file is None:
        raise NotFoundError
    return Response(file.content, media_type=file.media_type, headers=STATIC_HEADERS)
