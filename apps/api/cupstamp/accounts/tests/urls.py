"""Views that do nothing, for testing the permissions and throttles alone."""

from django.urls import path
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.permissions import IsModerator


class EmptyView(APIView):
    def get(self, request):
        return Response()

    def post(self, request):
        return Response()


urlpatterns = [
    path("default", EmptyView.as_view()),
    path("moderated", EmptyView.as_view(permission_classes=[IsModerator])),
]
