import re
from typing import Any

from rest_framework import serializers

from cupstamp.accounts.email_addresses import normalize_email
from cupstamp.accounts.models import HANDLE_PATTERN
from cupstamp.accounts.sign_in import CODE_LENGTH
from cupstamp.core.serializers import CamelCaseSerializer

TEXT_ERROR_KEYS = ("blank", "invalid", "min_length", "max_length")
# The mail library decodes these, so they would give one mailbox many addresses.
QUOTE_OR_ENCODED_WORD = re.compile(r'"|=\?')
# Control characters, zero-width spaces, and the direction overrides that reverse following text.
INVISIBLE_CHARACTERS = re.compile(r"[\x01-\x1f\x7f-\x9f\u200b\u202a-\u202e\u2060-\u2069\ufeff]")


class EmailAddressField(serializers.EmailField):
    default_error_messages = dict.fromkeys(TEXT_ERROR_KEYS, "Enter a valid e-mail address.")

    def to_internal_value(self, data: Any) -> str:
        email = normalize_email(super().to_internal_value(data))
        if QUOTE_OR_ENCODED_WORD.search(email):
            self.fail("invalid")
        return email


class CodeField(serializers.RegexField):
    default_error_messages = dict.fromkeys(TEXT_ERROR_KEYS, f"Enter the {CODE_LENGTH}-digit code.")

    def to_internal_value(self, data: Any) -> str:
        return "".join(super().to_internal_value(data).split())


class DisplayNameField(serializers.CharField):
    default_error_messages = dict.fromkeys(TEXT_ERROR_KEYS, "Use 2 to 30 characters.")

    def to_internal_value(self, data: Any) -> str:
        return " ".join(INVISIBLE_CHARACTERS.sub(" ", super().to_internal_value(data)).split())


class HandleField(serializers.RegexField):
    default_error_messages = dict.fromkeys(
        TEXT_ERROR_KEYS, "Use 3 to 20 letters, digits or underscores."
    )

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).removeprefix("@").lower()


class EmailSerializer(CamelCaseSerializer):
    email = EmailAddressField(max_length=254)


class VerifyCodeSerializer(EmailSerializer):
    code = CodeField(f"^[0-9]{{{CODE_LENGTH}}}$", help_text="Spaces are ignored.")


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField()


class TokenPairSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class ProfileSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    handle = serializers.CharField()


class MeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField(source="auth_user.email")
    display_name = serializers.CharField(allow_null=True, help_text="Null before onboarding.")
    handle = serializers.CharField(allow_null=True, help_text="Null before onboarding.")
    is_moderator = serializers.BooleanField()
    approves_followers = serializers.BooleanField()


class MeUpdateSerializer(CamelCaseSerializer):
    display_name = DisplayNameField(min_length=2, max_length=30)
    handle = HandleField(HANDLE_PATTERN, help_text="Case and a leading @ are ignored.")
    approves_followers = serializers.BooleanField()
