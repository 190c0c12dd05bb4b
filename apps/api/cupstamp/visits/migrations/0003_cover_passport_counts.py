import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_write_sequence"),
        ("cafes", "0002_narrow_position_index"),
        ("visits", "0002_create_tables"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="visit",
            name="visit_profile_position",
        ),
        migrations.AlterField(
            model_name="stamp",
            name="profile",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="stamps",
                to="accounts.profile",
            ),
        ),
        migrations.AddIndex(
            model_name="stamp",
            index=models.Index(
                fields=["profile"], include=("visit", "city", "country_code"), name="stamp_profile"
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                fields=["profile", "cafe_lat", "cafe_lng"],
                include=("id", "cafe", "visited_on", "would_go_back", "hidden", "visibility"),
                name="visit_profile_position",
            ),
        ),
    ]
