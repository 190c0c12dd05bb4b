from django.urls import path

from cupstamp.discovery.feeds.views import CommunityFeedView, FollowingFeedView

urlpatterns = [
    path("feeds/following", FollowingFeedView.as_view()),
    path("feeds/community", CommunityFeedView.as_view()),
]
