def test_health_needs_no_session(anonymous_client):
    response = anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}
