import uuid
from collections.abc import Mapping
from typing import Self

from django.contrib.postgres.indexes import GinIndex, GistIndex
from django.core.validators import URLValidator
from django.db import models
from django.db.models import Q

from cupstamp.cafes.circle import Circle
from cupstamp.cafes.geometry import PositionedModel, PositionedQuerySet
from cupstamp.cafes.grid import CELL, build_cell_filter
from cupstamp.core.text import build_search_text

# OpenStreetMap's limit for a tag value.
MAX_TEXT_LENGTH = 255
# Keeps a value below the size limit of a b-tree entry at four bytes a character.
MAX_SEARCH_TEXT_LENGTH = 600

validate_website = URLValidator(schemes=["http", "https"])


def build_cafe_search_text(*names: str) -> str:
    return build_search_text(*names)[:MAX_SEARCH_TEXT_LENGTH]


class CityQuerySet(PositionedQuerySet["City"]):
    def within(self, lat: float, lng: float, radius_meters: float) -> Self:
        cities = super().within(lat, lng, radius_meters)
        return cities.filter(build_cell_filter([Circle(lat, lng, radius_meters)]))

    def with_cafes(self) -> Self:
        return self.filter(cafe_count__gt=0)


class City(PositionedModel):
    """A GeoNames populated place. A district can be searched for, but owns no cafés."""

    id = models.IntegerField(primary_key=True, help_text="The GeoNames id.")
    name = models.TextField()
    region = models.TextField(blank=True)
    country_code = models.CharField(max_length=2)
    country_name = models.TextField()
    time_zone = models.TextField()
    population = models.PositiveIntegerField()
    is_district = models.BooleanField(default=False)
    parent_name = models.TextField(blank=True, help_text="The city that a district is part of.")
    admin_codes = models.TextField(blank=True, help_text="GeoNames admin codes, joined by dots.")
    area_search_text = models.TextField(
        blank=True, help_text="Matches the country in 'Paris, France'."
    )
    cafe_count = models.PositiveIntegerField(default=0, help_text="Its listed cafés.")

    objects = CityQuerySet.as_manager()

    class Meta:
        verbose_name_plural = "cities"
        indexes = (
            # A GiST index on every city's position would add a third to the time of load_dataset.
            models.Index(CELL, name="city_cell"),
            GistIndex(
                name="city_with_cafes_position", fields=["position"], condition=Q(cafe_count__gt=0)
            ),
        )

    def __str__(self) -> str:
        return self.name

    @property
    def city_name(self) -> str:
        return self.parent_name or self.name


class CityName(models.Model):
    """One spelling by which geocoding finds a city."""

    pk = models.CompositePrimaryKey("search_key", "city_id")
    # The C collation lets the primary key's index answer prefix searches.
    search_key = models.TextField(db_collation="C")
    # Cities are never deleted, and checking this key would slow load_dataset by seconds.
    city = models.ForeignKey(
        City, models.DO_NOTHING, related_name="names", db_index=False, db_constraint=False
    )
    rank = models.PositiveIntegerField(help_text="Higher ranks are suggested first.")

    class Meta:
        indexes = (models.Index(name="city_name_rank", fields=["rank"]),)

    def __str__(self) -> str:
        return self.search_key


class CafeQuerySet(PositionedQuerySet["Cafe"]):
    def visible_to(self, profile_id: uuid.UUID) -> Self:
        return self.filter(Q(private_to=None) | Q(private_to=profile_id))

    def listed(self) -> Self:
        """Keep the cafés that every member finds in Explore."""
        return self.filter(private_to=None, is_closed=False)


class Cafe(PositionedModel):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    provider_place_id = models.TextField(help_text="Such as osm:node/42 or member:<id>.")
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    search_text = models.TextField()
    address = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    hours_text = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    website = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    city = models.ForeignKey(City, models.PROTECT, related_name="cafes", db_index=False)
    # Copied from the city, so that no list of cafés or visits needs another join.
    city_name = models.TextField()
    country_code = models.CharField(max_length=2)
    country_name = models.TextField()
    time_zone = models.TextField()
    added_by = models.ForeignKey(
        "accounts.Profile", models.SET_NULL, null=True, blank=True, related_name="added_cafes"
    )
    private_to = models.ForeignKey(
        "accounts.Profile",
        models.CASCADE,
        null=True,
        blank=True,
        related_name="private_cafes",
        help_text="The member who added the café, until they log a visit that others may see.",
    )
    is_closed = models.BooleanField(default=False)
    # An ArrayField would turn off the fast path of bulk_create(), which imports depend on.
    corrected_fields = models.JSONField(
        default=list,
        blank=True,
        help_text="Fields that a moderator set, which imports leave unchanged.",
    )
    last_fetched_at = models.DateTimeField(
        null=True,
        blank=True,
        help_text="The snapshot time of the newest dated file that was applied.",
    )

    objects = CafeQuerySet.as_manager()

    class Meta:
        indexes = (
            GistIndex(name="cafe_position", fields=["position"]),
            models.Index(CELL, name="cafe_cell"),
            # Covers the count of a city's listed cafés.
            models.Index(name="cafe_city", fields=["city", "is_closed", "private_to"]),
            GinIndex(name="cafe_name_trigrams", fields=["search_text"], opclasses=["gin_trgm_ops"]),
            models.Index(
                name="cafe_name_prefix", fields=["search_text"], opclasses=["text_pattern_ops"]
            ),
        )
        constraints = (
            models.UniqueConstraint(name="cafe_provider_place_id", fields=["provider_place_id"]),
            models.CheckConstraint(
                name="cafe_valid_coordinates",
                condition=Q(lat__range=(-90, 90), lng__range=(-180, 180)),
            ),
        )

    def __str__(self) -> str:
        return self.name

    def assign_fields(self, values: Mapping[str, object]) -> set[str]:
        """Set the fields named in `values`, and return the names of those that changed."""
        changed_fields = {field for field, value in values.items() if getattr(self, field) != value}
        for field in changed_fields:
            setattr(self, field, values[field])
        return changed_fields
