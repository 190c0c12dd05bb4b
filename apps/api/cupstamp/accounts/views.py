from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from cupstamp.accounts.authentication import get_request_profile
from cupstamp.accounts.permissions import IsSignedIn
from cupstamp.accounts.serializers import (
    EmailSerializer,
    MeSerializer,
    MeUpdateSerializer,
    RefreshTokenSerializer,
    TokenPairSerializer,
    VerifyCodeSerializer,
)
from cupstamp.accounts.services import update_profile
from cupstamp.accounts.sessions import refresh_session, revoke_session
from cupstamp.accounts.sign_in import request_code, verify_code
from cupstamp.core.rate_limits import get_client_address
from cupstamp.core.serializers import parse_body
from cupstamp.core.views import PublicView


class RequestCodeView(PublicView):
    @extend_schema(operation_id="requestCode", request=EmailSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Sends a sign-in code. The answer does not show whether the address has an account."""
        body = parse_body(EmailSerializer, request)
        request_code(body["email"], get_client_address(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(PublicView):
    @extend_schema(
        operation_id="verifyCode", request=VerifyCodeSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """Starts a session. The first sign-in of an address creates its profile."""
        body = parse_body(VerifyCodeSerializer, request)
        tokens = verify_code(body["email"], body["code"], get_client_address(request))
        return Response(TokenPairSerializer(tokens).data)


class RefreshSessionView(PublicView):
    @extend_schema(
        operation_id="refreshSession", request=RefreshTokenSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """Issues new tokens and extends the session. Safe to repeat."""
        body = parse_body(RefreshTokenSerializer, request)
        return Response(TokenPairSerializer(refresh_session(body["refresh_token"])).data)


class SignOutView(PublicView):
    @extend_schema(operation_id="signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes the session's tokens and closes its socket. Safe to repeat."""
        revoke_session(parse_body(RefreshTokenSerializer, request)["refresh_token"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class MeView(APIView):
    permission_classes = (IsSignedIn,)

    @extend_schema(operation_id="getMe", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(MeSerializer(get_request_profile(request)).data)

    @extend_schema(operation_id="patchMe", request=MeUpdateSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        """Edits the profile. Setting a name and a handle completes onboarding."""
        changes = parse_body(MeUpdateSerializer, request, partial=True)
        profile = update_profile(get_request_profile(request).id, **changes)
        return Response(MeSerializer(profile).data)
