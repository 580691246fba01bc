from datetime import date, timedelta

LEAP_YEAR_DAYS = [f"{date(2028, 1, 1) + timedelta(days=offset):%m-%d}" for offset in range(366)]


def get_window_days(badge):
    start_index = LEAP_YEAR_DAYS.index(badge["windowStart"])
    days_from_start = LEAP_YEAR_DAYS[start_index:] + LEAP_YEAR_DAYS[:start_index]
    return days_from_start[: days_from_start.index(badge["windowEnd"]) + 1]


def test_catalog_has_at_least_12_limited_badges(limited_badges):
    assert len(limited_badges) >= 12


def test_ids_have_the_limited_prefix(limited_badges):
    assert [badge["id"] for badge in limited_badges if not badge["id"].startswith("limited-")] == []


def test_referenced_foods_exist(limited_badges, foods_by_id):
    food_ids = {badge["foodId"] for badge in limited_badges if badge["foodId"] is not None}

    assert food_ids - foods_by_id.keys() == set()


def test_window_bounds_exist_in_every_year(limited_badges):
    bounds = {badge[field] for badge in limited_badges for field in ("windowStart", "windowEnd")}

    assert bounds <= set(LEAP_YEAR_DAYS) - {"02-29"}


def test_a_badge_without_a_food_is_open_on_every_day_of_a_leap_year(limited_badges):
    open_days = {day for badge in limited_badges if badge["foodId"] is None for day in get_window_days(badge)}

    assert set(LEAP_YEAR_DAYS) - open_days == set()
