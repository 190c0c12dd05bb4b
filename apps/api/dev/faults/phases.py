import statistics
import time
from collections import Counter
from dataclasses import dataclass

from dev.faults.client import OK, UNAVAILABLE, Attempt
from dev.faults.probe import Probe
from dev.faults.processes import wait_until
from dev.faults.stack import Stack

# Lets the requests that a fault delayed finish within their own phase.
SETTLE_SECONDS = 10


@dataclass(frozen=True)
class Fault:
    process_name: str
    allows_503: bool


FAULTS = (
    Fault("api-1", allows_503=True),
    Fault("socket", allows_503=False),
    Fault("worker", allows_503=False),
    Fault("redis", allows_503=False),
    Fault("smtp", allows_503=True),
    Fault("postgres", allows_503=True),
)


def run_steady_phase(attempts: list[Attempt], duration_seconds: int) -> list[str]:
    first_index = len(attempts)
    time.sleep(duration_seconds)
    print(f"No fault for {duration_seconds} s")
    return _review_attempts("no fault", attempts[first_index:], allows_503=False)


def run_fault_phase(
    fault: Fault, stack: Stack, probe: Probe, attempts: list[Attempt], outage_seconds: int
) -> list[str]:
    """Kill one process and start it again, as a supervisor would. No other is restarted."""
    first_index = len(attempts)
    name = fault.process_name
    stack.processes[name].kill()
    time.sleep(outage_seconds)
    stack.processes[name].start()
    recovery_seconds = wait_until(probe.is_stack_working, f"recovery from the loss of {name}")
    time.sleep(SETTLE_SECONDS)
    print(f"Killed {name} for {outage_seconds} s: recovered {recovery_seconds:.1f} s after restart")
    return _review_attempts(name, attempts[first_index:], allows_503=fault.allows_503)


def _review_attempts(phase_name: str, attempts: list[Attempt], *, allows_503: bool) -> list[str]:
    counts = Counter(attempt.outcome for attempt in attempts)
    durations_ms = [attempt.duration_seconds * 1000 for attempt in attempts]
    percentiles = statistics.quantiles(durations_ms, n=100)
    print(f"  {dict(counts)}, median {percentiles[49]:.0f} ms, p95 {percentiles[94]:.0f} ms")
    allowed_outcomes = {OK, UNAVAILABLE} if allows_503 else {OK}
    return [
        f"{count} requests ended with '{outcome}' in the phase '{phase_name}'."
        for outcome, count in counts.items()
        if outcome not in allowed_outcomes
    ]
