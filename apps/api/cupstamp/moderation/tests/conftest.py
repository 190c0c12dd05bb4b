import pytest

from cupstamp.accounts.tests.factories import ProfileFactory


@pytest.fixture
def moderator(db):
    return ProfileFactory(is_moderator=True)


@pytest.fixture
def moderator_client(create_client, moderator):
    return create_client(moderator)
