"""`python -m dev` prepares the development database and serves the API. It reads DATABASE_URL, HOST and PORT."""

import asyncio
from contextlib import aclosing

import uvicorn

from dev.app import create_dev_app
from dev.databases import prepare_database
from dev.demo.families import load_demo_families
from dev.settings import DevSettings
from nibblecrate.config import read_settings
from nibblecrate.database import Database


async def prepare_demo_database(settings: DevSettings) -> None:
    await prepare_database(settings)
    async with aclosing(Database(settings)) as database, database.sessions.begin() as session:
        await load_demo_families(session=session)


def main() -> None:
    settings = read_settings(DevSettings)
    asyncio.run(prepare_demo_database(settings))
    uvicorn.run(create_dev_app(), host=settings.host, port=settings.port, access_log=False)


if __name__ == "__main__":
    main()
