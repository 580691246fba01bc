"""The enumerations that both the database models and the API schemas use."""

from enum import StrEnum


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"
    FACEBOOK = "facebook"
    EMAIL = "email"


class Currency(StrEnum):
    POINTS = "points"
    STARS = "stars"


class Rarity(StrEnum):
    COMMON = "common"
    RARE = "rare"
    SUPER_RARE = "superRare"


class AwardState(StrEnum):
    SEALED = "sealed"
    OPENED = "opened"
    VOIDED = "voided"


class ExposureLevel(StrEnum):
    LOOKED = "looked"
    SMELLED = "smelled"
    TOUCHED = "touched"
    TASTED = "tasted"
    ATE = "ate"


class Rating(StrEnum):
    LIKED = "liked"
    NEUTRAL = "neutral"
    DISLIKED = "disliked"


class RedemptionState(StrEnum):
    REDEEMED = "redeemed"
    REFUNDED = "refunded"


class BadgeKind(StrEnum):
    FOOD = "food"
    VITAMIN = "vitamin"
    CLEAN_PLATE = "cleanPlate"
    QUEST = "quest"
    CUSTOM = "custom"


class FoodCategory(StrEnum):
    VEGETABLES = "vegetables"
    FRUIT = "fruit"
    GRAINS = "grains"
    PROTEIN = "protein"
    DAIRY = "dairy"
    DISHES = "dishes"


class Allergen(StrEnum):
    """The 14 allergens that EU law names."""

    PEANUT = "peanut"
    EGG = "egg"
    MILK = "milk"
    TREE_NUT = "treeNut"
    GLUTEN = "gluten"
    FISH = "fish"
    SOY = "soy"
    SESAME = "sesame"
    CRUSTACEAN = "crustacean"
    MOLLUSK = "mollusk"
    CELERY = "celery"
    MUSTARD = "mustard"
    LUPIN = "lupin"
    SULFITE = "sulfite"


class MealType(StrEnum):
    SNACK = "snack"
    MEAL = "meal"


class MembershipRole(StrEnum):
    OWNER = "owner"
    CARER = "carer"


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REVOKED = "revoked"


class ChildRole(StrEnum):
    """The caller's role for one child."""

    FAMILY_OWNER = "familyOwner"
    OWNER = "owner"
    CARER = "carer"
