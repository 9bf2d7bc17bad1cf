import pytest

from tests.factories.accounts import create_auth_headers, create_subscriber


@pytest.fixture
def user(session):
    return create_subscriber(session)


@pytest.fixture
def client(client, session, user):
    """A client signed in as the subscriber."""
    client.headers.update(create_auth_headers(session, user))
    return client
