"""The demo children, and what each has been trying."""

from dataclasses import dataclass
from random import Random

from nibblecrate.enums import Allergen, Currency, Rating
from nibblecrate.rewards.schemas import RewardImageName

AVATAR_COLORS = ("#FFD3A8", "#C2E5FF", "#CDEFC0", "#DACBFF", "#FFE59A", "#FFD0E8", "#BFEFE6", "#FFC9C4")


@dataclass(frozen=True)
class TastingSeries:
    """Evenly spaced tries of one food, which progress toward `final_rating`. The notes belong to the last tries."""

    badge_id: str
    try_count: int
    first_days_ago: int
    last_days_ago: int
    final_rating: Rating
    notes: tuple[str, ...] = ()


@dataclass(frozen=True, kw_only=True)
class ChildProfile:
    name: str
    age: int
    currency: Currency
    avatar_color: str
    tastings: tuple[TastingSeries, ...]
    allergens: tuple[Allergen, ...] = ()
    pinned_food_ids: tuple[str, ...] = ()
    target_badge_id: str | None = None
    sealed_badge_ids: tuple[str, ...] = ()
    vitamin_days_ago: tuple[int, ...] = ()
    clean_plate_days_ago: tuple[int, ...] = ()


# Title, cost and picture, cheapest first.
REWARDS = {
    Currency.POINTS: (
        ("Extra bedtime story", 40, RewardImageName.BOOKS),
        ("Park trip", 80, RewardImageName.PLAYGROUND),
        ("Film night", 120, RewardImageName.FILM),
        ("Swimming", 200, RewardImageName.SWIM),
        ("Day at the zoo", 500, RewardImageName.ZOO),
    ),
    Currency.STARS: (
        ("Bubble bath", 4, RewardImageName.BATH),
        ("Finger painting", 6, RewardImageName.PAINT),
        ("Blanket den", 8, RewardImageName.TENT),
        ("Train ride", 12, RewardImageName.TRAIN),
        ("New teddy", 20, RewardImageName.TEDDY),
    ),
}

CUSTOM_BADGE_ID = "6f1c2d3e-4a5b-4c6d-8e7f-90a1b2c3d4e5"

BROCCOLI_NOTES = (
    "Boiled. Said it smells like socks.",
    "Steamed. One tiny nibble of the top.",
    "Boiled again. Too soggy for her.",
    "Roasted with olive oil. Ate two florets!",
    "Roasted until crispy. Asked for more.",
)

MIA = ChildProfile(
    name="Mia",
    age=9,
    currency=Currency.POINTS,
    avatar_color=AVATAR_COLORS[0],
    allergens=(Allergen.PEANUT, Allergen.EGG),
    pinned_food_ids=("broccoli", "carrot", "salmon"),
    target_badge_id="cauliflower",
    sealed_badge_ids=("broccoli", "raspberry"),
    vitamin_days_ago=(20, 16, 13, 9, 6, 4, 2, 1),
    clean_plate_days_ago=(31, 12, 3),
    tastings=(
        TastingSeries("broccoli", 9, 66, 2, Rating.LIKED, BROCCOLI_NOTES),
        TastingSeries(
            "carrot", 7, 68, 0, Rating.LIKED, ("Grated into the pasta sauce.", "Raw sticks. Loved the crunch.")
        ),
        TastingSeries("cucumber", 3, 45, 5, Rating.LIKED, ("Peeled and cut into stars.",)),
        TastingSeries("strawberry", 2, 61, 18, Rating.LIKED),
        TastingSeries("blueberry", 3, 24, 1, Rating.LIKED, ("Frozen, like little sweets.",)),
        TastingSeries("apple", 2, 57, 10, Rating.LIKED),
        TastingSeries("banana", 1, 38, 38, Rating.NEUTRAL, ("Only the part with no brown spots.",)),
        TastingSeries("pea", 5, 50, 4, Rating.NEUTRAL, ("Counted out seven and ate five.",)),
        TastingSeries("tomato", 4, 33, 6, Rating.DISLIKED, ("Not keen on the seeds. Try just the firm part.",)),
        TastingSeries("salmon", 3, 40, 9, Rating.NEUTRAL, ("Flaked into rice.",)),
        TastingSeries("mango", 2, 15, 3, Rating.LIKED, ("Chose it herself at the market.",)),
        TastingSeries("mushroom", 2, 21, 11, Rating.DISLIKED, ("Helped to slice them.",)),
        TastingSeries("corn", 1, 13, 13, Rating.LIKED, ("Straight off the cob.",)),
        TastingSeries("bell-pepper", 2, 7, 0, Rating.NEUTRAL, ("Yellow is better than green.",)),
        TastingSeries(CUSTOM_BADGE_ID, 1, 8, 8, Rating.LIKED, ("Picked it in Grandma's garden.",)),
    ),
)

LEO = ChildProfile(
    name="Leo",
    age=4,
    currency=Currency.STARS,
    avatar_color=AVATAR_COLORS[1],
    pinned_food_ids=("pea", "yogurt"),
    target_badge_id="corn",
    sealed_badge_ids=("strawberry",),
    vitamin_days_ago=(6, 4, 2, 1),
    tastings=(
        TastingSeries("pea", 6, 60, 1, Rating.NEUTRAL, ("Squashed them first.", "Ate three, one at a time.")),
        TastingSeries("banana", 3, 58, 7, Rating.LIKED),
        TastingSeries("yogurt", 4, 44, 0, Rating.LIKED, ("With the dinosaur spoon.",)),
        TastingSeries("blueberry", 2, 19, 5, Rating.LIKED, ("Cut in half.",)),
        TastingSeries("avocado", 3, 26, 8, Rating.DISLIKED, ("Poked it and said it was slimy.",)),
        TastingSeries("sweet-potato", 2, 12, 3, Rating.NEUTRAL, ("Soft wedges.",)),
    ),
)

NOAH = ChildProfile(
    name="Noah",
    age=7,
    currency=Currency.POINTS,
    avatar_color=AVATAR_COLORS[2],
    pinned_food_ids=("spinach",),
    target_badge_id="pineapple",
    vitamin_days_ago=(9, 4, 1),
    clean_plate_days_ago=(17,),
    tastings=(
        TastingSeries("spinach", 5, 59, 6, Rating.NEUTRAL, ("Raw leaves are fine. Cooked, not yet.",)),
        TastingSeries("banana", 2, 52, 20, Rating.LIKED),
        TastingSeries("mango", 3, 35, 2, Rating.LIKED, ("Cut like a hedgehog.",)),
        TastingSeries("hummus", 3, 27, 1, Rating.LIKED, ("Dipped everything in it.",)),
        TastingSeries("cucumber", 2, 14, 0, Rating.LIKED),
        TastingSeries("green-bean", 3, 42, 10, Rating.DISLIKED, ("Says they squeak.",)),
    ),
)

AVA = ChildProfile(
    name="Ava",
    age=6,
    currency=Currency.STARS,
    avatar_color=AVATAR_COLORS[3],
    allergens=(Allergen.MILK,),
    pinned_food_ids=("kiwi",),
    target_badge_id="pear",
    tastings=(
        TastingSeries("kiwi", 4, 57, 2, Rating.NEUTRAL, ("Scooped it out with a spoon.",)),
        TastingSeries("apple", 3, 41, 4, Rating.LIKED, ("Thin slices.",)),
        TastingSeries("rice", 2, 22, 1, Rating.LIKED),
        TastingSeries("zucchini", 2, 16, 6, Rating.DISLIKED),
    ),
)

# The therapist's other clients, by their parent's name.
CLIENT_NAMES = {
    "Amara": ("Kofi", "Esi"),
    "Ben": ("Oscar",),
    "Carmen": ("Sofía", "Mateo"),
    "Dan": ("Ruby",),
    "Elif": ("Deniz", "Zeynep"),
    "Fiona": ("Isla", "Finn", "Rory"),
    "Hana": ("Yuki",),
    "Imran": ("Zara", "Yusuf"),
    "Jo": ("Theo",),
    "Kasia": ("Zoë", "Jakub"),
    "Mei": ("Lily", "Kai"),
    "Priya": ("Arjun", "Anika"),
}
# None of these foods contains an allergen.
CLIENT_FOOD_IDS = ("apple", "avocado", "banana", "broccoli", "carrot", "corn", "cucumber", "pea", "pear", "rice")
CLIENT_NOTES = (
    "Tolerated it on the plate for the whole meal.",
    "Served beside a favourite food.",
    "Helped to prepare it first.",
    "Calmer with a very small piece.",
)


def generate_client_profile(*, name: str, random: Random) -> ChildProfile:
    age = random.randint(3, 10)
    tastings = tuple(
        TastingSeries(
            badge_id=food_id,
            try_count=random.randint(2, 6),
            first_days_ago=random.randint(20, 65),
            last_days_ago=random.randint(0, 12),
            final_rating=random.choice(list(Rating)),
            notes=(note,),
        )
        for food_id, note in zip(random.sample(CLIENT_FOOD_IDS, len(CLIENT_NOTES)), CLIENT_NOTES, strict=True)
    )
    return ChildProfile(
        name=name,
        age=age,
        currency=Currency.STARS if age < 6 else Currency.POINTS,
        avatar_color=random.choice(AVATAR_COLORS),
        allergens=tuple(random.sample(list(Allergen), random.choice((0, 0, 1, 2)))),
        pinned_food_ids=(tastings[0].badge_id,),
        sealed_badge_ids=(tastings[0].badge_id,) if random.random() < 0.2 else (),
        tastings=tastings,
    )
