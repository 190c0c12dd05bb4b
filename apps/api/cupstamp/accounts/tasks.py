from celery import shared_task
from django.utils import timezone

from cupstamp.accounts.models import Session, SignInCode, SocketTicket
from cupstamp.accounts.sign_in import CODE_LIFETIME


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(sent_at__lte=now - CODE_LIFETIME).delete()
    SocketTicket.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(expires_at__lte=now).delete()
