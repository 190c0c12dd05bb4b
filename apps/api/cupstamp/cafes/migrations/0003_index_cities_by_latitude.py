from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("cafes", "0002_make_last_fetched_at_optional"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="city",
            name="city_position",
        ),
        migrations.AddIndex(
            model_name="city",
            index=models.Index(fields=["lat"], name="city_lat"),
        ),
    ]
