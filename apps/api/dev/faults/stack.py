"""The processes of infra/compose.yaml on loopback, with a PostgreSQL and an inbox of their own."""

import os
import secrets
import shlex
import shutil
import signal
import socket
import subprocess
import sys
from pathlib import Path

from config.settings.base import BASE_DIR
from dev.faults.processes import Process, wait_until

REPOSITORY_DIRECTORY = BASE_DIR.parents[1]
INFRA_DIRECTORY = REPOSITORY_DIRECTORY / "infra"
HOST = "127.0.0.1"
PORT_NAMES = ("proxy", "api-1", "api-2", "socket", "postgres", "redis", "smtp", "inbox")
# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


class Stack:
    def __init__(self, directory: Path, first_port: int) -> None:
        self.directory = directory
        self.ports = {name: first_port + index for index, name in enumerate(PORT_NAMES)}
        self.api_url = f"https://localhost:{self.ports['proxy']}"
        self.inbox_url = f"http://{self._get_address('inbox')}"
        self.media_directory = directory / "media"
        self.certificate_path = directory / "caddy/pki/authorities/local/root.crt"
        self.environment = self._build_environment()
        self.processes = {
            name: Process(shlex.split(command), self.environment, directory / f"{name}.log")
            for name, command in self._build_commands().items()
        }
        self.processes["postgres"].user = POSTGRES_USER

    def start(self) -> None:
        for port in self.ports.values():
            socket.create_server((HOST, port)).close()  # Raises if another program has the port.
        self._start_database()
        for name, process in self.processes.items():
            if name != "postgres":
                process.start()
        wait_until(self.is_listening, "every process to listen")
        wait_until(self.certificate_path.exists, "the proxy's certificate")

    def stop(self) -> None:
        for name, process in reversed(self.processes.items()):
            # SIGQUIT lets PostgreSQL release its shared memory.
            process.kill(signal.SIGQUIT if name == "postgres" else signal.SIGKILL)

    def is_listening(self) -> bool:
        try:
            for port in self.ports.values():
                socket.create_connection((HOST, port)).close()
        except ConnectionError:
            return False
        return True

    def get_database_url(self, database_name: str) -> str:
        return f"postgres://cupstamp@{self._get_address('postgres')}/{database_name}"

    def create_database(self, name: str) -> None:
        self.run_command("psql", "-c", f"CREATE DATABASE {name}", self.get_database_url("postgres"))

    def run_command(self, *command: str | Path, user: str | None = None) -> None:
        subprocess.check_output(command, cwd=self.directory, env=self.environment, user=user)

    def _start_database(self) -> None:
        if POSTGRES_USER:
            shutil.chown(self.directory, POSTGRES_USER)
        initdb_options = ("--username=cupstamp", "--auth=trust", "--encoding=UTF8")
        self.run_command("initdb", *initdb_options, "postgres", user=POSTGRES_USER)
        self.processes["postgres"].start()
        probe = ["pg_isready", "--quiet", "--dbname", self.get_database_url("postgres")]
        wait_until(lambda: subprocess.call(probe, env=self.environment) == 0, "PostgreSQL")
        self.create_database("cupstamp")
        self.run_command("python", BASE_DIR / "manage.py", "migrate")
        self.run_command("python", BASE_DIR / "manage.py", "load_dataset")

    def _get_address(self, name: str) -> str:
        return f"{HOST}:{self.ports[name]}"

    def _build_commands(self) -> dict[str, str]:
        ports = self.ports
        inbox = shlex.quote(str(REPOSITORY_DIRECTORY / "dev/inbox/inbox.py"))
        gunicorn = "gunicorn --config python:config.gunicorn"
        return {
            "postgres": f"postgres -D postgres -h {HOST} -p {ports['postgres']} -k ''",
            "redis": f"redis-server --bind {HOST} --port {ports['redis']} --appendonly yes",
            "smtp": f"python {inbox} --smtp-port {ports['smtp']} --http-port {ports['inbox']}",
            "api-1": f"{gunicorn} --bind {self._get_address('api-1')}",
            "api-2": f"{gunicorn} --bind {self._get_address('api-2')}",
            "socket": f"daphne -v 0 -b {HOST} -p {ports['socket']} config.asgi:application",
            "worker": "celery --app config worker --concurrency 2",
            "scheduler": "celery --app config beat",
            "proxy": f"caddy run --config {shlex.quote(str(INFRA_DIRECTORY / 'Caddyfile'))}",
        }

    def _build_environment(self) -> dict[str, str]:
        postgres_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        return {
            "PATH": f"{Path(sys.executable).parent}:{postgres_directory}:{os.environ['PATH']}",
            "PYTHONPATH": str(BASE_DIR),
            "LANG": "C.UTF-8",
            "SECRET_KEY": secrets.token_hex(32),
            "DOMAIN": "localhost",
            "OPERATOR_NAME": "Example Ltd",
            "SUPPORT_EMAIL": "hello@cupstamp.example",
            "DATABASE_URL": self.get_database_url("cupstamp"),
            "REDIS_URL": f"redis://{self._get_address('redis')}/0",
            "EMAIL_URL": f"smtp://{self._get_address('smtp')}",
            "MEDIA_ROOT": str(self.media_directory),
            "HOURLY_SIGN_INS_PER_IP": "100000",
            "SITE_ADDRESS": self.api_url,
            "API_UPSTREAMS": f"{self._get_address('api-1')} {self._get_address('api-2')}",
            "SOCKET_UPSTREAMS": self._get_address("socket"),
            "CADDY_GLOBAL_OPTIONS": (
                f"default_bind {HOST}\nauto_https disable_redirects\nskip_install_trust"
            ),
            "XDG_CONFIG_HOME": str(self.directory),
            "XDG_DATA_HOME": str(self.directory),
        }
