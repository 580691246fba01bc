"""The generated artifacts match their sources."""

import asyncio
import json
from pathlib import Path

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.databases import connect_or_exit, create_temporary_database
from nibblecrate.api import create_api
from nibblecrate.database import Base
from nibblecrate.migrations import create_alembic_config, upgrade_database


def test_committed_openapi_document_is_current():
    committed_document = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())

    assert committed_document == create_api().openapi()


async def test_models_match_the_migrations(database):
    async with database.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
        )

    assert differences == []


async def test_downgrade_removes_every_table():
    async with create_temporary_database("nibblecrate_test") as settings:
        await asyncio.to_thread(upgrade_database, settings)

        await asyncio.to_thread(command.downgrade, create_alembic_config(settings), "base")

        async with connect_or_exit(settings.database_url) as connection:
            tables = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    assert [table["tablename"] for table in tables] == ["alembic_version"]
