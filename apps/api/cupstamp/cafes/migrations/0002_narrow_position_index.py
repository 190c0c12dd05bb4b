import django.contrib.postgres.indexes
from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_profile_unlisted_index"),
        ("cafes", "0001_initial"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="cafe",
            name="cafe_position",
        ),
        migrations.AddIndex(
            model_name="cafe",
            index=django.contrib.postgres.indexes.GistIndex(
                fields=["position"], name="cafe_position"
            ),
        ),
    ]
