"""The interface between the services and email delivery."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Protocol

from nibblecrate.errors import ApiError, ErrorCode, InvalidFieldError


@dataclass(frozen=True, kw_only=True)
class Email:
    to: str
    subject: str
    text: str
    html: str


class MailUnavailableError(ApiError):
    """The mail server did not take the email, and the client may retry."""

    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    error_code = ErrorCode.MAIL_UNAVAILABLE


class UndeliverableAddressError(InvalidFieldError):
    """No retry can deliver to the recipient's address."""

    def __init__(self) -> None:
        super().__init__(field="email", message="the mail server cannot deliver to this address")


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Deliver `email`, or raise `MailUnavailableError` or `UndeliverableAddressError`."""
