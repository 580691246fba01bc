"""Keeps query strings, which hold email addresses, codes and tokens, out of the logs."""

import logging

import httpx

# uvicorn logs WebSocket handshakes to uvicorn.error.
URL_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error", "httpx")


def install_query_string_filter() -> None:
    """Filter every logger that records request URLs. A repeated call changes nothing."""
    for logger_name in URL_LOGGER_NAMES:
        logging.getLogger(logger_name).addFilter(_filter_record)


def _filter_record(record: logging.LogRecord) -> bool:
    # uvicorn's access formatter unpacks record.args, so the arguments are replaced instead of the message.
    if isinstance(record.args, tuple):
        record.args = tuple(_remove_query_string(argument) for argument in record.args)
    return True


def _remove_query_string(argument: object) -> object:
    is_url = isinstance(argument, httpx.URL) or (isinstance(argument, str) and argument.startswith("/"))
    return str(argument).partition("?")[0] if is_url else argument
