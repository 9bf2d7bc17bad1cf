from email_validator import validate_email


def normalize_email(text: str) -> str:
    """Return an address trimmed and lowercased, or raise a ValueError that names its fault."""
    address = validate_email(
        text.strip().lower(),
        # Many SMTP servers refuse a non-ASCII local part.
        allow_smtputf8=False,
        check_deliverability=False,
        # Accepts the .test domains that staging mail servers use.
        test_environment=True,
    )
    return f"{address.local_part}@{address.ascii_domain}"
