"""The production `Mailer`."""

import logging
from typing import Literal, Self

import aiosmtplib
from pydantic import EmailStr, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from nibblecrate.mail.mailer import Email, MailUnavailableError, UndeliverableAddressError
from nibblecrate.mail.mime import build_mime_message

MIN_PERMANENT_REPLY_CODE = 500

logger = logging.getLogger(__name__)


class SmtpSettings(BaseSettings):
    """Each field is read from the environment variable `SMTP_<FIELD>`."""

    model_config = SettingsConfigDict(env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True)

    host: str
    port: int = Field(default=587, ge=1, le=65535)
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailStr
    timeout_seconds: float = Field(default=8, gt=0)

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_email(self, email: Email) -> None:
        settings = self._settings
        message = build_mime_message(email, sender=settings.sender)
        try:
            await aiosmtplib.send(
                message,
                recipients=[email.to],
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=settings.timeout_seconds,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The text of an SMTP reply can quote the recipient's address, so only the error's type is logged.
            error_name = type(error).__name__
            logger.warning("SMTP delivery through %s:%d failed with %s", settings.host, settings.port, error_name)
            if _is_address_undeliverable(email.to, error):
                raise UndeliverableAddressError from None
            raise MailUnavailableError(f"SMTP delivery failed with {error_name}") from None


def _is_address_undeliverable(address: str, error: Exception) -> bool:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return all(refusal.code >= MIN_PERMANENT_REPLY_CODE for refusal in error.recipients)
    # A non-ASCII address needs the SMTPUTF8 extension.
    return isinstance(error, aiosmtplib.SMTPNotSupported) and not address.isascii()
