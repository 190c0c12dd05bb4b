from cupstamp.visits.models.photos import Photo
from cupstamp.visits.models.saved_cafes import SavedCafe, SaveState
from cupstamp.visits.models.stamps import Stamp
from cupstamp.visits.models.stats import CafeStats
from cupstamp.visits.models.tombstones import Tombstone
from cupstamp.visits.models.visits import Visibility, Visit, VisitQuerySet

__all__ = [
    "CafeStats",
    "Photo",
    "SaveState",
    "SavedCafe",
    "Stamp",
    "Tombstone",
    "Visibility",
    "Visit",
    "VisitQuerySet",
]
