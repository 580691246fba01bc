"""The Alembic environment. It is inside the package so that an installed wheel can migrate its database."""

from alembic import command
from alembic.config import Config

from nibblecrate.config import DatabaseSettings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "nibblecrate:migrations")
    return config


def upgrade_database(settings: DatabaseSettings) -> None:
    """Apply every pending migration. This starts an event loop, so a coroutine calls it in a thread."""
    command.upgrade(create_alembic_config(settings), "head")
