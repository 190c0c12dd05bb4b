import os

from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

django_application = get_wsgi_application()

from cupstamp.core.wsgi_middleware import ContentTypeMiddleware  # noqa: E402 (DRF needs settings)

application = ContentTypeMiddleware(django_application)
