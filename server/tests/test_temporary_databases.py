import asyncpg

from dev.databases import create_temporary_database, get_database_name


async def test_database_with_an_open_connection_is_dropped(sql):
    async with create_temporary_database("nibblecrate_test") as settings:
        connection = await asyncpg.connect(settings.database_url)

    connection.terminate()
    name = get_database_name(settings.database_url)
    assert await sql.fetchval("SELECT count(*) FROM pg_database WHERE datname = $1", name) == 0
