from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import Session, col, select

from atajo.core.errors import NotFoundError
from atajo.core.rate_limits import RateLimit, enforce_rate_limit
from atajo.core.settings import Settings
from atajo.features.mail.outbox import enqueue_team_mail
from atajo.models.support import SupportTicket, TicketStatus
from atajo.models.user import User

TICKET_LIMIT = RateLimit("support message", 10, timedelta(hours=1))


def create_ticket(session: Session, settings: Settings, user: User, message: str) -> SupportTicket:
    enforce_rate_limit(session, settings, TICKET_LIMIT, str(user.id))
    ticket = SupportTicket(user_id=user.id, message=message)
    session.add(ticket)
    session.flush()
    enqueue_team_mail(session, settings, f"Support ticket {ticket.id}", message, author=user)
    session.commit()
    return ticket


def list_open_tickets(session: Session) -> Sequence[tuple[SupportTicket, User]]:
    statement = select(SupportTicket, User).join(User)
    statement = statement.where(SupportTicket.status == TicketStatus.OPEN)
    return session.exec(statement.order_by(col(SupportTicket.id))).all()


def close_ticket(session: Session, ticket_id: int) -> None:
    ticket = session.get(SupportTicket, ticket_id)
    if ticket is None:
        raise NotFoundError("ticket_not_found", f"No ticket has id {ticket_id}.")
    ticket.status = TicketStatus.CLOSED
    session.commit()
