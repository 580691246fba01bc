"""Base class and field types that the schemas of every domain share."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel

# Wide enough for any device clock, and far enough from the limits of `datetime` that date arithmetic cannot overflow.
MIN_TIMESTAMP = datetime(1000, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)
MIN_UTC_OFFSET = timedelta(hours=-12)
MAX_UTC_OFFSET = timedelta(hours=14)
MAX_DISPLAY_NAME_LENGTH = 60


class ApiModel(BaseModel):
    """A request or response body, with camelCase field names in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


SchemaT = TypeVar("SchemaT", bound=ApiModel)


def build_schema(schema_class: type[SchemaT], source: object, **overrides: object) -> SchemaT:
    """Build `schema_class` from `overrides`, and from the attributes of `source` for its other fields."""
    attributes = {name: getattr(source, name) for name in schema_class.model_fields if name not in overrides}
    return schema_class.model_validate(attributes | overrides)


def reject_nul_character(text: str) -> str:
    """PostgreSQL cannot store U+0000. Pydantic itself rejects lone surrogates in a constrained string."""
    if "\x00" in text:
        raise ValueError("text must not contain the NUL character")
    return text


def convert_to_utc(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp <= MAX_TIMESTAMP:
        raise ValueError(f"year must be between {MIN_TIMESTAMP.year} and {MAX_TIMESTAMP.year}")
    return timestamp.astimezone(UTC)


def remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


def create_omittable_field() -> Any:
    """Declare a PATCH field that may be omitted but not null. Read it with `model_dump(exclude_unset=True)`."""
    return Field(default_factory=lambda: None)


def limit_text(*, max_length: int, min_length: int = 1) -> StringConstraints:
    """Trim a string, then limit its length in Unicode code points."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


NO_DUPLICATES = AfterValidator(remove_duplicates)
NO_NUL = AfterValidator(reject_nul_character)

CatalogId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]{1,64}$")]
DisplayName = Annotated[str, limit_text(max_length=MAX_DISPLAY_NAME_LENGTH), NO_NUL]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
FoodIds = Annotated[list[CatalogId], Field(max_length=1000), NO_DUPLICATES]
Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$")]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
TypedCode = Annotated[
    str,
    limit_text(min_length=0, max_length=2000),
    NO_NUL,
    Field(description="A code as it was typed or pasted: any case, with spaces or hyphens, or inside its link."),
]
