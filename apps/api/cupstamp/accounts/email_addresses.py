import unicodedata
from contextlib import suppress


def normalize_email(email: str) -> str:
    """Return the one spelling under which a mailbox is stored and rate-limited."""
    local_part, separator, domain = unicodedata.normalize("NFKC", email).lower().rpartition("@")
    # Mail goes to the domain's IDNA form, which has no invisible characters. A domain without
    # that form fails when the code is sent.
    with suppress(UnicodeError):
        domain = domain.encode("idna").decode("idna")
    return f"{local_part}{separator}{domain}".strip()
