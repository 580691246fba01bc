"""Resolves a child's exclusion rules to the items that they hide. Every doubt hides the item."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Literal

from nibblecrate.catalog.models import Food, Quest, Recipe
from nibblecrate.children.models import Child
from nibblecrate.children.schemas import ExclusionRules, HiddenItemsRead

NodeKind = Literal["allergen", "category", "food"]
Node = tuple[NodeKind, str]


def build_nodes(*, food_ids: Iterable[str], allergens: Iterable[str] = (), categories: Iterable[str] = ()) -> set[Node]:
    ids_by_kind: dict[NodeKind, Iterable[str]] = {"food": food_ids, "allergen": allergens, "category": categories}
    return {(kind, node_id) for kind, node_ids in ids_by_kind.items() for node_id in node_ids}


def get_food_contents(food: Food) -> set[Node]:
    return build_nodes(food_ids=food.contains_food_ids, allergens=food.allergens, categories=[food.category])


class ContentIndex:
    """Maps each allergen, category and food to the ids of the items that contain it directly."""

    def __init__(self) -> None:
        self._item_ids: defaultdict[Node, set[str]] = defaultdict(set)

    def add_item(self, item_id: str, contents: set[Node]) -> None:
        for node in contents:
            self._item_ids[node].add(item_id)

    def find_item_ids(self, nodes: set[Node]) -> set[str]:
        """Return the ids of the items that contain any of `nodes`."""
        return set().union(*(self._item_ids.get(node, ()) for node in nodes))


class ExclusionGraph:
    """Leads from each allergen, category and food to the foods, recipes and quests that contain it.

    A rule hides everything that can be reached from it.
    """

    def __init__(self, *, foods: Sequence[Food], recipes: Sequence[Recipe], quests: Sequence[Quest]) -> None:
        self._foods = ContentIndex()
        self._recipes = ContentIndex()
        self._quests = ContentIndex()
        # A rule for the food peanut, or for its category, is also a rule for the allergen peanut.
        self._implied_rules: defaultdict[Node, set[Node]] = defaultdict(set)

        for food in foods:
            self._foods.add_item(food.id, get_food_contents(food))
            if food.represents_allergen is not None:
                for rule in build_nodes(food_ids=[food.id], categories=[food.category]):
                    self._implied_rules[rule].add(("allergen", food.represents_allergen))
        for recipe in recipes:
            contents = build_nodes(food_ids=recipe.food_ids, allergens=recipe.allergens, categories=recipe.categories)
            self._recipes.add_item(recipe.id, contents)
        for quest in quests:
            self._quests.add_item(quest.id, build_nodes(food_ids=quest.food_ids))

    def resolve_hidden_items(self, *, rules: Child | ExclusionRules, custom_foods: Sequence[Food]) -> HiddenItemsRead:
        rule_nodes = build_nodes(
            food_ids=rules.excluded_food_ids, allergens=rules.excluded_allergens, categories=rules.excluded_categories
        )
        frontier = rule_nodes.union(*(self._implied_rules.get(rule, ()) for rule in rule_nodes))
        hidden: set[Node] = set()
        while frontier:
            hidden |= frontier
            frontier = build_nodes(food_ids=self._foods.find_item_ids(frontier)) - hidden

        # No item contains a custom food, so one step completes the traversal.
        hidden |= build_nodes(food_ids=[food.id for food in custom_foods if get_food_contents(food) & hidden])
        return HiddenItemsRead(
            hidden_food_ids=sorted(node_id for kind, node_id in hidden if kind == "food"),
            hidden_recipe_ids=sorted(self._recipes.find_item_ids(hidden)),
            hidden_quest_ids=sorted(self._quests.find_item_ids(hidden)),
        )
