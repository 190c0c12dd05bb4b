import pytest


@pytest.fixture
def request_code(anonymous_client):
    def post_request(email="mara@example.com", **request_meta):
        return anonymous_client.post("/auth/email/request", {"email": email}, **request_meta)

    return post_request


@pytest.fixture
def receive_code(request_code, mailoutbox):
    def request_and_read_code(email="mara@example.com"):
        assert request_code(email).status_code == 204
        return mailoutbox[-1].subject.split()[0]

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous_client):
    def post_code(code, email="mara@example.com", **request_meta):
        body = {"email": email, "code": code}
        return anonymous_client.post("/auth/email/verify", body, **request_meta)

    return post_code
