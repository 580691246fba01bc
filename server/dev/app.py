import email_validator
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.fakes import FakeIdentityVerifier, FakeMailer
from dev.settings import DevSettings
from nibblecrate.config import read_settings
from nibblecrate.links.settings import LinkSettings
from nibblecrate.mail.mailer import Email
from nibblecrate.main import create_app

LINK_SETTINGS = LinkSettings(apple_team_id="DEVTEAM000", android_certificate_fingerprints=[])
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app() -> ASGIApp:
    """Return the production application with stand-ins passed in, open to the browser preview's origin."""
    # No email is delivered, so addresses in the reserved .test domain are valid here.
    email_validator.TEST_ENVIRONMENT = True
    mailer = FakeMailer()
    app = create_app(
        settings=read_settings(DevSettings).build_app_settings(),
        link_settings=LINK_SETTINGS,
        identity_verifier=FakeIdentityVerifier(),
        mailer=mailer,
    )

    @app.get("/dev/emails", include_in_schema=False)
    async def list_emails(to: str) -> list[Email]:
        return mailer.list_emails(to)

    # Wrapping the application, unlike add_middleware, puts the CORS headers on 500 responses too.
    return CORSMiddleware(
        app,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
