from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from nibblecrate.catalog.schemas import BadgeRead, FoodRead
from nibblecrate.enums import Allergen, FoodCategory
from nibblecrate.schemas import NO_DUPLICATES, NO_NUL, ApiModel, CatalogId, FoodIds, TypedCode, limit_text

Fact = Annotated[str, limit_text(max_length=200), NO_NUL]
Name = Annotated[str, limit_text(max_length=40), NO_NUL]


class FoodCreate(ApiModel):
    name: Name
    category: FoodCategory
    allergens: Annotated[list[Allergen], NO_DUPLICATES]
    contains_food_ids: FoodIds = Field(default_factory=list, description="Ids of built-in foods.")


class BadgeCreate(ApiModel):
    name: Name
    food_id: CatalogId
    trivia: list[Fact] = Field(min_length=1, max_length=5)
    image: UploadFile


class ShareCodeSubmission(ApiModel):
    share_code: TypedCode


class CustomBadgeRead(BadgeRead):
    creator_family_id: UUID | None
    share_code: str | None = Field(description="Null unless the caller's family holds the badge and it is shared.")
    share_url: str | None
    catalog_family_ids: list[UUID] = Field(description="The families visible to the caller that hold the badge now.")


class BadgePreviewRead(ApiModel):
    badge: CustomBadgeRead
    food: FoodRead
