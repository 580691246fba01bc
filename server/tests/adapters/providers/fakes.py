"""Stand-ins for the providers' key endpoints and HTTP APIs."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qsl

from jwt.algorithms import RSAAlgorithm

from tests.adapters.providers.tokens import PROVIDER_KEY, PROVIDER_KEY_ID


class JwksServer(HTTPServer):
    """Publishes the public half of PROVIDER_KEY on an ephemeral loopback port."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), JwksRequestHandler)
        public_key = RSAAlgorithm.to_jwk(PROVIDER_KEY.public_key(), as_dict=True)
        self.url = f"http://127.0.0.1:{self.server_port}/keys"
        self.status_code = 200
        self.body = json.dumps({"keys": [public_key | {"kid": PROVIDER_KEY_ID, "use": "sig", "alg": "RS256"}]})
        self.drops_connections = False
        self.request_count = 0


class JwksRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        if self.server.drops_connections:
            return
        self.send_response_only(self.server.status_code)
        self.end_headers()
        self.wfile.write(self.server.body.encode())


class FakeProviderApi:
    """An `httpx.MockTransport` handler. `responses` maps a URL to the response to return or the error to raise."""

    def __init__(self):
        self.responses = {}
        self.requests = []

    def handle_request(self, request):
        self.requests.append(request)
        response = self.responses[str(request.url.copy_with(query=None))]
        if isinstance(response, Exception):
            raise response
        return response

    def get_last_form(self):
        return dict(parse_qsl(self.requests[-1].content.decode()))
