"""Foods that a family adds for its custom badges."""

from collections import defaultdict
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from nibblecrate.auth.sessions import Caller
from nibblecrate.badges.changes import begin_family_change
from nibblecrate.badges.models import FamilyBadge
from nibblecrate.badges.schemas import FoodCreate
from nibblecrate.catalog.models import Badge, Food
from nibblecrate.catalog.service import validate_food_ids
from nibblecrate.database import count_rows
from nibblecrate.enums import Allergen, FoodCategory
from nibblecrate.errors import InvalidFieldError, LimitExceededError

MAX_CUSTOM_FOODS_PER_FAMILY = 500

FAMILY_FOODS = union(
    select(FamilyBadge.family_id, Badge.food_id)
    .join(Badge)
    .where(FamilyBadge.family_id == any_(bindparam("family_ids"))),
    select(Food.creator_family_id, Food.id).where(Food.creator_family_id == any_(bindparam("family_ids"))),
).subquery()
SELECT_CUSTOM_FOODS = (
    select(FAMILY_FOODS.c.family_id, Food)
    .join(Food, Food.id == FAMILY_FOODS.c.food_id)
    .where(Food.is_custom)
    .order_by(Food.name, Food.id)
)


async def load_custom_foods(*, session: AsyncSession, family_ids: set[UUID]) -> defaultdict[UUID, list[Food]]:
    """Return, by family id, the custom foods that the family created or received with a badge."""
    rows = await session.execute(SELECT_CUSTOM_FOODS, {"family_ids": list(family_ids)})
    foods_by_family_id = defaultdict(list)
    for family_id, food in rows:
        foods_by_family_id[family_id].append(food)
    return foods_by_family_id


async def get_family_food(*, session: AsyncSession, family_id: UUID, food_id: str) -> Food:
    food = await session.get(Food, food_id)
    custom_foods = await load_custom_foods(session=session, family_ids={family_id})
    if food is None or (food.is_custom and food not in custom_foods[family_id]):
        raise InvalidFieldError(field="foodId", message=f"{food_id} is not in the family's catalog")
    return food


def list_allergens(body: FoodCreate) -> list[Allergen]:
    """A dairy food counts as containing milk although its creator did not select that allergen."""
    if body.category is FoodCategory.DAIRY and Allergen.MILK not in body.allergens:
        return [*body.allergens, Allergen.MILK]
    return body.allergens


async def create_food(*, session: AsyncSession, caller: Caller, body: FoodCreate) -> Food:
    """Create a custom food. A repeated `body` returns the stored food, so a retry adds no duplicate."""
    await begin_family_change(session=session, caller=caller)
    values = body.model_dump() | {"allergens": list_allergens(body), "creator_family_id": caller.family_id}
    if stored_food := await session.scalar(select(Food).filter_by(**values)):
        return stored_food
    if await count_rows(session, Food.creator_family_id == caller.family_id) >= MAX_CUSTOM_FOODS_PER_FAMILY:
        raise LimitExceededError(limit_name="customFoods", limit=MAX_CUSTOM_FOODS_PER_FAMILY)
    # A family that receives this food does not receive other custom foods, so it could not resolve them.
    await validate_food_ids(
        session=session, field="containsFoodIds", food_ids=set(body.contains_food_ids), allow_custom=False
    )
    food = Food(id=str(uuid4()), image_name=f"category-{body.category}", is_custom=True, **values)
    session.add(food)
    await session.flush()
    return food
