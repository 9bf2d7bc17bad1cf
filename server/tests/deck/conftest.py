from tests.support.user_client import create_free_user, expiring_subscriber, free_user, subscriber

__all__ = ["create_free_user", "expiring_subscriber", "free_user", "subscriber"]
