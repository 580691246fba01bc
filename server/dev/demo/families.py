"""Creates the demo accounts, their children and their sharing."""

from collections.abc import Sequence
from io import BytesIO
from random import Random
from uuid import UUID, uuid4

from PIL import Image, ImageDraw
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import profiles
from dev.demo.history import add_history, get_local_time
from dev.fakes import FakeIdentityVerifier
from nibblecrate.accounts.models import User
from nibblecrate.accounts.pin import store_pin
from nibblecrate.accounts.schemas import UserRead
from nibblecrate.accounts.service import create_account, read_user
from nibblecrate.auth.providers.identity import ProviderCredential
from nibblecrate.auth.service import resolve_user_id
from nibblecrate.badges.images import create_badge_image
from nibblecrate.badges.models import FamilyBadge
from nibblecrate.catalog.cache import Catalog, CatalogCache
from nibblecrate.catalog.models import Badge
from nibblecrate.children.schemas import ChildCreate
from nibblecrate.children.service import insert_child
from nibblecrate.enums import BadgeKind, MembershipRole, MembershipStatus, Provider
from nibblecrate.memberships.models import Membership

DEMO_PIN = "1234"
DEMO_SHARE_CODE = "GRAN2468"
PARENT_AUTHOR_WEIGHT = 5


async def create_demo_user(*, session: AsyncSession, identity_token: str) -> UserRead:
    identity = await FakeIdentityVerifier().verify_credential(
        Provider.APPLE, ProviderCredential(identity_token=identity_token)
    )
    return await read_user(session=session, user_id=await resolve_user_id(session=session, verified_identity=identity))


async def create_other_parent(*, session: AsyncSession, name: str) -> UserRead:
    user_id = await create_account(
        session=session, email=f"{name.lower()}@example.com", display_name=name, provider=Provider.EMAIL
    )
    return await read_user(session=session, user_id=user_id)


def draw_pumpkin() -> bytes:
    image = Image.new("RGB", (1024, 1024), "#BFE6FF")
    drawing = ImageDraw.Draw(image)
    drawing.ellipse((-300, 640, 1324, 1500), fill="#7CC96B")
    drawing.rounded_rectangle((472, 210, 552, 380), radius=30, fill="#4E8B3D")
    for half_width, color in ((330, "#E8701A"), (230, "#F58A26"), (110, "#FFA63D")):
        drawing.ellipse((512 - half_width, 320, 512 + half_width, 820), fill=color)
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()


async def add_custom_badge(*, session: AsyncSession, family_id: UUID) -> None:
    session.add(
        Badge(
            id=profiles.CUSTOM_BADGE_ID,
            name="Grandma's Pumpkin",
            kind=BadgeKind.CUSTOM,
            food_id="pumpkin",
            image_name="pumpkin",
            trivia=["Grandma grew this pumpkin from one tiny seed.", "It took two of us to carry it indoors!"],
            creator_family_id=family_id,
            share_code=DEMO_SHARE_CODE,
            image_token=uuid4(),
            image=create_badge_image(draw_pumpkin()),
        )
    )
    await session.flush()
    session.add(FamilyBadge(family_id=family_id, badge_id=profiles.CUSTOM_BADGE_ID, is_removed=False))


async def add_child(
    *,
    session: AsyncSession,
    catalog: Catalog,
    profile: profiles.ChildProfile,
    parent: UserRead,
    carers: Sequence[UserRead],
) -> None:
    body = ChildCreate(
        name=profile.name,
        birth_year=get_local_time().year - profile.age,
        currency=profile.currency,
        avatar_color=profile.avatar_color,
        excluded_allergens=list(profile.allergens),
    )
    child = await insert_child(session=session, user_id=parent.id, family_id=parent.family_id, body=body)
    child.pinned_food_ids = list(profile.pinned_food_ids)
    child.target_badge_id = profile.target_badge_id
    session.add_all(
        Membership(child_id=child.id, user_id=carer.id, role=MembershipRole.CARER, status=MembershipStatus.ACTIVE)
        for carer in carers
    )
    author_ids = [parent.id] * PARENT_AUTHOR_WEIGHT + [carer.id for carer in carers]
    await add_history(session=session, catalog=catalog, child=child, profile=profile, author_ids=author_ids)


async def load_demo_families(*, session: AsyncSession) -> None:
    """Fill a database that has no account yet. Any other database is left as it is."""
    if await session.scalar(select(User.id).limit(1)):
        return
    catalog = await CatalogCache().get_catalog(session=session, version=None)
    parent = await create_demo_user(session=session, identity_token="demo-parent")
    carer = await create_demo_user(session=session, identity_token="demo-carer")
    therapist = await create_demo_user(session=session, identity_token="demo-therapist")
    await store_pin(session=session, family_id=parent.family_id, pin=DEMO_PIN)
    await add_custom_badge(session=session, family_id=parent.family_id)

    for profile in (profiles.MIA, profiles.LEO, profiles.NOAH):
        await add_child(session=session, catalog=catalog, profile=profile, parent=parent, carers=[carer, therapist])
    friend = await create_other_parent(session=session, name="Sam")
    await add_child(session=session, catalog=catalog, profile=profiles.AVA, parent=friend, carers=[parent, therapist])

    random = Random(0)
    for parent_name, child_names in profiles.CLIENT_NAMES.items():
        client_parent = await create_other_parent(session=session, name=parent_name)
        for child_name in child_names:
            profile = profiles.generate_client_profile(name=child_name, random=random)
            await add_child(session=session, catalog=catalog, profile=profile, parent=client_parent, carers=[therapist])
