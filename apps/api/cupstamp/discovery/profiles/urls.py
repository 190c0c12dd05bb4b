from django.urls import path

from cupstamp.discovery.profiles.views import (
    ProfileFollowersView,
    ProfileFollowingView,
    ProfileSearchView,
    ProfileSuggestionsView,
    ProfileView,
    ProfileVisitsView,
)

urlpatterns = [
    path("profiles", ProfileSearchView.as_view()),
    path("profiles/suggestions", ProfileSuggestionsView.as_view()),
    path("profiles/<uuid:profile_id>", ProfileView.as_view()),
    path("profiles/<uuid:profile_id>/visits", ProfileVisitsView.as_view()),
    path("profiles/<uuid:profile_id>/followers", ProfileFollowersView.as_view()),
    path("profiles/<uuid:profile_id>/following", ProfileFollowingView.as_view()),
]
