import asyncio
import logging
import socket

import httpx
import pytest
import uvicorn
from fastapi import FastAPI

from nibblecrate.links.log_filter import install_query_string_filter


@pytest.fixture
async def server_url():
    server = uvicorn.Server(uvicorn.Config(FastAPI(), log_config=None, lifespan="off"))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        server_task = asyncio.create_task(server.serve(sockets=[server_socket]))
        yield f"http://127.0.0.1:{server_socket.getsockname()[1]}"
        server.should_exit = True
        await server_task


async def test_access_log_has_the_path_without_the_query_string(server_url, caplog):
    caplog.set_level(logging.INFO, logger="uvicorn.access")
    install_query_string_filter()

    async with httpx.AsyncClient(trust_env=False) as client:
        await client.get(f"{server_url}/links/sign-in?email=gran%40example.com&code=7K3M9QXA")

    assert '"GET /links/sign-in HTTP/1.1" 404' in caplog.text
    assert "7K3M9QXA" not in caplog.text


@pytest.mark.parametrize(("argument", "expected_message"), [("/live?code=1", "/live"), ("Ready? Yes", "Ready? Yes")])
def test_server_log_changes_only_paths(caplog, argument, expected_message):
    install_query_string_filter()

    logging.getLogger("uvicorn.error").warning("%s", argument)

    assert caplog.messages == [expected_message]
