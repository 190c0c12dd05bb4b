import django.db.models.expressions
import django.db.models.functions.comparison
import django.db.models.functions.math
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("cafes", "0003_index_cities_by_latitude"),
    ]

    operations = [
        migrations.RemoveField(model_name="cafe", name="corrected_fields"),
        migrations.RemoveIndex(
            model_name="city",
            name="city_lat",
        ),
        migrations.AddField(
            model_name="cafe",
            name="corrected_fields",
            field=models.JSONField(
                blank=True,
                default=list,
                help_text="Fields that a moderator set, which imports leave unchanged.",
            ),
        ),
        migrations.AlterField(
            model_name="city",
            name="cafe_count",
            field=models.PositiveIntegerField(default=0, help_text="Its listed cafés."),
        ),
        migrations.AddIndex(
            model_name="cafe",
            index=models.Index(
                django.db.models.functions.comparison.Cast(
                    django.db.models.expressions.CombinedExpression(
                        django.db.models.expressions.CombinedExpression(
                            django.db.models.functions.math.Floor(
                                django.db.models.expressions.CombinedExpression(
                                    models.F("lat"), "*", models.Value(2)
                                )
                            ),
                            "*",
                            models.Value(1000),
                        ),
                        "+",
                        django.db.models.functions.math.Floor(
                            django.db.models.expressions.CombinedExpression(
                                models.F("lng"), "*", models.Value(2)
                            )
                        ),
                    ),
                    models.IntegerField(),
                ),
                name="cafe_cell",
            ),
        ),
        migrations.AddIndex(
            model_name="city",
            index=models.Index(
                django.db.models.functions.comparison.Cast(
                    django.db.models.expressions.CombinedExpression(
                        django.db.models.expressions.CombinedExpression(
                            django.db.models.functions.math.Floor(
                                django.db.models.expressions.CombinedExpression(
                                    models.F("lat"), "*", models.Value(2)
                                )
                            ),
                            "*",
                            models.Value(1000),
                        ),
                        "+",
                        django.db.models.functions.math.Floor(
                            django.db.models.expressions.CombinedExpression(
                                models.F("lng"), "*", models.Value(2)
                            )
                        ),
                    ),
                    models.IntegerField(),
                ),
                name="city_cell",
            ),
        ),
    ]
