from unittest.mock import patch

import psycopg
import pytest
from django.core.management import CommandError
from django.db import connection

from dev import database
from dev.database import ensure_database


def test_unreachable_server_says_how_to_set_the_address(tmp_path):
    with pytest.raises(
        CommandError, match=r"^Cannot connect to PostgreSQL .* set DATABASE_URL=.*$"
    ):
        ensure_database({"dbname": "cupstamp", "host": str(tmp_path)})


def test_missing_role_says_how_to_create_it():
    error = psycopg.OperationalError('connection failed: FATAL:  role "mara" does not exist')

    with (
        patch("psycopg.connect", side_effect=error),
        pytest.raises(CommandError, match="createuser --createdb mara"),
    ):
        ensure_database({"dbname": "cupstamp"})


def test_missing_extension_names_the_package(db, monkeypatch):
    monkeypatch.setattr(database, "REQUIRED_EXTENSIONS", {"cube", "absent"})

    with pytest.raises(CommandError, match=r"extensions absent\. .*postgresql-contrib"):
        ensure_database(connection.get_connection_params())
