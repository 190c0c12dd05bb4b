import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

HANDLE_PATTERN = "^[a-z0-9_]{3,20}$"

IS_LISTED = Q(suspended_at=None, handle__isnull=False)


class User(AbstractBaseUser):
    """The sign-in identity. Only this table holds e-mail addresses; see `normalize_email`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"


class Profile(models.Model):
    """A member. `display_name` and `handle` are null until onboarding."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    auth_user = models.OneToOneField(User, models.CASCADE, related_name="profile")
    display_name = models.CharField(max_length=30, null=True)
    # With this collation, the unique index returns the handles that have a prefix in order.
    handle = models.CharField(max_length=20, null=True, unique=True, db_collation="C")
    search_text = models.TextField(default="")
    is_moderator = models.BooleanField(default=False)
    approves_followers = models.BooleanField(default=False)
    suspended_at = models.DateTimeField(null=True)
    # Incremented under the row lock by each write to the member's own data; sync reads by it.
    revision = models.PositiveBigIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = (
            GinIndex(
                name="profile_search_text", fields=["search_text"], opclasses=["gin_trgm_ops"]
            ),
            # Finds the few profiles that a count of follows leaves out.
            models.Index(name="profile_unlisted", fields=["id"], condition=~IS_LISTED),
        )
        constraints = (
            models.CheckConstraint(
                name="profile_handle_format", condition=Q(handle__regex=HANDLE_PATTERN)
            ),
            models.CheckConstraint(
                name="profile_with_handle_has_name",
                condition=Q(handle__isnull=True) | Q(display_name__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return self.handle or str(self.id)

    @property
    def is_onboarded(self) -> bool:
        return self.handle is not None


class Session(models.Model):
    """One signed-in device. Tokens carry its id, so deleting the row revokes them at once."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    profile = models.ForeignKey(Profile, models.CASCADE, related_name="sessions")
    expires_at = models.DateTimeField()


class WriteSequence(models.Model):
    """The highest sequence number that a session has sent; see `reject_stale_writes`."""

    session = models.OneToOneField(Session, models.CASCADE, primary_key=True)
    number = models.PositiveBigIntegerField()


class SocketTicket(models.Model):
    """Opens one socket. It replaces the access token in the URL, which a proxy may log."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    session = models.ForeignKey(Session, models.CASCADE, related_name="socket_tickets")
    expires_at = models.DateTimeField()


class SignInCode(models.Model):
    """The latest code sent to an address. The address and the code are keyed hashes."""

    email_hash = models.CharField(primary_key=True, max_length=64)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    sent_at = models.DateTimeField()
