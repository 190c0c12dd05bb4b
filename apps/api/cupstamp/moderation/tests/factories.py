from cupstamp.accounts.tests.factories import ProfileFactory
from cupstamp.moderation.services import create_report


def file_report(target, *, reporter=None, reason="spam", details=None):
    """Report a visit, photo, comment, profile or café, by default as a new member."""
    report, _ = create_report(
        reporter_id=(reporter or ProfileFactory()).id,
        target_type=type(target).__name__.lower(),
        target_id=target.id,
        reason=reason,
        details=details,
    )
    return report
