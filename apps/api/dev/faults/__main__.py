"""Runs the production processes under load, kills each in turn, and checks that nothing is lost."""

import argparse
import shutil
import sys
import tempfile
from concurrent.futures import ThreadPoolExecutor
from itertools import pairwise
from pathlib import Path
from threading import Event

from dev.faults.checks import check_acknowledged_writes, check_backup, check_logs
from dev.faults.client import ApiClient, Attempt
from dev.faults.members import Member
from dev.faults.phases import FAULTS, run_fault_phase, run_steady_phase
from dev.faults.probe import Probe
from dev.faults.processes import wait_until
from dev.faults.stack import Stack

REQUIRED_PROGRAMS = ("caddy", "pg_config", "redis-server")


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.faults", description=__doc__)
    parser.add_argument("--members", type=int, default=200, help="Concurrent members.")
    parser.add_argument("--steady-seconds", type=int, default=300, help="Load before any fault.")
    parser.add_argument("--outage-seconds", type=int, default=20, help="Length of each fault.")
    parser.add_argument("--first-port", type=int, default=18400, help="First of 8 loopback ports.")
    return parser.parse_args()


def find_problems(stack: Stack, options: argparse.Namespace) -> list[str]:
    probe = Probe(stack)
    wait_until(probe.is_stack_working, "the first live update")
    attempts: list[Attempt] = []
    members = [Member(ApiClient(stack, attempts), seed) for seed in range(options.members)]
    for follower, followee in pairwise(members):
        follower.follow_member(followee)

    stop_event = Event()
    with ThreadPoolExecutor(len(members)) as executor:
        futures = [executor.submit(member.act_until, stop_event) for member in members]
        try:
            problems = run_steady_phase(attempts, options.steady_seconds)
            for fault in FAULTS:
                problems += run_fault_phase(fault, stack, probe, attempts, options.outage_seconds)
        finally:
            stop_event.set()
    problems += [
        f"A member stopped: {error}" for future in futures if (error := future.exception())
    ]
    return problems + check_acknowledged_writes(members) + check_logs(stack) + check_backup(stack)


def main() -> None:
    options = parse_options()
    if missing_programs := [name for name in REQUIRED_PROGRAMS if not shutil.which(name)]:
        sys.exit(f"The fault run needs these programs on PATH: {', '.join(missing_programs)}.")

    stack = Stack(Path(tempfile.mkdtemp(prefix="cupstamp-faults-")), options.first_port)
    print(f"Starting in {stack.directory}, which is kept with its logs if the run fails")
    try:
        stack.start()
        problems = find_problems(stack, options)
    finally:
        stack.stop()
    if problems:
        sys.exit("\n".join(problems))
    shutil.rmtree(stack.directory)
    print("Passed")


if __name__ == "__main__":
    main()
