from fastapi import APIRouter, Response

from atajo.dependencies import SessionDep
from atajo.features.previews.service import get_thumbnail_content

router = APIRouter()

# A new image gets a new key.
IMMUTABLE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}


@router.get("/thumbnails/{key}")
def get_thumbnail(key: str, session: SessionDep) -> Response:
    content = get_thumbnail_content(session, key)
    return Response(content, headers=IMMUTABLE_HEADERS, media_type="image/webp")
