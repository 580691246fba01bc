"""Settings. Each field is read from the environment variable of its name when the class is instantiated."""

from typing import TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_DISTINCT_SECRET_KEY_CHARACTERS = 12
PLACEHOLDER_WORDS = ("change", "example", "placeholder", "replace", "secret")

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    public_url: str = Field(pattern=r"^https?://[^/?#\s]+/?$", description="The origin of the links in emails.")
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH, description="Signs sessions and hashes codes.")

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value().lower()
        if len(set(value)) < MIN_DISTINCT_SECRET_KEY_CHARACTERS or any(word in value for word in PLACEHOLDER_WORDS):
            raise ValueError("SECRET_KEY is a placeholder; generate one with `openssl rand -hex 32`")
        return secret_key


def read_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with a message that names each bad variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        problems = [
            f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
