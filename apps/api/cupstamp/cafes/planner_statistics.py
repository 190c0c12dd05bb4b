from django.db import connection
from django.db.models import Model


def analyze_tables(*models: type[Model]) -> None:
    """After a bulk load, PostgreSQL would plan for the old table sizes until autovacuum runs."""
    table_names = (connection.ops.quote_name(model._meta.db_table) for model in models)
    with connection.cursor() as cursor:
        cursor.execute(f"ANALYZE {', '.join(table_names)}")
