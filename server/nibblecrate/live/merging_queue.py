import asyncio
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")


class MergingQueue(Generic[ItemT]):
    """A queue with one consumer, in which equal items merge, so that a slow consumer takes bounded memory."""

    def __init__(self) -> None:
        self._items: set[ItemT] = set()
        self._has_items = asyncio.Event()

    def add_items(self, *items: ItemT) -> None:
        self._items.update(items)
        self._has_items.set()

    async def take_items(self) -> set[ItemT]:
        """Wait for an item, and then remove and return all of them."""
        await self._has_items.wait()
        self._has_items.clear()
        items, self._items = self._items, set()
        return items
