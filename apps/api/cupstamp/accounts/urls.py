from django.urls import path

from cupstamp.accounts import views

urlpatterns = [
    path("auth/email/request", views.RequestCodeView.as_view()),
    path("auth/email/verify", views.VerifyCodeView.as_view()),
    path("auth/refresh", views.RefreshSessionView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]
