from django.urls import path

from cupstamp.social.activity.views import ActivityView, ReadActivityView, UnreadActivityView
from cupstamp.social.views import (
    BlocksView,
    BlockView,
    FollowerView,
    FollowRequestsView,
    FollowView,
)

urlpatterns = [
    path("follows/<uuid:profile_id>", FollowView.as_view()),
    path("followers/<uuid:profile_id>", FollowerView.as_view()),
    path("follow-requests", FollowRequestsView.as_view()),
    path("blocks", BlocksView.as_view()),
    path("blocks/<uuid:profile_id>", BlockView.as_view()),
    path("activity", ActivityView.as_view()),
    path("activity/unread", UnreadActivityView.as_view()),
    path("activity/read", ReadActivityView.as_view()),
]
