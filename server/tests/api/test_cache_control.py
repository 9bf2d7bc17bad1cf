from tests.factories.accounts import create_auth_headers, create_user


def test_account_response_is_not_cacheable(session, client):
    response = client.get("/account", headers=create_auth_headers(session, create_user(session)))

    assert response.headers["Cache-Control"] == "no-store"
