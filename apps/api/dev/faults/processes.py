import os
import signal
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path


@dataclass
class Process:
    """A server in its own process group, so that a signal reaches its workers and nothing else."""

    command: Sequence[str]
    environment: Mapping[str, str]
    log_path: Path
    user: str | None = None
    _popen: subprocess.Popen[bytes] | None = field(default=None, init=False)

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._popen = subprocess.Popen(
                self.command,
                cwd=self.log_path.parent,
                env=self.environment,
                user=self.user,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill(self, signal_number: int = signal.SIGKILL) -> None:
        if self._popen is not None:
            with suppress(ProcessLookupError):
                os.killpg(self._popen.pid, signal_number)
            self._popen.wait()
            self._popen = None


def wait_until(
    condition: Callable[[], bool],
    description: str,
    timeout: float = 120,
    poll_interval: float = 0.25,
) -> float:
    """Poll `condition` and return the seconds that passed until it held."""
    start_time = time.monotonic()
    while not condition():
        if time.monotonic() - start_time > timeout:
            raise TimeoutError(f"Timed out after {timeout} s waiting for {description}.")
        time.sleep(poll_interval)
    return time.monotonic() - start_time
