from nibblecrate.enums import Currency

POINTS_PER_UNIT = {Currency.POINTS: 1, Currency.STARS: 20}


def convert_rounding_down(amount: int, *, source: Currency, target: Currency) -> int:
    return amount * POINTS_PER_UNIT[source] // POINTS_PER_UNIT[target]


def convert_rounding_up(amount: int, *, source: Currency, target: Currency) -> int:
    quotient, remainder = divmod(amount * POINTS_PER_UNIT[source], POINTS_PER_UNIT[target])
    return quotient + 1 if remainder else quotient
