"""A missing prerequisite ends a command with one line that says what to do."""

import asyncio

import pytest

from dev.databases import (
    connect_or_exit,
    create_database_if_missing,
    create_temporary_database,
    get_database_name,
    prepare_database,
    quote_database_name,
)
from nibblecrate import cli


@pytest.fixture
def unreachable_url(tmp_path):
    return f"postgresql:///nibblecrate?host={tmp_path}"


async def test_missing_postgresql_is_explained(unreachable_url):
    with pytest.raises(SystemExit, match=r"^PostgreSQL is not reachable .*: start it, or set DATABASE_URL"):
        await create_database_if_missing(unreachable_url)


@pytest.mark.parametrize("database_url", ["mysql:///nibblecrate", "postgresql://127.0.0.1:port/nibblecrate"])
async def test_malformed_url_is_explained(database_url):
    with pytest.raises(SystemExit, match=r"^DATABASE_URL is invalid: use the form"):
        await create_database_if_missing(database_url)


def test_url_without_a_database_name_is_explained():
    with pytest.raises(SystemExit, match=r"^DATABASE_URL is invalid: use the form"):
        get_database_name("postgresql://127.0.0.1/")


async def test_unknown_url_parameter_is_named(settings):
    separator = "&" if "?" in settings.database_url else "?"

    with pytest.raises(SystemExit, match=r"schema.*: remove it from DATABASE_URL"):
        await create_database_if_missing(f"{settings.database_url}{separator}schema=public")


async def test_database_without_a_writable_schema_is_explained():
    async with create_temporary_database("nibblecrate_test") as settings:
        async with connect_or_exit(settings.database_url) as connection:
            await connection.execute(
                f"ALTER DATABASE {quote_database_name(settings.database_url)} SET search_path = ''"
            )

        with pytest.raises(SystemExit, match=r"^Your role cannot create tables in this database"):
            await prepare_database(settings)


@pytest.mark.parametrize("command", ["migrate", "load-catalog"])
async def test_operator_command_explains_missing_postgresql(monkeypatch, unreachable_url, command):
    monkeypatch.setenv("DATABASE_URL", unreachable_url)

    with pytest.raises(SystemExit, match=r"^The database in DATABASE_URL failed: .*$"):
        await asyncio.to_thread(cli.main, [command])
