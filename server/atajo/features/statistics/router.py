from typing import Annotated

from fastapi import APIRouter, Query

from atajo.core.schemas import RowId
from atajo.dependencies import SessionDep, SettingsDep
from atajo.features.auth.dependencies import CurrentUser
from atajo.features.links.queries import get_owned_link
from atajo.features.statistics import overview, service
from atajo.features.statistics.periods import parse_time_zone
from atajo.features.statistics.schemas import OverviewResponse, StatisticsRange, StatisticsResponse

router = APIRouter(tags=["statistics"])

RangeQuery = Annotated[StatisticsRange, Query(alias="range")]
TimeZoneQuery = Annotated[str, Query(alias="timeZone", max_length=64)]


@router.get("/links/{link_id}/stats")
def get_link_statistics(
    link_id: RowId,
    user: CurrentUser,
    session: SessionDep,
    range_name: RangeQuery = StatisticsRange.MONTH,
    time_zone: TimeZoneQuery = "UTC",
) -> StatisticsResponse:
    link = get_owned_link(session, user.id, link_id)
    return service.get_link_statistics(session, link, range_name, parse_time_zone(time_zone))


@router.get("/overview")
def get_overview(
    user: CurrentUser,
    session: SessionDep,
    settings: SettingsDep,
    range_name: RangeQuery = StatisticsRange.MONTH,
    time_zone: TimeZoneQuery = "UTC",
) -> OverviewResponse:
    return overview.get_overview(session, settings, user.id, range_name, parse_time_zone(time_zone))
