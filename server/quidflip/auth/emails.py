from email.message import EmailMessage

from quidflip.auth.codes import CODE_LIFETIME_MINUTES


def build_code_email(recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = f"{code} is your Quidflip sign-in code"
    message.set_content(
        f"Your Quidflip sign-in code is {code}.\n\n"
        f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message
