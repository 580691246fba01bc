"""Creates and drops the databases of the development server, the tests and the benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg

from dev.settings import DevSettings
from nibblecrate.catalog.loader import load_catalog
from nibblecrate.config import DatabaseSettings
from nibblecrate.database import Database
from nibblecrate.migrations import upgrade_database

INVALID_URL_MESSAGE = (
    "DATABASE_URL is invalid: use the form postgresql://user:password@host/database, with the password URL-encoded."
)


def replace_database_name(database_url: str, name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}".removesuffix("?")


def get_database_name(database_url: str) -> str:
    name = unquote(urlsplit(database_url).path.removeprefix("/"))
    if not name:
        raise SystemExit(INVALID_URL_MESSAGE)
    return name


def quote_database_name(database_url: str) -> str:
    return '"{}"'.format(get_database_name(database_url).replace('"', '""'))


@asynccontextmanager
async def connect_or_exit(database_url: str) -> AsyncIterator["asyncpg.Connection"]:
    """Connect to `database_url`, or exit with one line that says how to supply the missing prerequisite."""
    try:
        connection = await asyncpg.connect(database_url, timeout=10)
    except OSError as error:
        raise SystemExit(
            f"PostgreSQL is not reachable ({error}): start it, or set DATABASE_URL to its address."
        ) from None
    except ValueError:
        raise SystemExit(INVALID_URL_MESSAGE) from None
    except asyncpg.UndefinedObjectError as error:
        raise SystemExit(f"PostgreSQL refused the connection ({error}): remove it from DATABASE_URL.") from None
    except asyncpg.InvalidPasswordError:
        raise SystemExit("PostgreSQL refused the password: put a valid user and password in DATABASE_URL.") from None
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        raise SystemExit(
            f'PostgreSQL refused the connection ({error}): run `sudo -u postgres createuser --createdb "$USER"`.'
        ) from None
    try:
        yield connection
    finally:
        await connection.close()


async def run_maintenance_statement(database_url: str, statement: str, *parameters: object) -> None:
    async with connect_or_exit(replace_database_name(database_url, "postgres")) as connection:
        try:
            await connection.execute(statement, *parameters)
        except asyncpg.InsufficientPrivilegeError:
            raise SystemExit(f"PostgreSQL refused {statement}: grant your role CREATEDB with ALTER ROLE.") from None


async def create_database_if_missing(database_url: str) -> None:
    try:
        async with connect_or_exit(database_url):
            return
    except asyncpg.InvalidCatalogNameError:
        # A cluster that was initialized in the C locale would default to SQL_ASCII.
        await run_maintenance_statement(
            database_url, f"CREATE DATABASE {quote_database_name(database_url)} TEMPLATE template0 ENCODING 'UTF8'"
        )


async def require_create_privilege(database_url: str) -> None:
    """Since PostgreSQL 15, only a database's owner may create tables in it by default."""
    async with connect_or_exit(database_url) as connection:
        if not await connection.fetchval("SELECT has_schema_privilege(current_schema(), 'CREATE')"):
            raise SystemExit("Your role cannot create tables in this database: name a new database in DATABASE_URL.")


async def terminate_connections(database_url: str) -> None:
    """End the current role's connections to the database."""
    await run_maintenance_statement(
        database_url,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
        get_database_name(database_url),
    )


async def drop_database(database_url: str) -> None:
    # WITH (FORCE) is refused to an ordinary role while autovacuum runs in the database.
    await terminate_connections(database_url)
    await run_maintenance_statement(database_url, f"DROP DATABASE IF EXISTS {quote_database_name(database_url)}")


async def prepare_database(settings: DatabaseSettings) -> None:
    """Create the database if it is missing, migrate it, and load the catalog."""
    await create_database_if_missing(settings.database_url)
    await require_create_privilege(settings.database_url)
    await asyncio.to_thread(upgrade_database, settings)
    async with aclosing(Database(settings)) as database, database.sessions.begin() as session:
        await load_catalog(session=session)


@asynccontextmanager
async def create_temporary_database(name_prefix: str) -> AsyncIterator[DevSettings]:
    """Create an empty database with a unique name beside the one in DATABASE_URL, and drop it afterward."""
    database_url = replace_database_name(DevSettings().database_url, f"{name_prefix}_{uuid4().hex[:12]}")
    await create_database_if_missing(database_url)
    try:
        yield DevSettings(database_url=database_url)
    finally:
        await drop_database(database_url)
