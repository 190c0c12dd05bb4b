"""Creates development databases, and explains a PostgreSQL set-up that cannot."""

import re
from collections.abc import Mapping
from typing import Any

import psycopg
from django.core.management.base import CommandError
from psycopg import sql

REQUIRED_EXTENSIONS = {"cube", "pg_trgm"}
ADDRESS_HINT = "set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/cupstamp in apps/api/.env"


def ensure_database(parameters: Mapping[str, Any], *, recreate: bool = False) -> None:
    """Create the database that the psycopg connection `parameters` name, if it is missing."""
    name = parameters["dbname"]
    identifier = sql.Identifier(name)
    with _connect_to_server(parameters) as server:
        _check_extensions(server)
        try:
            if recreate:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
                statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
                server.execute(statement.format(identifier))
        except psycopg.errors.InsufficientPrivilege as error:
            role = server.info.user
            raise CommandError(
                f'The PostgreSQL role "{role}" may not create the database "{name}". '
                f'As a superuser, run: ALTER ROLE "{role}" CREATEDB;'
            ) from error


def _connect_to_server(parameters: Mapping[str, Any]) -> psycopg.Connection[Any]:
    server_parameters = {**parameters, "dbname": "postgres", "autocommit": True}
    try:
        return psycopg.connect(**server_parameters)
    except psycopg.OperationalError as error:
        # A failed connection has no SQLSTATE, so only its text tells the causes apart.
        if missing_role := re.search(r'role "(.+?)" does not exist', str(error)):
            raise CommandError(
                f'PostgreSQL has no role "{missing_role[1]}". Create it with '
                f"`sudo -u postgres createuser --createdb {missing_role[1]}`, or {ADDRESS_HINT}."
            ) from error
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise CommandError(
            f"Cannot connect to PostgreSQL ({reason}). Start it, or {ADDRESS_HINT}."
        ) from error


def _check_extensions(server: psycopg.Connection[Any]) -> None:
    available = {name for (name,) in server.execute("SELECT name FROM pg_available_extensions")}
    if missing := sorted(REQUIRED_EXTENSIONS - available):
        raise CommandError(
            f"PostgreSQL lacks the extensions {', '.join(missing)}. "
            "Install its contrib package (postgresql-contrib)."
        )
