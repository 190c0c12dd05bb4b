from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_write_sequence"),
    ]

    operations = [
        migrations.AlterField(
            model_name="profile",
            name="handle",
            field=models.CharField(db_collation="C", max_length=20, null=True, unique=True),
        ),
    ]
