from typing import Annotated

from pydantic import AfterValidator, Field

from quidflip.accounts.schemas import AccountResponse
from quidflip.mail.addresses import normalize_email
from quidflip.schemas import Schema, TextInput

MAX_EMAIL_LENGTH = 254
MAX_CODE_LENGTH = 32


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


EmailInput = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]


class SendCodeRequest(Schema):
    email: EmailInput


class VerifyCodeRequest(Schema):
    email: EmailInput
    code: Annotated[TextInput, Field(max_length=MAX_CODE_LENGTH), AfterValidator(remove_whitespace)]


class SignInResponse(Schema):
    token: str
    account: AccountResponse
