from django.urls import path

from cupstamp.realtime.views import SocketTicketView

urlpatterns = [path("realtime/tickets", SocketTicketView.as_view())]
