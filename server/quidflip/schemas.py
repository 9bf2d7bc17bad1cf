"""Base model and field types shared by the request and response schemas."""

from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, PlainSerializer, WithJsonSchema
from pydantic.alias_generators import to_camel

from quidflip.money import round_to_pence

MAX_AMOUNT_GBP = 10_000_000

# An amount in a response: a Decimal in Python and a number in JSON.
Money = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]

# An amount in a request.
MoneyInput = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AMOUNT_GBP, decimal_places=2),
    # A zero such as 0e-999999 passes these checks but overflows PostgreSQL's numeric type.
    AfterValidator(round_to_pence),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_AMOUNT_GBP}),
]

# Text in a request. PostgreSQL cannot store a NUL character.
TextInput = Annotated[str, Field(pattern=r"^[^\x00]*$")]

RadiusMiles = Annotated[int, Field(ge=1, le=100)]


def get_json_field_name(field_name: str) -> str:
    return to_camel(field_name).replace("Gbp", "GBP")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=get_json_field_name,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(Schema):
    code: str
    detail: str
