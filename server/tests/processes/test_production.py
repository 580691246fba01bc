"""The production entry point, configured only through its environment."""

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.client import extract_code, generate_email
from dev.processes import run_server
from nibblecrate.main import create_production_app
from tests.adapters.test_smtp import RecordingHandler, serve_smtp
from tests.helpers import get_error

APPLE_PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
ENVIRONMENT = {
    "PUBLIC_URL": "https://nibblecrate.example",
    "SECRET_KEY": "9b1f6c0d7e3a48a2b5c4d8e9f0172635a4b3c2d1e0f98765",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SECURITY": "none",
    "SMTP_SENDER": "hello@example.com",
    "APPLE_TEAM_ID": "TEAM123456",
    "APPLE_KEY_ID": "KEY1234567",
    "APPLE_PRIVATE_KEY": APPLE_PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode(),
    "APPLE_SERVICES_ID": "app.nibblecrate.web",
    "APPLE_REDIRECT_URI": "https://nibblecrate.example/apple",
    "GOOGLE_CLIENT_IDS": '["web-client"]',
    "FACEBOOK_APP_ID": "1234",
    "FACEBOOK_APP_SECRET": "5678",
    "ANDROID_CERTIFICATE_FINGERPRINTS": "[]",
}


@pytest.fixture(scope="module")
def smtp_handler():
    return RecordingHandler()


@pytest.fixture(scope="module")
async def server(settings, smtp_handler):
    async with (
        serve_smtp(smtp_handler) as smtp_port,
        run_server(
            database_url=settings.database_url,
            app_factory="nibblecrate.main:create_production_app",
            environment=ENVIRONMENT | {"SMTP_PORT": str(smtp_port)},
        ) as server,
    ):
        yield server


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in (ENVIRONMENT | {"DATABASE_URL": "postgresql:///unused"}).items():
        monkeypatch.setenv(name, value)


async def test_user_signs_in_with_the_code_sent_over_smtp(http, smtp_handler):
    email = generate_email()
    await http.post("/auth/email", json={"email": email})
    code = extract_code(smtp_handler.get_message().get_body(["plain"]).get_content())

    response = await http.post("/auth/email/verify", json={"email": email, "verificationCode": code})

    assert response.json()["user"]["email"] == email


async def test_demo_login_is_refused(http):
    response = await http.post("/auth/google", json={"identityToken": "demo-parent"})

    assert get_error(response) == (401, "invalidIdentityToken")


async def test_recorded_emails_are_not_served(http):
    assert get_error(await http.get("/dev/emails?to=alex@example.com")) == (404, "notFound")


async def test_no_browser_origin_is_allowed(http):
    response = await http.get("/health", headers={"Origin": "http://localhost:8090"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize("name", ["DATABASE_URL", "PUBLIC_URL", "SECRET_KEY", "SMTP_HOST", "GOOGLE_CLIENT_IDS"])
@pytest.mark.usefixtures("production_environment")
def test_missing_setting_is_named_at_startup(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_production_app()


@pytest.mark.parametrize("secret_key", ["short", "a" * 64, "change-me-to-a-long-random-value-please"])
@pytest.mark.usefixtures("production_environment")
def test_weak_secret_key_is_refused_at_startup(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        create_production_app()
