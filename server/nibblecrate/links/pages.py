"""The landing pages. They never look a code up, so a mail scanner that opens a link consumes nothing."""

from dataclasses import dataclass
from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from nibblecrate.auth.verification_codes import CODE_LENGTH
from nibblecrate.badges.service import SHARE_CODE_LENGTH
from nibblecrate.codes import MalformedCodeError, normalize_code
from nibblecrate.links.settings import LinkSettings
from nibblecrate.links.urls import BADGE_PATH, INVITATION_PATH, SIGN_IN_PATH, build_app_url
from nibblecrate.memberships.invitations import INVITE_CODE_LENGTH

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

_templates = Environment(loader=PackageLoader("nibblecrate.links"), autoescape=True, undefined=StrictUndefined)


@dataclass(frozen=True, kw_only=True)
class LandingPage:
    path: str
    template_name: str
    code_length: int


SIGN_IN_PAGE = LandingPage(path=SIGN_IN_PATH, template_name="sign_in.html", code_length=CODE_LENGTH)
INVITATION_PAGE = LandingPage(path=INVITATION_PATH, template_name="invitation.html", code_length=INVITE_CODE_LENGTH)
BADGE_PAGE = LandingPage(path=BADGE_PATH, template_name="badge.html", code_length=SHARE_CODE_LENGTH)


def render_landing_page(page: LandingPage, *, query: dict[str, str], settings: LinkSettings) -> HTMLResponse:
    """Render `page`, or an error page if a value of `query` is empty or its code is malformed."""
    if not all(query.values()):
        return _render_error_page(settings)
    try:
        code = normalize_code(query["code"], length=page.code_length)
    except MalformedCodeError:
        return _render_error_page(settings)
    app_url = build_app_url(path=page.path, query=query | {"code": code})
    html = _templates.get_template(page.template_name).render(code=code, app_url=app_url, settings=settings)
    return HTMLResponse(html, headers=PAGE_HEADERS)


def _render_error_page(settings: LinkSettings) -> HTMLResponse:
    html = _templates.get_template("incomplete_link.html").render(settings=settings)
    return HTMLResponse(html, status_code=HTTPStatus.BAD_REQUEST, headers=PAGE_HEADERS)
