from django.urls import path

from cupstamp.pages.views import render_page

urlpatterns = [
    path("privacy", render_page, {"template_name": "pages/privacy.html"}),
    path("delete-account", render_page, {"template_name": "pages/delete_account.html"}),
]
