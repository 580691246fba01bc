"""Real server processes and their WebSockets, for the tests and the benchmarks."""

import asyncio
import json
import os
import socket
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
from websockets.asyncio.client import ClientConnection, connect

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parent.parent
# The uvicorn options that docs/deployment.md gives.
PRODUCTION_OPTIONS = ("--timeout-keep-alive=75", "--ws-max-size=4096", "--ws-per-message-deflate=false")
STARTUP_TIMEOUT_SECONDS = 90
REQUEST_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    port: int
    http: httpx.AsyncClient

    def connect_websocket(self) -> connect:
        return connect(f"ws://{HOST}:{self.port}/live", proxy=None, open_timeout=REQUEST_TIMEOUT_SECONDS)

    @asynccontextmanager
    async def open_subscription(self, session_token: str) -> AsyncIterator[ClientConnection]:
        """Open the WebSocket, authenticate, and wait for its `ready` message."""
        async with self.connect_websocket() as websocket:
            await websocket.send(json.dumps({"sessionToken": session_token}))
            await websocket.recv()
            yield websocket


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


async def wait_until_healthy(server: ServerProcess) -> None:
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while server.process.returncode is None:
            with suppress(httpx.ConnectError):
                if (await server.http.get("/health")).is_success:
                    return
            await asyncio.sleep(0.1)
    raise RuntimeError(f"the server exited with status {server.process.returncode}")


@asynccontextmanager
async def run_server(
    *, database_url: str, app_factory: str = "dev.app:create_dev_app", environment: dict[str, str] | None = None
) -> AsyncIterator[ServerProcess]:
    """Run one uvicorn worker on a free loopback port."""
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "uvicorn", "--factory", app_factory),
        *("--host", HOST, "--port", str(port), "--log-level", "warning", *PRODUCTION_OPTIONS),
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url} | (environment or {}),
        stdout=asyncio.subprocess.DEVNULL,
    )
    try:
        base_url = f"http://{HOST}:{port}"
        async with httpx.AsyncClient(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False) as http:
            server = ServerProcess(process, port, http)
            await wait_until_healthy(server)
            yield server
    finally:
        if process.returncode is None:
            process.terminate()
        await process.wait()
