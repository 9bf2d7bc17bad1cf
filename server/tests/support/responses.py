def get_error(response):
    """Return a failed response's status and code."""
    return response.status_code, response.json().get("code")
