from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("cafes", "0001_initial"),
    ]

    operations = [
        migrations.AlterField(
            model_name="cafe",
            name="last_fetched_at",
            field=models.DateTimeField(
                blank=True,
                help_text="The snapshot time of the newest dated file that was applied.",
                null=True,
            ),
        ),
    ]
