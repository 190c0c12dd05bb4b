from django.urls import include, path

urlpatterns = [
    path("", include("cupstamp.core.urls")),
    path("", include("cupstamp.accounts.urls")),
    path("", include("cupstamp.cafes.urls")),
    path("", include("cupstamp.realtime.urls")),
    path("", include("cupstamp.social.urls")),
    path("", include("cupstamp.visits.urls")),
    path("", include("cupstamp.interactions.urls")),
    path("", include("cupstamp.moderation.urls")),
    path("", include("cupstamp.discovery.places.urls")),
    path("", include("cupstamp.discovery.feeds.urls")),
    path("", include("cupstamp.discovery.profiles.urls")),
    path("", include("cupstamp.account_data.urls")),
    path("", include("cupstamp.pages.urls")),
]

handler400 = "cupstamp.core.error_handlers.handle_bad_request"
handler404 = "cupstamp.core.error_handlers.handle_not_found"
handler500 = "cupstamp.core.error_handlers.handle_server_error"
