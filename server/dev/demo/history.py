"""Builds a demo child's awards, rewards, redemptions and quest crates, dated back from today."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import cycle
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.profiles import REWARDS, ChildProfile, TastingSeries
from nibblecrate.awards.models import Award
from nibblecrate.awards.rules import calculate_amount, roll_rarity
from nibblecrate.awards.updates import open_award
from nibblecrate.catalog.cache import Catalog
from nibblecrate.catalog.models import Badge
from nibblecrate.children.models import Child, HistoryEntry
from nibblecrate.enums import AwardState, Currency, ExposureLevel, Rating
from nibblecrate.quests.models import QuestCompletion
from nibblecrate.quests.service import build_quest_crate
from nibblecrate.rewards.models import Redemption, Reward
from nibblecrate.rewards.redemptions import charge_reward

BASE_AMOUNTS = {Currency.POINTS: (5, 10, 10, 15), Currency.STARS: (1, 1, 2)}
OPENING_DELAY = timedelta(minutes=2)

# The stages through which the tries of one food progress, by their final rating.
STAGES: dict[Rating, list[tuple[ExposureLevel, Rating | None]]] = {
    Rating.LIKED: [
        (ExposureLevel.SMELLED, None),
        (ExposureLevel.TOUCHED, Rating.DISLIKED),
        (ExposureLevel.TASTED, Rating.DISLIKED),
        (ExposureLevel.TASTED, Rating.NEUTRAL),
        (ExposureLevel.ATE, Rating.LIKED),
    ],
    Rating.NEUTRAL: [
        (ExposureLevel.TOUCHED, None),
        (ExposureLevel.TASTED, Rating.DISLIKED),
        (ExposureLevel.TASTED, Rating.NEUTRAL),
    ],
    Rating.DISLIKED: [
        (ExposureLevel.LOOKED, None),
        (ExposureLevel.SMELLED, None),
        (ExposureLevel.TASTED, Rating.DISLIKED),
    ],
}


@dataclass(frozen=True)
class DiaryEntry:
    badge_id: str
    created_at: datetime
    exposure_level: ExposureLevel | None = None
    rating: Rating | None = None
    note: str | None = None


def get_local_time() -> datetime:
    return datetime.now().astimezone()


def choose_meal_time(*, days_ago: int, random: Random) -> datetime:
    now = get_local_time()
    meal_time = (now - timedelta(days=days_ago)).replace(hour=random.choice((8, 12, 17)), minute=random.randrange(60))
    return min(meal_time, now - timedelta(minutes=random.randint(20, 50)))


def expand_series(series: TastingSeries, random: Random) -> Iterator[DiaryEntry]:
    stages = STAGES[series.final_rating]
    interval_days = (series.first_days_ago - series.last_days_ago) / max(series.try_count - 1, 1)
    for index_from_end in range(series.try_count):
        days_ago = series.last_days_ago + round(index_from_end * interval_days)
        exposure_level, rating = stages[-1 - index_from_end * len(stages) // series.try_count]
        note = series.notes[-1 - index_from_end] if index_from_end < len(series.notes) else None
        created_at = choose_meal_time(days_ago=days_ago, random=random)
        yield DiaryEntry(series.badge_id, created_at, exposure_level, rating, note)


def list_past_entries(profile: ChildProfile, random: Random) -> list[DiaryEntry]:
    entries = [entry for series in profile.tastings for entry in expand_series(series, random)]
    for badge_id, days in (("vitamins", profile.vitamin_days_ago), ("clean-plate", profile.clean_plate_days_ago)):
        entries += [DiaryEntry(badge_id, choose_meal_time(days_ago=days_ago, random=random)) for days_ago in days]
    return sorted(entries, key=lambda entry: entry.created_at)


def list_sealed_entries(profile: ChildProfile) -> list[DiaryEntry]:
    return [
        DiaryEntry(badge_id, get_local_time() - timedelta(minutes=10 - index), ExposureLevel.ATE, Rating.LIKED)
        for index, badge_id in enumerate(profile.sealed_badge_ids)
    ]


def open_in_past(*, child: Child, award: Award) -> None:
    open_award(child=child, award=award)
    award.opened_at = award.created_at + OPENING_DELAY


def open_and_spend(*, child: Child, awards: Sequence[Award], rewards: Sequence[Reward]) -> Iterator[Redemption]:
    """Open `awards` in order. The child redeems the cheaper rewards, and never quite reaches the last two."""
    *affordable_rewards, unreached_reward, _ = rewards
    next_rewards = cycle(reversed(affordable_rewards))
    for award in awards:
        open_in_past(child=child, award=award)
        while child.balance >= unreached_reward.cost:
            reward = next(next_rewards)
            redemption = charge_reward(child=child, reward=reward, redemption_id=uuid4(), expected_cost=reward.cost)
            redemption.created_at = award.created_at + 3 * OPENING_DELAY
            yield redemption


def complete_quests(*, session: AsyncSession, catalog: Catalog, child: Child, awards: Sequence[Award]) -> list[Award]:
    """Return the opened crates of the quests that `awards` complete, each dated at its completion."""
    first_awards = {award.badge_id: award for award in reversed(awards)}
    crates = []
    for quest in catalog.quests:
        if all(badge_id in first_awards for badge_id in quest.badge_ids):
            completed_at = max(first_awards[badge_id].created_at for badge_id in quest.badge_ids) + OPENING_DELAY
            crate = build_quest_crate(catalog=catalog, child=child, quest=quest, tasting_date=completed_at.date())
            crate.created_at = completed_at
            open_in_past(child=child, award=crate)
            crates.append(crate)
            session.add(QuestCompletion(child_id=child.id, quest_id=quest.id, completed_at=completed_at))
    return crates


async def add_history(
    *, session: AsyncSession, catalog: Catalog, child: Child, profile: ChildProfile, author_ids: Sequence[UUID]
) -> None:
    random = Random(profile.name)
    past_entries, sealed_entries = list_past_entries(profile, random), list_sealed_entries(profile)
    badge_ids = {entry.badge_id for entry in past_entries + sealed_entries}
    badges = {badge.id: badge for badge in await session.scalars(select(Badge).where(Badge.id.in_(badge_ids)))}

    def build_award(entry: DiaryEntry) -> Award:
        award_id = UUID(int=random.getrandbits(128), version=4)
        rarity = roll_rarity(award_id)
        base_amount = random.choice(BASE_AMOUNTS[child.currency])
        return Award(
            **vars(entry),
            id=award_id,
            child_id=child.id,
            base_amount=base_amount,
            amount=calculate_amount(base_amount=base_amount, rarity=rarity),
            currency=child.currency,
            currency_epoch=child.currency_epoch,
            rarity=rarity,
            trivia_shown=random.choice(badges[entry.badge_id].trivia),
            tasting_date=entry.created_at.date(),
            awarded_by=random.choice(author_ids),
            state=AwardState.SEALED,
        )

    past_awards = [build_award(entry) for entry in past_entries]
    rewards = [
        Reward(child_id=child.id, title=title, cost=cost, image_name=image_name)
        for title, cost, image_name in REWARDS[child.currency]
    ]
    session.add_all(rewards)
    await session.flush()

    history: list[HistoryEntry] = [
        *past_awards,
        *open_and_spend(child=child, awards=past_awards, rewards=rewards),
        *complete_quests(session=session, catalog=catalog, child=child, awards=past_awards),
        *(build_award(entry) for entry in sealed_entries),
    ]
    for history_entry in sorted(history, key=lambda row: row.created_at):
        child.revision += 1
        history_entry.revision = child.revision
    session.add_all(history)
