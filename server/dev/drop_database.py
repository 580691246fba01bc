"""`python -m dev.drop_database` drops the database in DATABASE_URL, by default the development database."""

import asyncio

from dev.databases import drop_database
from dev.settings import DevSettings
from nibblecrate.config import read_settings

if __name__ == "__main__":
    asyncio.run(drop_database(read_settings(DevSettings).database_url))
