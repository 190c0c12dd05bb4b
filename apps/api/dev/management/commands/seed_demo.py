from datetime import timedelta
from random import Random
from typing import Any

from django.core.management.base import BaseCommand
from django.utils import timezone

from cupstamp.social.services import create_block
from dev.demo import community, visits
from dev.demo.content import MEMBERS


class Command(BaseCommand):
    help = "Creates invented members with visits to the bundled cafés. Requires load_dataset."

    def handle(self, *args: Any, **options: Any) -> None:
        random = Random(7)  # noqa: S311 (seeded so that every developer sees the same data)
        today = timezone.localdate()
        profiles = {member.handle: community.create_profile(member) for member in MEMBERS}
        community.create_reports(
            profiles["bean_deals"], profiles["ines_c"], today - timedelta(days=430), random
        )

        planned_visits = [
            visit
            for member in MEMBERS
            for visit in visits.plan_visits(
                profiles[member.handle], member.country_codes, today, random
            )
        ]
        visits.create_visits(planned_visits, random)
        visits.save_wishlist(profiles["mara"])

        community.create_follows(profiles)
        community.create_likes_and_comments(random)
        community.create_follow_request(profiles["elias"], profiles["mara"])
        create_block(blocker_id=profiles["mara"].id, blocked_id=profiles["bean_deals"].id)
        community.backdate_activity()
        self.stdout.write(f"Created {len(profiles)} demo members and {len(planned_visits)} visits.")
