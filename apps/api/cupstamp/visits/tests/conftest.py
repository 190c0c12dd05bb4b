from datetime import date

import pytest

from cupstamp.cafes.tests.factories import CafeFactory
from cupstamp.visits.tests.factories import VisitFactory


@pytest.fixture
def cafe(db):
    return CafeFactory()


@pytest.fixture
def visit(profile, cafe):
    return VisitFactory(profile=profile, cafe=cafe, visited_on=date(2026, 5, 1))
