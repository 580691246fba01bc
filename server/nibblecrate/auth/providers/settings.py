from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class ProviderSettings(BaseSettings):
    """The app's registrations with the providers. Each field is read from the environment variable of its name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    apple_team_id: str
    apple_key_id: str
    apple_private_key: SecretStr = Field(description="The contents of the Sign in with Apple key's .p8 file.")
    apple_services_id: str = Field(description="The client id of the web flow, which Android uses.")
    apple_redirect_uri: str = Field(description="The return URL that the app passes to the web flow.")
    google_client_ids: list[str] = Field(min_length=1, description="A JSON array of the web and iOS client ids.")
    facebook_app_id: str
    facebook_app_secret: SecretStr

    @field_validator("apple_private_key")
    @classmethod
    def validate_private_key(cls, apple_private_key: SecretStr) -> SecretStr:
        private_key = load_pem_private_key(apple_private_key.get_secret_value().encode(), password=None)
        if not isinstance(private_key, EllipticCurvePrivateKey):
            raise ValueError("apple_private_key must be an elliptic curve key in PEM format")
        return apple_private_key
