from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Form, Query, Request, Response, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from atajo.core.schemas import RowId
from atajo.dependencies import ContextDep, SessionDep, SettingsDep, open_session
from atajo.features.auth.dependencies import CurrentUser
from atajo.features.links.queries import get_owned_link
from atajo.features.transfer import exporting
from atajo.features.transfer.csv_table import read_table
from atajo.features.transfer.importing import import_table
from atajo.features.transfer.schemas import ImportResponse

router = APIRouter(prefix="/links", tags=["transfer"])


class CsvResponse(Response):
    media_type = "text/csv"


def build_download_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


@router.post("/import")
def import_links(
    file: UploadFile,
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
    is_query_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
    is_form_dry_run: Annotated[bool, Form(alias="dryRun")] = False,
) -> ImportResponse:
    """`dryRun` works in the query and in the form: ignoring either would import by surprise."""
    table = read_table(file.file.read())
    return import_table(session, settings, user.id, table, is_query_dry_run or is_form_dry_run)


@router.get("/export", response_class=CsvResponse)
async def export_links(user: CurrentUser, request: Request, context: ContextDep) -> Response:
    async def generate_chunks() -> AsyncIterator[str]:
        """Each page takes a session of its own, so a slow client holds no connection."""
        yield exporting.format_header(exporting.LINK_HEADER)
        cursor = None
        while True:
            async with asynccontextmanager(open_session)(request, context) as session:
                text, cursor = await run_in_threadpool(
                    exporting.export_link_page, session, context.settings, user.id, cursor
                )
            yield text
            if cursor is None:
                return

    headers = build_download_headers("atajo-links.csv")
    return StreamingResponse(generate_chunks(), headers=headers, media_type=CsvResponse.media_type)


@router.get("/{link_id}/stats/export", response_class=CsvResponse)
def export_daily_clicks(link_id: RowId, user: CurrentUser, session: SessionDep) -> Response:
    link = get_owned_link(session, user.id, link_id)
    headers = build_download_headers(f"atajo-{link.slug}-clicks.csv")
    return CsvResponse(exporting.export_daily_clicks(session, link), headers=headers)
