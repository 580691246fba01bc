from typing import Annotated

from pydantic import Field, HttpUrl, StringConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

# The iOS bundle id and the Android application id.
APP_ID = "app.nibblecrate"

Sha256Fingerprint = Annotated[str, StringConstraints(pattern=r"^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$", to_upper=True)]


class LinkSettings(BaseSettings):
    """Which signed apps may open this server's links. Each field is read from the environment variable of its name."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    apple_team_id: str
    android_certificate_fingerprints: list[Sha256Fingerprint] = Field(
        description="A JSON array of the signing certificates' fingerprints, as keytool prints them."
    )
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
