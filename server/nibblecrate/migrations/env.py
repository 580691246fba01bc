import asyncio
from typing import Literal

from alembic import context
from sqlalchemy import Connection, Enum

import nibblecrate.api  # noqa: F401  # The routers import every model, which fills Base.metadata.
from nibblecrate.config import DatabaseSettings, read_settings
from nibblecrate.database import Base, create_engine


def render_item(_item_type: str, item: object, _autogenerate_context: object) -> str | Literal[False]:
    """Write an enum column as the VARCHAR that it is, so that migrations do not repeat the enum's values."""
    return f"sa.String({item.length})" if isinstance(item, Enum) else False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    # The `alembic` command passes no settings.
    engine = create_engine(context.config.attributes.get("settings") or read_settings(DatabaseSettings))
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
