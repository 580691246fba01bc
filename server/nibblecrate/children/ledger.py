"""The guards of a child's balance. Callers hold the row lock on the child."""

from nibblecrate.children.models import Child, HistoryEntry
from nibblecrate.errors import ConflictError, ErrorCode


class InsufficientBalanceError(ConflictError):
    error_code = ErrorCode.INSUFFICIENT_BALANCE


class EntryBeforeCurrencySwitchError(ConflictError):
    error_code = ErrorCode.ENTRY_BEFORE_CURRENCY_SWITCH


def deduct_amount(*, child: Child, amount: int) -> None:
    if child.balance < amount:
        raise InsufficientBalanceError(f"balance {child.balance} is less than amount {amount}")
    child.balance -= amount


def require_current_epoch(*, child: Child, entry: HistoryEntry) -> None:
    if entry.currency_epoch != child.currency_epoch:
        raise EntryBeforeCurrencySwitchError(f"entry {entry.id} precedes the child's latest currency switch")
