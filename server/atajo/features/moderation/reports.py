"""Reports reach the team by mail. Only an operator ever disables a link."""

from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import Session, col, select

from atajo.core.clock import get_current_time
from atajo.core.errors import NotFoundError
from atajo.core.rate_limits import RateLimit, enforce_rate_limit
from atajo.core.settings import Settings
from atajo.features.links.short_urls import build_short_url
from atajo.features.mail.outbox import enqueue_team_mail
from atajo.features.moderation.schemas import ReportCreate
from atajo.models.link import Link
from atajo.models.moderation import Report
from atajo.models.user import User

REPORT_LIMIT = RateLimit("report", 10, timedelta(hours=1))


def enforce_report_limit(session: Session, settings: Settings, reporter_key: str) -> None:
    enforce_rate_limit(session, settings, REPORT_LIMIT, reporter_key)


def report_link(
    session: Session, settings: Settings, reporter: User | None, link: Link, request: ReportCreate
) -> None:
    report_user(session, settings, reporter, session.get_one(User, link.owner_id), request, link)


def report_user(
    session: Session,
    settings: Settings,
    reporter: User | None,
    reported_user: User,
    request: ReportCreate,
    link: Link | None = None,
) -> None:
    report = Report(
        reporter_id=reporter.id if reporter else None,
        reported_user_id=reported_user.id,
        link_id=link.id if link else None,
        long_url=link.long_url if link else None,
        reason=request.reason,
        comment=request.comment,
    )
    session.add(report)
    session.flush()
    body = f"{describe_report(session, settings, report)}\n\n{report.comment}"
    enqueue_team_mail(session, settings, f"Report {report.id}: {report.reason}", body, reporter)
    session.commit()


def describe_report(session: Session, settings: Settings, report: Report) -> str:
    user = session.get_one(User, report.reported_user_id)
    description = f"user {user.username or user.id}"
    if report.link_id is None:
        return description
    link = session.get_one(Link, report.link_id)
    short_url = build_short_url(settings, link.domain, link.slug)
    edit_note = "" if link.long_url == report.long_url else f" (now {link.long_url})"
    return f"{short_url} -> {report.long_url}{edit_note} of {description}"


def list_open_reports(session: Session) -> Sequence[Report]:
    statement = select(Report).where(col(Report.resolved_at).is_(None))
    return session.exec(statement.order_by(col(Report.id))).all()


def resolve_report(session: Session, report_id: int) -> None:
    report = session.get(Report, report_id)
    if report is None:
        raise NotFoundError("report_not_found", f"No report has id {report_id}.")
    report.resolved_at = get_current_time()
    session.commit()
