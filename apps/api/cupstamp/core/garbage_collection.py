import gc


def tune_garbage_collector_for_jobs() -> None:
    """Collect less often. An API process keeps the default, under which it uses less memory.

    At the default threshold, a job that holds thousands of rows spends over a tenth of its time in
    collections that scan them again.
    """
    gc.set_threshold(10_000)
