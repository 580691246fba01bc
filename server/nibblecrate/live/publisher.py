"""Notifies the members of children whose change is already committed, in batches.

A transaction that calls NOTIFY holds a cluster-wide lock until its commit reaches the disk, which allows one such
write per disk flush. Creating an award is the most frequent write, so it notifies through this task instead.
"""

import asyncio
import logging
from uuid import UUID

from nibblecrate.children.revisions import NOTIFY_MEMBERS
from nibblecrate.database import DATABASE_ERRORS, Database
from nibblecrate.live.merging_queue import MergingQueue

BATCH_INTERVAL_SECONDS = 0.05
RETRY_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def publish_changes(*, database: Database, changed_child_ids: MergingQueue[UUID]) -> None:
    """Run until canceled."""
    while True:
        child_ids = await changed_child_ids.take_items()
        try:
            async with database.autocommit_engine.connect() as connection:
                await connection.execute(NOTIFY_MEMBERS, {"child_ids": list(child_ids)})
        except DATABASE_ERRORS as error:
            logger.warning("publishing changes failed with %s; retrying", type(error).__name__)
            changed_child_ids.add_items(*child_ids)
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        else:
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)
