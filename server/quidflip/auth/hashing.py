import hashlib
import hmac

from pydantic import SecretStr


def calculate_hmac(secret_key: SecretStr, value: str) -> str:
    """Hash a guessable value so that a copy of the database alone cannot reveal it."""
    return hmac.digest(secret_key.get_secret_value().encode(), value.encode(), "sha256").hex()


def hash_token(token: str) -> str:
    """Hash a random token. It needs no key, so sessions survive a change of SECRET_KEY."""
    return hashlib.sha256(token.encode()).hexdigest()
