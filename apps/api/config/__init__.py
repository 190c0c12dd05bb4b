import gc

from config.celery import app as celery_app

__all__ = ["celery_app"]

# At the default of 700, a job that holds thousands of rows spends over a tenth of its time in the
# garbage collector, which scans them again and again.
gc.set_threshold(10_000)
