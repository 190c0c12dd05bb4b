from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.accounts.write_order import reject_stale_writes
from cupstamp.core.pagination import PageQuerySerializer, paginate_queryset
from cupstamp.core.serializers import parse_body, parse_query
from cupstamp.interactions.selectors import list_visit_comments, select_visits_with_interactions
from cupstamp.interactions.serializers import (
    CommentPageSerializer,
    CommentSerializer,
    InteractionsSerializer,
    NewCommentSerializer,
)
from cupstamp.interactions.services import create_comment, create_like, delete_comment, delete_like


class InteractionsView(APIView):
    @extend_schema(responses=InteractionsSerializer)
    def get(self, request: Request, visit_id: UUID) -> Response:
        """Counts the visit's likes and comments."""
        visits = select_visits_with_interactions(get_request_profile(request).id)
        return Response(InteractionsSerializer(get_object_or_404(visits, id=visit_id)).data)


class LikeView(APIView):
    @extend_schema(request=None, responses={204: None})
    @reject_stale_writes
    def put(self, request: Request, visit_id: UUID) -> Response:
        create_like(get_request_profile(request).id, visit_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    @reject_stale_writes
    def delete(self, request: Request, visit_id: UUID) -> Response:
        delete_like(get_request_profile(request).id, visit_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CommentsView(APIView):
    @extend_schema(parameters=[PageQuerySerializer], responses=CommentPageSerializer)
    def get(self, request: Request, visit_id: UUID) -> Response:
        """Lists the visit's comments, oldest first."""
        cursor = parse_query(PageQuerySerializer, request)["cursor"]
        comments = list_visit_comments(get_request_profile(request).id, visit_id)
        page = paginate_queryset(comments, ["created_at", "id"], cursor)
        return Response(CommentPageSerializer(page).data)

    @extend_schema(
        request=NewCommentSerializer, responses={200: CommentSerializer, 201: CommentSerializer}
    )
    @reject_stale_writes
    def post(self, request: Request, visit_id: UUID) -> Response:
        """A repeated `id` answers 200 with the stored comment, or 410 if it was deleted."""
        comment, is_created = create_comment(
            profile_id=get_request_profile(request).id,
            visit_id=visit_id,
            **parse_body(NewCommentSerializer, request),
        )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(CommentSerializer(comment).data, status=status_code)


class CommentView(APIView):
    @extend_schema(responses={204: None})
    @reject_stale_writes
    def delete(self, request: Request, comment_id: UUID) -> Response:
        """For the comment's author and the visit's owner."""
        delete_comment(get_request_profile(request).id, comment_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
