"""Settings for the end-to-end tests: the development settings with a database of their own."""

from dev.settings import *  # noqa: F403 (a settings module extends another this way)
from dev.settings import DATABASES

DATABASES["default"]["NAME"] += "_e2e"
