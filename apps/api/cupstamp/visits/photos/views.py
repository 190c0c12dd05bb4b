from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.accounts.write_order import reject_stale_writes
from cupstamp.core.serializers import parse_body
from cupstamp.visits.models import Photo
from cupstamp.visits.photos.serializers import (
    PhotoSerializer,
    PhotoUploadSerializer,
    validate_upload_size,
)
from cupstamp.visits.photos.services import add_photo, delete_photo
from cupstamp.visits.photos.storage import PhotoSize, read_photo_file

MULTIPART_OVERHEAD_BYTES = 10_000


class VisitPhotosView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        request=PhotoUploadSerializer, responses={200: PhotoSerializer, 201: PhotoSerializer}
    )
    def post(self, request: Request, visit_id: UUID) -> Response:
        """Stores the photo upright and without metadata, at most 1600 px on its long edge.

        A repeated `id` answers 200 with the stored photo, a deleted photo or visit 410 `deleted`,
        and a fifth photo 409 `photo_limit`.
        """
        # Checked before the body is read, so that an oversized upload is rejected at once.
        content_length = int(request.META.get("CONTENT_LENGTH") or 0)
        validate_upload_size(content_length - MULTIPART_OVERHEAD_BYTES)
        body = parse_body(PhotoUploadSerializer, request)
        profile_id = get_request_profile(request).id
        photo, is_created = add_photo(profile_id, visit_id, body["id"], body["file"])
        return Response(
            PhotoSerializer(photo).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class VisitPhotoView(APIView):
    @extend_schema(responses={204: None})
    @reject_stale_writes
    def delete(self, request: Request, visit_id: UUID, photo_id: UUID) -> Response:
        delete_photo(get_request_profile(request).id, visit_id, photo_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PhotoView(APIView):
    size: PhotoSize = "full"

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, storage_key: UUID) -> HttpResponse:
        photos = Photo.objects.visible_to(get_request_profile(request).id)
        if not photos.filter(storage_key=storage_key).exists():
            raise NotFound
        return build_photo_response(storage_key, self.size)


class PhotoThumbnailView(PhotoView):
    size = "thumbnail"


def build_photo_response(storage_key: UUID, size: PhotoSize) -> HttpResponse:
    """The caller has checked that the viewer may see the photo."""
    try:
        content = read_photo_file(storage_key, size)
    except FileNotFoundError as error:
        raise NotFound from error
    # A cached response would outlive a block, a deletion or a change of visibility.
    return HttpResponse(content, content_type="image/jpeg", headers={"Cache-Control": "no-store"})
