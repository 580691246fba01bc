from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints

from nibblecrate.enums import Allergen, ChildRole, Currency, FoodCategory
from nibblecrate.schemas import (
    MAX_UTC_OFFSET,
    NO_DUPLICATES,
    NO_NUL,
    ApiModel,
    CatalogId,
    FoodIds,
    create_omittable_field,
    limit_text,
)


def reject_future_year(year: int) -> int:
    current_year = (datetime.now(UTC) + MAX_UTC_OFFSET).year
    if year > current_year:
        raise ValueError(f"year must not be after {current_year}")
    return year


Allergens = Annotated[list[Allergen], NO_DUPLICATES]
AvatarColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]
BirthYear = Annotated[int, Field(strict=True, ge=1990), AfterValidator(reject_future_year)]
Categories = Annotated[list[FoodCategory], NO_DUPLICATES]
ChildName = Annotated[str, limit_text(max_length=30), NO_NUL]


class ExclusionRules(ApiModel):
    excluded_food_ids: FoodIds = Field(default_factory=list)
    excluded_categories: Categories = Field(default_factory=list)
    excluded_allergens: Allergens = Field(default_factory=list)


class HiddenItemsRead(ApiModel):
    hidden_food_ids: list[str]
    hidden_recipe_ids: list[str]
    hidden_quest_ids: list[str]


class ChildCreate(ExclusionRules):
    id: UUID = Field(default_factory=uuid4, description="A client-generated id makes a retry safe.")
    name: ChildName
    birth_year: BirthYear
    currency: Currency
    avatar_color: AvatarColor


class ChildUpdate(ApiModel):
    """Changed fields only. A carer may send `targetBadgeId` and `pinnedFoodIds`."""

    name: ChildName = create_omittable_field()
    birth_year: BirthYear = create_omittable_field()
    currency: Currency = create_omittable_field()
    avatar_color: AvatarColor = create_omittable_field()
    excluded_food_ids: FoodIds = create_omittable_field()
    excluded_categories: Categories = create_omittable_field()
    excluded_allergens: Allergens = create_omittable_field()
    target_badge_id: CatalogId | None = None
    pinned_food_ids: FoodIds = create_omittable_field()
    clean_plate_enabled: bool = create_omittable_field()
    leaderboard_enabled: bool = create_omittable_field()
    expected_revision: int | None = Field(
        default=None, description="The revision that the changes were based on. Any other stored revision is a 409."
    )


class ChildRead(HiddenItemsRead):
    id: UUID
    family_id: UUID
    family_owner_name: str
    role: ChildRole
    name: str
    birth_year: int
    currency: Currency
    currency_epoch: int = Field(description="The number of currency switches so far.")
    avatar_color: str
    balance: int
    lifetime_total: int
    revision: int
    target_badge_id: str | None
    excluded_food_ids: list[str]
    excluded_categories: list[FoodCategory]
    excluded_allergens: list[Allergen]
    pinned_food_ids: list[str]
    clean_plate_enabled: bool
    leaderboard_enabled: bool
    created_at: datetime
