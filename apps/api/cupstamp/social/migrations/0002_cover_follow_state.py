from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_write_sequence"),
        ("social", "0001_initial"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="follow",
            name="follow_unique_pair",
        ),
        migrations.AddConstraint(
            model_name="follow",
            constraint=models.UniqueConstraint(
                fields=("follower", "followee"), include=("is_pending",), name="follow_unique_pair"
            ),
        ),
    ]
