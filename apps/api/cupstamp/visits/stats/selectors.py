from cupstamp.cafes.models import Cafe
from cupstamp.visits.models import CafeStats


def get_cafe_stats(cafe: Cafe) -> CafeStats:
    """Makes no query if `cafe` was loaded with `select_related("stats")`."""
    try:
        return cafe.stats
    except CafeStats.DoesNotExist:
        return CafeStats()
