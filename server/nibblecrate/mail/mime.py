"""Conversion of an `Email` to a MIME message."""

import unicodedata
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from nibblecrate.mail.mailer import Email, UndeliverableAddressError

SENDER_NAME = "Nibblecrate"

# The email package decodes an RFC 2047 encoded word in a header value, and the decoded text can hold a line break.
ENCODED_WORD_PREFIX = "=?"


def build_mime_message(email: Email, *, sender: str) -> EmailMessage:
    if ENCODED_WORD_PREFIX in email.to:
        raise UndeliverableAddressError
    sender_address = Address(SENDER_NAME, addr_spec=sender)
    message = EmailMessage()
    message["From"] = sender_address
    message["To"] = email.to
    message["Subject"] = _sanitize_subject(email.subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.text, cte="quoted-printable")
    message.add_alternative(email.html, subtype="html", cte="quoted-printable")
    return message


def _sanitize_subject(subject: str) -> str:
    """Return `subject`, which can hold users' names, as one line without control characters or encoded words."""
    printable_subject = "".join(" " if unicodedata.category(character) == "Cc" else character for character in subject)
    return " ".join(printable_subject.split()).replace(ENCODED_WORD_PREFIX, "= ?")
