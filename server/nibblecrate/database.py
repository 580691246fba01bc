from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, ClassVar

import asyncpg
from sqlalchemy import ColumnElement, DateTime, Enum, MetaData, Text, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from nibblecrate.config import DatabaseSettings
from nibblecrate.enums import Allergen, FoodCategory

# SQLAlchemy does not wrap every error that the socket or the driver raises.
DATABASE_ERRORS = (SQLAlchemyError, OSError, asyncpg.PostgresError, asyncpg.InterfaceError, asyncpg.InternalClientError)


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the enum's values in a VARCHAR, so that a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=32, values_callable=lambda members: list(map(str, members)))


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: create_enum_type(StrEnum),
        list[str]: ARRAY(Text, dimensions=1),
        list[Allergen]: ARRAY(create_enum_type(Allergen), dimensions=1),
        list[FoodCategory]: ARRAY(create_enum_type(FoodCategory), dimensions=1),
    }


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    # asyncpg parses the address itself, so libpq parameters such as sslmode work.
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={"dsn": settings.database_url},
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )


class Database:
    """One connection pool, with sessions for writes, sessions for consistent reads, and autocommit connections."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_engine(settings)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.sessions = async_sessionmaker(self.engine, expire_on_commit=False)
        self.snapshot_sessions = async_sessionmaker(
            self.engine.execution_options(isolation_level="REPEATABLE READ"), expire_on_commit=False
        )

    async def aclose(self) -> None:
        await self.engine.dispose()


def get_current_time() -> datetime:
    return datetime.now(UTC)


async def count_rows(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return (await session.scalars(select(func.count()).where(*conditions))).one()
