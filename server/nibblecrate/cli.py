"""Commands for operators: `python -m nibblecrate.cli --help`. Those that use the database read DATABASE_URL."""

import argparse
import asyncio
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from datetime import UTC, date, datetime, time
from functools import partial

from nibblecrate.api import render_openapi_document
from nibblecrate.catalog.loader import load_catalog
from nibblecrate.catalog.service import set_badge_window
from nibblecrate.catalog.windows import Window
from nibblecrate.config import DatabaseSettings, read_settings
from nibblecrate.database import DATABASE_ERRORS, Database
from nibblecrate.errors import ApiError
from nibblecrate.migrations import upgrade_database


def parse_timestamp(text: str, *, default_time: time) -> datetime:
    """Parse an ISO 8601 date or timestamp. A date takes `default_time`, and a missing offset means local time."""
    try:
        timestamp = datetime.combine(date.fromisoformat(text), default_time)
    except ValueError:
        try:
            timestamp = datetime.fromisoformat(text)
        except ValueError:
            raise argparse.ArgumentTypeError(f"{text!r} is not an ISO 8601 date or timestamp") from None
    return timestamp.astimezone(UTC)


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m nibblecrate.cli")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database schema")
    commands.add_parser("load-catalog", help="load the built-in catalog into the database")
    commands.add_parser("print-openapi", help="print the OpenAPI document")

    set_window = commands.add_parser("set-badge-window", help="replace a limited badge's yearly window")
    set_window.add_argument("badge_id")
    set_window.add_argument(
        "available_from", type=partial(parse_timestamp, default_time=time.min), help="first date or timestamp"
    )
    set_window.add_argument(
        "available_to", type=partial(parse_timestamp, default_time=time.max), help="last date or timestamp"
    )

    reset_window = commands.add_parser("reset-badge-window", help="restore a limited badge's yearly window")
    reset_window.add_argument("badge_id")
    return parser


async def run_in_transaction(operation: Callable[..., Awaitable[None]], **arguments: object) -> None:
    async with aclosing(Database(read_settings(DatabaseSettings))) as database, database.sessions.begin() as session:
        await operation(session=session, **arguments)


def run_command(arguments: argparse.Namespace) -> None:
    match arguments.command:
        case "migrate":
            upgrade_database(read_settings(DatabaseSettings))
        case "load-catalog":
            asyncio.run(run_in_transaction(load_catalog))
        case "print-openapi":
            print(render_openapi_document())
        case "set-badge-window":
            window = Window(arguments.available_from, arguments.available_to)
            asyncio.run(run_in_transaction(set_badge_window, badge_id=arguments.badge_id, window=window))
        case "reset-badge-window":
            asyncio.run(run_in_transaction(set_badge_window, badge_id=arguments.badge_id, window=None))


def main(argv: list[str] | None = None) -> None:
    try:
        run_command(create_parser().parse_args(argv))
    except ApiError as error:
        raise SystemExit(error.message) from None
    except DATABASE_ERRORS as error:
        raise SystemExit(f"The database in DATABASE_URL failed: {error}") from None


if __name__ == "__main__":
    main()
