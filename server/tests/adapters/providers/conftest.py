from threading import Thread

import httpx
import pytest

from nibblecrate.auth.providers.apple import AppleVerifier
from nibblecrate.auth.providers.facebook import FacebookVerifier
from nibblecrate.auth.providers.google import GoogleVerifier
from nibblecrate.auth.providers.verifier import CompositeVerifier
from tests.adapters.providers.fakes import FakeProviderApi, JwksServer
from tests.adapters.providers.tokens import build_settings


@pytest.fixture
def jwks_server():
    with JwksServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}).start()
        yield server
        server.shutdown()


@pytest.fixture
def provider_api():
    return FakeProviderApi()


@pytest.fixture
async def verifier(jwks_server, provider_api):
    settings = build_settings()
    async with httpx.AsyncClient(transport=httpx.MockTransport(provider_api.handle_request)) as http_client:
        yield CompositeVerifier(
            apple=AppleVerifier(settings, http_client, jwks_url=jwks_server.url),
            google=GoogleVerifier(settings, jwks_url=jwks_server.url),
            facebook=FacebookVerifier(settings, http_client, jwks_url=jwks_server.url),
        )
