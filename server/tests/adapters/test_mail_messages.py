from datetime import timedelta

import pytest

from nibblecrate.mail.messages import build_invitation_email, build_pin_reset_email, build_sign_in_email

PUBLIC_URL = "https://example.com"


def build_code_email(builder):
    return builder(to="gran+food@example.com", code="7K3M9QXA", lifetime=timedelta(minutes=15), public_url=PUBLIC_URL)


def build_invitation(*, inviter_name="Alex", child_name="Mia", is_co_parent=False):
    return build_invitation_email(
        to="gran@example.com",
        code="7K3M9QXA2B4C",
        lifetime=timedelta(days=7),
        public_url=PUBLIC_URL,
        inviter_name=inviter_name,
        child_name=child_name,
        is_co_parent=is_co_parent,
    )


EMAILS = {
    "sign-in": build_code_email(build_sign_in_email),
    "PIN reset": build_code_email(build_pin_reset_email),
    "invitation": build_invitation(),
}


@pytest.mark.parametrize(
    ("email_name", "expected_code"),
    [("sign-in", "7K3M9QXA"), ("PIN reset", "7K3M9QXA"), ("invitation", "7K3M9QXA2B4C")],
)
def test_code_is_one_unbroken_word_in_both_parts(email_name, expected_code):
    email = EMAILS[email_name]

    assert expected_code in email.text.splitlines()
    assert f">{expected_code}<" in email.html


@pytest.mark.parametrize(
    ("email_name", "expected_lifetime"),
    [("sign-in", "15 minutes"), ("PIN reset", "15 minutes"), ("invitation", "7 days")],
)
def test_both_parts_state_the_lifetime(email_name, expected_lifetime):
    email = EMAILS[email_name]

    assert f"for the next {expected_lifetime}." in email.text
    assert f"for the next {expected_lifetime}." in email.html


def test_sign_in_email_links_to_its_landing_page():
    email = EMAILS["sign-in"]

    assert "https://example.com/links/sign-in?email=gran%2Bfood%40example.com&code=7K3M9QXA" in email.text.splitlines()
    assert 'href="https://example.com/links/sign-in?email=gran%2Bfood%40example.com&amp;code=7K3M9QXA"' in email.html


def test_invitation_links_to_its_landing_page():
    email = EMAILS["invitation"]

    assert "https://example.com/links/invitation?code=7K3M9QXA2B4C" in email.text.splitlines()
    assert 'href="https://example.com/links/invitation?code=7K3M9QXA2B4C"' in email.html


def test_pin_reset_subject_does_not_reveal_the_code():
    assert EMAILS["PIN reset"].subject == "Reset your Nibblecrate PIN"


def test_mascot_is_loaded_from_the_public_url():
    assert 'src="https://example.com/static/crate.png"' in EMAILS["sign-in"].html


@pytest.mark.parametrize(("is_co_parent", "expected_phrase"), [(True, "As a co-parent"), (False, "As a carer")])
def test_invitation_describes_the_role(is_co_parent, expected_phrase):
    email = build_invitation(is_co_parent=is_co_parent)

    assert expected_phrase in email.text
    assert expected_phrase in email.html


def test_names_are_escaped_in_html():
    email = build_invitation(inviter_name="<b>Alex</b>", child_name="<b>Mia</b>")

    assert "<b>" not in email.html
    assert "&lt;b&gt;Alex&lt;/b&gt;" in email.html
    assert "&lt;b&gt;Mia&lt;/b&gt;" in email.html


def test_names_are_verbatim_in_text():
    email = build_invitation(inviter_name="Zoë & D'Arcy <3", child_name="{{ code }} 🥕")

    assert email.text.startswith("Zoë & D'Arcy <3 has invited you to join {{ code }} 🥕 on Nibblecrate")
