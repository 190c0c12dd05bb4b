from django.db.models import BooleanField, Func, IntegerField, Subquery


class SubqueryCount(Subquery):
    """The row count of a correlated queryset. Unlike `Count`, it adds no join and no GROUP BY."""

    template = "(SELECT count(*) FROM (%(subquery)s) AS counted_rows)"
    output_field = IntegerField()


class IsInArray(Func):
    """`value = ANY(array)`. Unlike `IN (subquery)`, PostgreSQL never plans it as a join."""

    template = "%(expressions)s)"
    arg_joiner = " = ANY("
    output_field = BooleanField()
