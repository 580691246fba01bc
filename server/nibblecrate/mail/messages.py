"""The content of each email. No subject holds a code, because a child can read it in a lock screen notification."""

from datetime import timedelta

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from nibblecrate.links.urls import build_invitation_url, build_sign_in_url, build_static_url
from nibblecrate.mail.mailer import Email

MINUTE = timedelta(minutes=1)

_templates = Environment(
    loader=PackageLoader("nibblecrate.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_sign_in_email(*, to: str, code: str, lifetime: timedelta, public_url: str) -> Email:
    return _render_email(
        "sign_in",
        to=to,
        subject="Sign in to Nibblecrate",
        public_url=public_url,
        code=code,
        link_url=build_sign_in_url(public_url=public_url, email=to, code=code),
        lifetime_minutes=lifetime // MINUTE,
    )


def build_pin_reset_email(*, to: str, code: str, lifetime: timedelta, public_url: str) -> Email:
    return _render_email(
        "pin_reset",
        to=to,
        subject="Reset your Nibblecrate PIN",
        public_url=public_url,
        code=code,
        lifetime_minutes=lifetime // MINUTE,
    )


def build_invitation_email(
    *, to: str, code: str, lifetime: timedelta, public_url: str, inviter_name: str, child_name: str, is_co_parent: bool
) -> Email:
    return _render_email(
        "invitation",
        to=to,
        subject=f"{inviter_name} has invited you to Nibblecrate",
        public_url=public_url,
        code=code,
        link_url=build_invitation_url(public_url=public_url, code=code),
        lifetime_days=lifetime.days,
        inviter_name=inviter_name,
        child_name=child_name,
        is_co_parent=is_co_parent,
    )


def _render_email(template_name: str, *, to: str, subject: str, public_url: str, **variables: object) -> Email:
    text = _templates.get_template(f"{template_name}.txt").render(variables)
    html = _templates.get_template(f"{template_name}.html").render(
        variables, subject=subject, static_url=build_static_url(public_url=public_url)
    )
    return Email(to=to, subject=subject, text=text, html=html)
