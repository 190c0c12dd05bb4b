import pytest
from django.utils.module_loading import import_string

from config.settings.schedule import SCHEDULES_BY_TASK


@pytest.mark.parametrize("task_name", SCHEDULES_BY_TASK)
def test_scheduled_task_exists(task_name):
    assert import_string(task_name).name == task_name
