import os
import runpy
import ssl
import subprocess
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured

REQUIRED_VARIABLES = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "DOMAIN": "api.example.com",
    "OPERATOR_NAME": "Example Ltd",
    "SUPPORT_EMAIL": "help@example.com",
    "DATABASE_URL": "postgres:///cupstamp",
    "REDIS_URL": "redis://localhost",
    "EMAIL_URL": "smtp://localhost:25",
}


@pytest.fixture
def load_settings(monkeypatch):
    def run_settings_module(**variables):
        for name, value in (REQUIRED_VARIABLES | variables).items():
            monkeypatch.setenv(name, value)
        return runpy.run_module("config.settings.production")

    return run_settings_module


def test_default_settings_pass_the_deployment_checks(settings):
    environment = os.environ | REQUIRED_VARIABLES
    del environment["DJANGO_SETTINGS_MODULE"]
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]

    output = subprocess.check_output(command, cwd=settings.BASE_DIR, env=environment, text=True)

    assert output == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(load_settings, name):
    with pytest.raises(ImproperlyConfigured, match=f"Set the {name} environment variable"):
        load_settings(**{name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("DATABASE_URL", "postgres://db.example.com/cupstamp"),
        ("DATABASE_URL", "postgres://db.example.com/cupstamp?sslmode=require"),
        ("DATABASE_URL", "postgres://db.example.com/cupstamp?sslmode=verify-ca"),
        ("DATABASE_URL", "postgres:///cupstamp?host=db.example.com"),
        ("DATABASE_URL", "postgres:///cupstamp?hostaddr=192.0.2.1"),
        ("REDIS_URL", "redis://redis.example.com"),
        ("REDIS_URL", "rediss://redis.example.com?ssl_cert_reqs=none"),
        ("EMAIL_URL", "smtp://mail.example.com:25"),
        ("EMAIL_URL", "consolemail://"),
    ],
)
def test_unsafe_value_is_rejected(load_settings, name, value):
    with pytest.raises(ImproperlyConfigured, match=f"^{name} "):
        load_settings(**{name: value})


def test_remote_database_with_verified_tls_is_accepted(load_settings):
    loaded = load_settings(DATABASE_URL="postgres://db.example.com/cupstamp?sslmode=verify-full")

    assert loaded["DATABASES"]["default"]["OPTIONS"]["sslmode"] == "verify-full"


@pytest.mark.parametrize(
    ("scheme", "setting"), [("smtp+tls", "EMAIL_USE_TLS"), ("smtp+ssl", "EMAIL_USE_SSL")]
)
def test_remote_smtp_with_tls_is_accepted(load_settings, scheme, setting):
    assert load_settings(EMAIL_URL=f"{scheme}://mail.example.com:587")[setting] is True


def test_celery_verifies_the_redis_certificate(load_settings):
    loaded = load_settings(REDIS_URL="rediss://redis.example.com")

    assert loaded["CELERY_BROKER_USE_SSL"] == {"ssl_cert_reqs": ssl.CERT_REQUIRED}


def test_host_on_the_same_machine_needs_no_tls(load_settings):
    loaded = load_settings(REDIS_URL="redis://redis", LOCAL_HOSTS="redis")

    assert loaded["CELERY_BROKER_URL"] == "redis://redis"
