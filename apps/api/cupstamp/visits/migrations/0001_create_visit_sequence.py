from django.db import migrations


class Migration(migrations.Migration):
    # Django creates sequences for primary keys only.
    operations = (
        migrations.RunSQL("CREATE SEQUENCE visit_sequence", "DROP SEQUENCE visit_sequence"),
    )
