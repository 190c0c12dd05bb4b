import uuid

import django.contrib.postgres.indexes
import django.db.models.deletion
import django.db.models.expressions
import django.db.models.functions.comparison
import django.db.models.functions.math
from django.contrib.postgres.operations import CreateExtension, TrigramExtension
from django.db import migrations, models

import cupstamp.cafes.geometry


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        # Both extensions are trusted, so the owner of the database may create them.
        CreateExtension("cube"),
        TrigramExtension(),
        migrations.CreateModel(
            name="City",
            fields=[
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                (
                    "position",
                    models.GeneratedField(
                        db_persist=True,
                        expression=cupstamp.cafes.geometry.Cube(
                            django.db.models.expressions.CombinedExpression(
                                django.db.models.functions.math.Cos(
                                    django.db.models.functions.math.Radians("lat")
                                ),
                                "*",
                                django.db.models.functions.math.Cos(
                                    django.db.models.functions.math.Radians("lng")
                                ),
                            ),
                            django.db.models.expressions.CombinedExpression(
                                django.db.models.functions.math.Cos(
                                    django.db.models.functions.math.Radians("lat")
                                ),
                                "*",
                                django.db.models.functions.math.Sin(
                                    django.db.models.functions.math.Radians("lng")
                                ),
                            ),
                            django.db.models.functions.math.Sin(
                                django.db.models.functions.math.Radians("lat")
                            ),
                        ),
                        output_field=cupstamp.cafes.geometry.CubeField(),
                    ),
                ),
                (
                    "id",
                    models.IntegerField(
                        help_text="The GeoNames id.", primary_key=True, serialize=False
                    ),
                ),
                ("name", models.TextField()),
                ("region", models.TextField(blank=True)),
                ("country_code", models.CharField(max_length=2)),
                ("country_name", models.TextField()),
                ("time_zone", models.TextField()),
                ("population", models.PositiveIntegerField()),
                ("is_district", models.BooleanField(default=False)),
                (
                    "parent_name",
                    models.TextField(blank=True, help_text="The city that a district is part of."),
                ),
                (
                    "admin_codes",
                    models.TextField(blank=True, help_text="GeoNames admin codes, joined by dots."),
                ),
                (
                    "area_search_text",
                    models.TextField(
                        blank=True, help_text="Matches the country in 'Paris, France'."
                    ),
                ),
                (
                    "cafe_count",
                    models.PositiveIntegerField(default=0, help_text="Its listed cafés."),
                ),
            ],
            options={
                "verbose_name_plural": "cities",
                "indexes": [
                    models.Index(
                        django.db.models.functions.comparison.Cast(
                            django.db.models.expressions.CombinedExpression(
                                django.db.models.expressions.CombinedExpression(
                                    django.db.models.functions.math.Floor(
                                        django.db.models.expressions.CombinedExpression(
                                            models.F("lat"), "*", models.Value(2)
                                        )
                                    ),
                                    "*",
                                    models.Value(1000),
                                ),
                                "+",
                                django.db.models.functions.math.Floor(
                                    django.db.models.expressions.CombinedExpression(
                                        models.F("lng"), "*", models.Value(2)
                                    )
                                ),
                            ),
                            models.IntegerField(),
                        ),
                        name="city_cell",
                    ),
                    django.contrib.postgres.indexes.GistIndex(
                        condition=models.Q(("cafe_count__gt", 0)),
                        fields=["position"],
                        name="city_with_cafes_position",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="Cafe",
            fields=[
                ("lat", models.FloatField()),
                ("lng", models.FloatField()),
                (
                    "position",
                    models.GeneratedField(
                        db_persist=True,
                        expression=cupstamp.cafes.geometry.Cube(
                            django.db.models.expressions.CombinedExpression(
                                django.db.models.functions.math.Cos(
                                    django.db.models.functions.math.Radians("lat")
                                ),
                                "*",
                                django.db.models.functions.math.Cos(
                                    django.db.models.functions.math.Radians("lng")
                                ),
                            ),
                            django.db.models.expressions.CombinedExpression(
                                django.db.models.functions.math.Cos(
                                    django.db.models.functions.math.Radians("lat")
                                ),
                                "*",
                                django.db.models.functions.math.Sin(
                                    django.db.models.functions.math.Radians("lng")
                                ),
                            ),
                            django.db.models.functions.math.Sin(
                                django.db.models.functions.math.Radians("lat")
                            ),
                        ),
                        output_field=cupstamp.cafes.geometry.CubeField(),
                    ),
                ),
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                (
                    "provider_place_id",
                    models.TextField(help_text="Such as osm:node/42 or member:<id>."),
                ),
                ("name", models.CharField(max_length=255)),
                ("search_text", models.TextField()),
                ("address", models.CharField(blank=True, max_length=255)),
                ("hours_text", models.CharField(blank=True, max_length=255)),
                ("website", models.CharField(blank=True, max_length=255)),
                ("city_name", models.TextField()),
                ("country_code", models.CharField(max_length=2)),
                ("country_name", models.TextField()),
                ("time_zone", models.TextField()),
                ("is_closed", models.BooleanField(default=False)),
                (
                    "corrected_fields",
                    models.JSONField(
                        blank=True,
                        default=list,
                        help_text="Fields that a moderator set, which imports leave unchanged.",
                    ),
                ),
                (
                    "last_fetched_at",
                    models.DateTimeField(
                        blank=True,
                        help_text="The snapshot time of the newest dated file that was applied.",
                        null=True,
                    ),
                ),
                (
                    "added_by",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="added_cafes",
                        to="accounts.profile",
                    ),
                ),
                (
                    "private_to",
                    models.ForeignKey(
                        blank=True,
                        help_text="The member who added the café, until they log a visit that others may see.",
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="private_cafes",
                        to="accounts.profile",
                    ),
                ),
                (
                    "city",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="cafes",
                        to="cafes.city",
                    ),
                ),
            ],
            options={
                "indexes": [
                    django.contrib.postgres.indexes.GistIndex(
                        fields=["position"], include=("id", "search_text"), name="cafe_position"
                    ),
                    models.Index(
                        django.db.models.functions.comparison.Cast(
                            django.db.models.expressions.CombinedExpression(
                                django.db.models.expressions.CombinedExpression(
                                    django.db.models.functions.math.Floor(
                                        django.db.models.expressions.CombinedExpression(
                                            models.F("lat"), "*", models.Value(2)
                                        )
                                    ),
                                    "*",
                                    models.Value(1000),
                                ),
                                "+",
                                django.db.models.functions.math.Floor(
                                    django.db.models.expressions.CombinedExpression(
                                        models.F("lng"), "*", models.Value(2)
                                    )
                                ),
                            ),
                            models.IntegerField(),
                        ),
                        name="cafe_cell",
                    ),
                    models.Index(fields=["city", "is_closed", "private_to"], name="cafe_city"),
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["search_text"],
                        name="cafe_name_trigrams",
                        opclasses=["gin_trgm_ops"],
                    ),
                    models.Index(
                        fields=["search_text"],
                        name="cafe_name_prefix",
                        opclasses=["text_pattern_ops"],
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("provider_place_id",), name="cafe_provider_place_id"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("lat__range", (-90, 90)), ("lng__range", (-180, 180))),
                        name="cafe_valid_coordinates",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="CityName",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "search_key",
                        "city_id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("search_key", models.TextField(db_collation="C")),
                (
                    "rank",
                    models.PositiveIntegerField(help_text="Higher ranks are suggested first."),
                ),
                (
                    "city",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="names",
                        to="cafes.city",
                    ),
                ),
            ],
            options={
                "indexes": [models.Index(fields=["rank"], name="city_name_rank")],
            },
        ),
    ]
