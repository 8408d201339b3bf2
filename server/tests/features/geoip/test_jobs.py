from datetime import timedelta

import pytest
from sqlmodel import func, select

from atajo.core.clock import get_current_time
from atajo.features.geoip import service
from atajo.features.geoip.jobs import update_outdated_ranges
from atajo.models.geoip import GeoipImport, IpRange
from tests.factories import save_row


def has_ranges(session):
    return session.exec(select(func.count()).select_from(IpRange)).one() > 0


def test_first_run_imports_the_ranges(context, session):
    update_outdated_ranges(context)

    assert has_ranges(session)


@pytest.mark.parametrize(("age_days", "is_imported"), [(29, False), (31, True)])
def test_job_imports_monthly(context, session, age_days, is_imported):
    imported_at = get_current_time() - timedelta(days=age_days)
    save_row(session, GeoipImport(imported_at=imported_at, range_count=0))

    update_outdated_ranges(context)

    assert has_ranges(session) is is_imported


def test_job_imports_nothing_without_auto_update(context, session):
    context.settings.geoip_auto_update = False

    update_outdated_ranges(context)

    assert not has_ranges(session)


def test_shutdown_cancels_the_import(context, session, monkeypatch):
    monkeypatch.setattr(service, "PROGRESS_ROW_COUNT", 1)
    context.shutdown_event.set()

    update_outdated_ranges(context)

    assert not has_ranges(session)
