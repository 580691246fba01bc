"""Sign-in, invitation and badge codes, in Crockford base 32."""

import hmac
import re
import secrets
import unicodedata

from nibblecrate.config import Settings
from nibblecrate.errors import ErrorCode, NotFoundError, ValidationFailedError

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
HOMOGLYPHS = str.maketrans("OIL", "011")
LINK_PARAMETER_PATTERN = re.compile(r"[?&]code=([0-9a-z-]+)", re.IGNORECASE)


class MalformedCodeError(ValidationFailedError):
    error_code = ErrorCode.MALFORMED_CODE


class CodeNotFoundError(NotFoundError):
    error_code = ErrorCode.CODE_NOT_FOUND


def generate_code(length: int) -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(length))


def normalize_code(typed_code: str, *, length: int) -> str:
    """Return the canonical form of a typed or pasted code, which may be inside its link or a whole message."""
    link_match = LINK_PARAMETER_PATTERN.search(typed_code)
    text = unicodedata.normalize("NFKD", link_match[1] if link_match else typed_code)
    code = "".join(filter(str.isalnum, text)).upper().translate(HOMOGLYPHS)
    if len(code) != length:
        raise MalformedCodeError(f"code must have {length} characters, not {len(code)}")
    return code


def compute_digest(*, settings: Settings, text: str) -> str:
    """Hash `text` with the secret key. An unkeyed hash of a short code or an address could be reversed by search."""
    return hmac.new(settings.secret_key.get_secret_value().encode(), text.encode(), "sha256").hexdigest()
