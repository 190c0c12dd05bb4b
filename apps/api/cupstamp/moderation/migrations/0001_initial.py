import uuid

import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("cafes", "0001_initial"),
        ("interactions", "0001_initial"),
        ("visits", "0002_create_tables"),
    ]

    operations = [
        migrations.CreateModel(
            name="ModerationAction",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "outcome",
                    models.TextField(
                        choices=[
                            ("open", "Open"),
                            ("hidden", "Hidden"),
                            ("dismissed", "Dismissed"),
                            ("suspended", "Suspended"),
                            ("corrected", "Corrected"),
                        ]
                    ),
                ),
                (
                    "target_type",
                    models.TextField(
                        choices=[
                            ("visit", "Visit"),
                            ("photo", "Photo"),
                            ("comment", "Comment"),
                            ("profile", "Profile"),
                            ("cafe", "Cafe"),
                        ]
                    ),
                ),
                ("target_id", models.UUIDField()),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "author",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="received_moderation_actions",
                        to="accounts.profile",
                    ),
                ),
                (
                    "moderator",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="moderation_actions",
                        to="accounts.profile",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Report",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                (
                    "target_type",
                    models.TextField(
                        choices=[
                            ("visit", "Visit"),
                            ("photo", "Photo"),
                            ("comment", "Comment"),
                            ("profile", "Profile"),
                            ("cafe", "Cafe"),
                        ]
                    ),
                ),
                ("target_id", models.UUIDField()),
                (
                    "reason",
                    models.TextField(
                        choices=[
                            ("spam", "Spam"),
                            ("offensive", "Offensive"),
                            ("not_a_visit", "Not A Visit"),
                            ("closed", "Closed"),
                            ("duplicate", "Duplicate"),
                            ("wrong", "Wrong"),
                            ("other", "Other"),
                        ]
                    ),
                ),
                ("details", models.CharField(max_length=500, null=True)),
                (
                    "status",
                    models.TextField(
                        choices=[
                            ("open", "Open"),
                            ("hidden", "Hidden"),
                            ("dismissed", "Dismissed"),
                            ("suspended", "Suspended"),
                            ("corrected", "Corrected"),
                        ],
                        default="open",
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("reported_text", models.TextField(blank=True)),
                (
                    "author",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="received_reports",
                        to="accounts.profile",
                    ),
                ),
                (
                    "cafe",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="reports",
                        to="cafes.cafe",
                    ),
                ),
                (
                    "comment",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="reports",
                        to="interactions.comment",
                    ),
                ),
                (
                    "photo",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="reports",
                        to="visits.photo",
                    ),
                ),
                (
                    "reporter",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="filed_reports",
                        to="accounts.profile",
                    ),
                ),
                (
                    "visit",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="reports",
                        to="visits.visit",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("status", "open")),
                        fields=["created_at"],
                        name="report_open_created_at",
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("status", "open")),
                        fields=("target_id", "target_type", "reporter"),
                        name="report_one_open_per_reporter",
                    )
                ],
            },
        ),
    ]
