from asyncio import Semaphore
from dataclasses import dataclass, field
from uuid import UUID

from nibblecrate.auth.providers.identity import IdentityVerifier
from nibblecrate.catalog.cache import CatalogCache
from nibblecrate.config import Settings
from nibblecrate.database import Database
from nibblecrate.live.hub import LiveHub
from nibblecrate.live.merging_queue import MergingQueue
from nibblecrate.mail.mailer import Mailer

# Decoding a 50-megapixel image can take over 600 MB.
MAX_CONCURRENT_IMAGES = 2


@dataclass(frozen=True, kw_only=True)
class AppContext:
    """The objects that live as long as the server process."""

    settings: Settings
    database: Database
    mailer: Mailer
    identity_verifier: IdentityVerifier
    catalog_cache: CatalogCache = field(default_factory=CatalogCache)
    live_hub: LiveHub = field(default_factory=LiveHub)
    changed_child_ids: MergingQueue[UUID] = field(default_factory=MergingQueue)
    image_semaphore: Semaphore = field(default_factory=lambda: Semaphore(MAX_CONCURRENT_IMAGES))
