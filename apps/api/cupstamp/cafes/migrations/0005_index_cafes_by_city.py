import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("cafes", "0004_index_grid_cells"),
    ]

    operations = [
        migrations.AlterField(
            model_name="cafe",
            name="city",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="cafes",
                to="cafes.city",
            ),
        ),
        migrations.AddIndex(
            model_name="cafe",
            index=models.Index(fields=["city", "is_closed", "private_to"], name="cafe_city"),
        ),
    ]
