import pytest


@pytest.mark.parametrize(
    ("url", "heading"), [("/privacy", "Privacy"), ("/delete-account", "Delete your account")]
)
def test_page_needs_no_session(client, url, heading):
    assert f"<h1>{heading}</h1>" in client.get(url).text


def test_deletion_can_be_requested_without_the_app(client, settings):
    settings.SUPPORT_EMAIL = "help@example.com"

    assert 'href="mailto:help@example.com?subject=' in client.get("/delete-account").text


def test_privacy_page_names_the_operator(client, settings):
    settings.OPERATOR_NAME = "Bean & Co"

    assert "Bean &amp; Co is responsible for your data" in client.get("/privacy").text
