"""The public web pages that the app stores require."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe


@require_safe
def render_page(request: HttpRequest, template_name: str) -> HttpResponse:
    context = {"operator_name": settings.OPERATOR_NAME, "support_email": settings.SUPPORT_EMAIL}
    response = render(request, template_name, context)
    response["Content-Security-Policy"] = "default-src 'none'; style-src 'unsafe-inline'"
    return response
