import pytest
from django.core.management import CommandError, call_command

from cupstamp.accounts.tests.factories import ProfileFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("options", "expected"), [([], True), (["--revoke"], False)])
def test_command_changes_the_flag(options, expected):
    profile = ProfileFactory(auth_user__email="mara@example.com", is_moderator=not expected)

    call_command("set_moderator", "Mara@Example.com", *options)

    profile.refresh_from_db()
    assert profile.is_moderator is expected


def test_unknown_address_is_named():
    with pytest.raises(CommandError, match=r"No account has the address nobody@example\.com"):
        call_command("set_moderator", "nobody@example.com")
