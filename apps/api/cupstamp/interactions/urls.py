from django.urls import path

from cupstamp.interactions.views import CommentsView, CommentView, InteractionsView, LikeView

urlpatterns = [
    path("visits/<uuid:visit_id>/interactions", InteractionsView.as_view()),
    path("visits/<uuid:visit_id>/like", LikeView.as_view()),
    path("visits/<uuid:visit_id>/comments", CommentsView.as_view()),
    path("comments/<uuid:comment_id>", CommentView.as_view()),
]
