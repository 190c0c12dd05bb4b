from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from cupstamp.accounts.models import Session, SocketTicket

TICKET_LIFETIME = timedelta(seconds=30)


def issue_ticket(session: Session) -> SocketTicket:
    return SocketTicket.objects.create(session=session, expires_at=timezone.now() + TICKET_LIFETIME)


def redeem_ticket(ticket_id: UUID) -> Session | None:
    """Return the ticket's session, or None if the ticket is unknown, expired or already used."""
    tickets = SocketTicket.objects.filter(id=ticket_id, expires_at__gt=timezone.now())
    session = Session.objects.filter(socket_tickets__in=tickets).first()
    # Of concurrent callers, only one deletes the row.
    deleted_count, _ = tickets.delete()
    return session if deleted_count else None
