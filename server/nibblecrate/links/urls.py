"""Links use HTTPS because Gmail removes links with a custom scheme."""

from urllib.parse import quote, urlencode

SIGN_IN_PATH = "/links/sign-in"
INVITATION_PATH = "/links/invitation"
BADGE_PATH = "/links/badge"
STATIC_PATH = "/static"


def build_sign_in_url(*, public_url: str, email: str, code: str) -> str:
    return _join_url(public_url, _append_query(SIGN_IN_PATH, {"email": email, "code": code}))


def build_invitation_url(*, public_url: str, code: str) -> str:
    return _join_url(public_url, _append_query(INVITATION_PATH, {"code": code}))


def build_badge_url(*, public_url: str, code: str) -> str:
    return _join_url(public_url, _append_query(BADGE_PATH, {"code": code}))


def build_static_url(*, public_url: str) -> str:
    return _join_url(public_url, STATIC_PATH)


def build_app_url(*, path: str, query: dict[str, str]) -> str:
    """Return the custom-scheme link, which opens the app from a page that is already in the browser."""
    return "nibblecrate://" + _append_query(path.removeprefix("/"), query)


def _join_url(public_url: str, path: str) -> str:
    return public_url.rstrip("/") + path


def _append_query(path: str, query: dict[str, str]) -> str:
    return f"{path}?{urlencode(query, quote_via=quote)}"
