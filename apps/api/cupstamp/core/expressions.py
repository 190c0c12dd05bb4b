from django.db.models import IntegerField, Subquery


class SubqueryCount(Subquery):
    """The row count of a correlated queryset. Unlike `Count`, it adds no join and no GROUP BY."""

    template = "(SELECT count(*) FROM (%(subquery)s) AS counted_rows)"
    output_field = IntegerField()
