from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="profile",
            index=models.Index(
                condition=models.Q(
                    ("handle__isnull", False), ("suspended_at", None), _negated=True
                ),
                fields=["id"],
                name="profile_unlisted",
            ),
        ),
    ]
