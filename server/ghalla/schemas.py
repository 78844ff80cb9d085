"""The base class and field types of every request and response body."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

DECIMAL_PATTERN = re.compile(r"-?[0-9]{1,20}(\.[0-9]{1,6})?")
# Characters that XML 1.0 or PostgreSQL cannot store. Tab and line feed are kept.
UNSTORABLE_PATTERN = re.compile("[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]")
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9000, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    model_config = ConfigDict(from_attributes=True, use_attribute_docstrings=True)


def parse_decimal(value: object) -> Decimal:
    """Accept a decimal string. A JSON number is refused: it has passed through a binary float."""
    if isinstance(value, Decimal):
        return value
    if isinstance(value, str) and DECIMAL_PATTERN.fullmatch(value):
        return Decimal(value)
    raise ValueError(f"expected a decimal string, found {value!a:.40}")


def clean_text(value: object) -> object:
    return UNSTORABLE_PATTERN.sub("", value).strip() if isinstance(value, str) else value


def check_instant_range(instant: datetime) -> datetime:
    if not MIN_INSTANT <= instant <= MAX_INSTANT:
        raise ValueError(f"expected a year from 1970 to 8999, found {instant.year}")
    return instant.astimezone(UTC)


DECIMAL_PARSER = BeforeValidator(parse_decimal)
MONEY_SERIALIZER = PlainSerializer(lambda amount: f"{amount:z.2f}", when_used="json")
QUANTITY_SERIALIZER = PlainSerializer(lambda quantity: f"{quantity:z.3f}", when_used="json")

MoneySum = Annotated[
    Decimal,
    DECIMAL_PARSER,
    MONEY_SERIALIZER,
    WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+\.[0-9]{2}$"}),
]
"""A signed, unbounded SAR amount, for responses."""

QuantitySum = Annotated[
    Decimal,
    DECIMAL_PARSER,
    QUANTITY_SERIALIZER,
    WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+\.[0-9]{3}$"}),
]
"""A signed, unbounded quantity in kg or units, for responses."""

# Constraints that follow a validator are checked in Python, which is several times slower.
Money = Annotated[
    Decimal,
    Field(ge=0, max_digits=10, decimal_places=2),
    DECIMAL_PARSER,
    MONEY_SERIALIZER,
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,8}\.[0-9]{2}$"}),
]
Quantity = Annotated[
    Decimal,
    Field(ge=0, max_digits=10, decimal_places=3),
    DECIMAL_PARSER,
    QUANTITY_SERIALIZER,
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,7}\.[0-9]{3}$"}),
]
Instant = Annotated[AwareDatetime, AfterValidator(check_instant_range)]
Name = Annotated[str, StringConstraints(min_length=1, max_length=127), BeforeValidator(clean_text)]
ShortText = Annotated[str, StringConstraints(max_length=127), BeforeValidator(clean_text)]
LongText = Annotated[str, StringConstraints(max_length=1000), BeforeValidator(clean_text)]
SixDigitCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
Token = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,128}$")]
