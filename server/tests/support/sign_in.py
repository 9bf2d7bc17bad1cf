import re

EMAIL = "sam@example.com"


def extract_code(message):
    return re.search(r"\b\d{6}\b", message.get_content()).group()


def build_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def receive_code(client, mailer, email=EMAIL):
    request_code(client, email).raise_for_status()
    return extract_code(mailer.messages[-1])


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client, mailer, email=EMAIL):
    """Sign in through the API and return the session's request headers."""
    response = verify_code(client, receive_code(client, mailer, email), email)
    return {"Authorization": f"Bearer {response.json()['token']}"}
