import uuid

import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("cafes", "0001_initial"),
        ("visits", "0001_create_visit_sequence"),
    ]

    operations = [
        migrations.CreateModel(
            name="CafeStats",
            fields=[
                (
                    "cafe",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="stats",
                        serialize=False,
                        to="cafes.cafe",
                    ),
                ),
                ("visitor_count", models.PositiveIntegerField(default=0)),
                ("go_back_pct", models.PositiveSmallIntegerField(null=True)),
                ("avg_cup", models.DecimalField(decimal_places=1, max_digits=2, null=True)),
                ("avg_room", models.DecimalField(decimal_places=1, max_digits=2, null=True)),
            ],
            options={
                "verbose_name_plural": "cafe stats",
            },
        ),
        migrations.CreateModel(
            name="Visit",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                (
                    "sequence",
                    models.BigIntegerField(
                        db_default=models.Func(models.Value("visit_sequence"), function="nextval"),
                        help_text="The order of creation. Cursors use it because it reveals no time of day.",
                        unique=True,
                    ),
                ),
                ("cafe_lat", models.FloatField()),
                ("cafe_lng", models.FloatField()),
                ("visited_on", models.DateField()),
                ("drink", models.CharField(max_length=40, null=True)),
                ("cup_score", models.SmallIntegerField()),
                ("room_score", models.SmallIntegerField()),
                ("would_go_back", models.BooleanField()),
                ("note", models.CharField(max_length=500, null=True)),
                (
                    "visibility",
                    models.TextField(
                        choices=[
                            ("public", "Public"),
                            ("followers", "Followers"),
                            ("private", "Private"),
                        ]
                    ),
                ),
                ("hidden", models.BooleanField(default=False)),
                (
                    "revision",
                    models.BigIntegerField(help_text="The profile's revision at the last change."),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "cafe",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="visits",
                        to="cafes.cafe",
                    ),
                ),
                (
                    "profile",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="visits",
                        to="accounts.profile",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Stamp",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("country_code", models.CharField(max_length=2)),
                ("stamped_on", models.DateField()),
                (
                    "cafe",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="stamps",
                        to="cafes.cafe",
                    ),
                ),
                (
                    "city",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="stamps",
                        to="cafes.city",
                    ),
                ),
                (
                    "profile",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="stamps",
                        to="accounts.profile",
                    ),
                ),
                (
                    "visit",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="stamp",
                        to="visits.visit",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Photo",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("storage_key", models.UUIDField(default=uuid.uuid4, unique=True)),
                ("width", models.PositiveSmallIntegerField()),
                ("height", models.PositiveSmallIntegerField()),
                ("hidden", models.BooleanField(default=False)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "visit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="photos",
                        to="visits.visit",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="SavedCafe",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                (
                    "state",
                    models.TextField(
                        choices=[
                            ("want_to_try", "Want To Try"),
                            ("visited", "Visited"),
                            ("go_back", "Go Back"),
                        ]
                    ),
                ),
                ("note", models.CharField(max_length=500, null=True)),
                (
                    "revision",
                    models.BigIntegerField(help_text="The profile's revision at the last change."),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "cafe",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="saved_cafes",
                        to="cafes.cafe",
                    ),
                ),
                (
                    "profile",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="saved_cafes",
                        to="accounts.profile",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["profile", "revision"], name="saved_cafe_profile_revision")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("profile", "cafe"), name="saved_cafe_unique_pair"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("state__in", ["want_to_try", "visited", "go_back"])),
                        name="saved_cafe_valid_state",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="Tombstone",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "kind",
                    models.TextField(
                        choices=[
                            ("visit", "Visit"),
                            ("photo", "Photo"),
                            ("saved_cafe", "Saved Cafe"),
                        ]
                    ),
                ),
                ("object_id", models.UUIDField(help_text="For a saved café, the id of the café.")),
                (
                    "revision",
                    models.BigIntegerField(help_text="The profile's revision at the deletion."),
                ),
                (
                    "profile",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="tombstones",
                        to="accounts.profile",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["profile", "revision"], name="tombstone_profile_revision")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("object_id", "kind", "profile"), name="tombstone_unique_object"
                    )
                ],
            },
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(fields=["profile", "-sequence"], name="visit_profile_sequence"),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(fields=["cafe", "-sequence"], name="visit_cafe_sequence"),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                condition=models.Q(("hidden", False), ("visibility", "public")),
                fields=["-sequence"],
                name="visit_public_sequence",
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                fields=["profile", "cafe_lat", "cafe_lng"],
                include=("cafe", "visited_on", "would_go_back", "hidden", "visibility"),
                name="visit_profile_position",
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(fields=["profile", "revision"], name="visit_profile_revision"),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                condition=models.Q(("hidden", False), ("visibility", "public")),
                fields=["cafe", "profile", "-visited_on"],
                include=("cup_score", "room_score", "would_go_back"),
                name="visit_cafe_stats",
            ),
        ),
        migrations.AddConstraint(
            model_name="visit",
            constraint=models.UniqueConstraint(
                fields=("profile", "cafe", "visited_on"), name="visit_once_per_day"
            ),
        ),
        migrations.AddConstraint(
            model_name="visit",
            constraint=models.CheckConstraint(
                condition=models.Q(("cup_score__range", (1, 5)), ("room_score__range", (1, 5))),
                name="visit_valid_scores",
            ),
        ),
        migrations.AddConstraint(
            model_name="visit",
            constraint=models.CheckConstraint(
                condition=models.Q(("visibility__in", ["public", "followers", "private"])),
                name="visit_valid_visibility",
            ),
        ),
    ]
