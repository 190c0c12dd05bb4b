from collections.abc import Iterator
from contextlib import contextmanager

from django.db import InterfaceError, OperationalError
from django.db.models import QuerySet

from cupstamp.account_data.models import ExportJob, ImportJob


@contextmanager
def record_failure(
    jobs: QuerySet[ImportJob] | QuerySet[ExportJob], failed_status: str
) -> Iterator[None]:
    """Set `failed_status` if the block raises. A database outage leaves the job to be resumed."""
    try:
        yield
    except (OperationalError, InterfaceError):
        raise
    except Exception:
        jobs.update(status=failed_status)
        raise
