def test_health_needs_no_session(anonymous_client):
    response = anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}


def test_accept_header_is_ignored(anonymous_client):
    assert anonymous_client.get("/health", headers={"Accept": "image/*"}).status_code == 200
