import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_profile_unlisted_index"),
    ]

    operations = [
        migrations.CreateModel(
            name="WriteSequence",
            fields=[
                (
                    "session",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        serialize=False,
                        to="accounts.session",
                    ),
                ),
                ("number", models.PositiveBigIntegerField()),
            ],
        ),
    ]
