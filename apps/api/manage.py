#!/usr/bin/env python
import os
import sys

from django.core.management import execute_from_command_line

from cupstamp.core.garbage_collection import tune_garbage_collector_for_jobs

if __name__ == "__main__":
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
    tune_garbage_collector_for_jobs()
    execute_from_command_line(sys.argv)
