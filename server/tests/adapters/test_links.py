import html
import re

import httpx
import pytest
from fastapi import FastAPI

from nibblecrate.links.router import create_links_router
from nibblecrate.links.settings import LinkSettings
from nibblecrate.links.urls import build_badge_url, build_invitation_url, build_sign_in_url

PUBLIC_URL = "https://example.com"
FINGERPRINT = ":".join(["AB"] * 32)
SIGN_IN_URL = build_sign_in_url(public_url=PUBLIC_URL, email="gran+a&b@example.com", code="7K3M9QXA")
INVITATION_URL = build_invitation_url(public_url=PUBLIC_URL, code="7K3M9QXA2B4C")
BADGE_URL = build_badge_url(public_url=PUBLIC_URL, code="B8S50Z21")


async def fetch_url(url, **settings):
    app = FastAPI()
    link_settings = LinkSettings(apple_team_id="TEAM123456", android_certificate_fingerprints=[FINGERPRINT], **settings)
    app.include_router(create_links_router(link_settings))
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=PUBLIC_URL) as client:
        return await client.get(url)


def extract_links(response):
    anchors = re.findall(r'<a [^>]*?href="([^"]*)">([^<]*)</a>', response.text)
    return {label: html.unescape(url) for url, label in anchors}


def extract_words(response):
    return re.sub(r"<[^>]*>", "", response.text).split()


@pytest.mark.parametrize("public_url", ["https://example.com", "https://example.com/"])
def test_trailing_slash_of_public_url_is_optional(public_url):
    assert build_badge_url(public_url=public_url, code="B8S50Z21") == "https://example.com/links/badge?code=B8S50Z21"


@pytest.mark.parametrize(
    ("url", "expected_app_url"),
    [
        (SIGN_IN_URL, "nibblecrate://links/sign-in?email=gran%2Ba%26b%40example.com&code=7K3M9QXA"),
        (INVITATION_URL, "nibblecrate://links/invitation?code=7K3M9QXA2B4C"),
        (BADGE_URL, "nibblecrate://links/badge?code=B8S50Z21"),
        (BADGE_URL + "&utm_source=chat", "nibblecrate://links/badge?code=B8S50Z21"),
        ('/links/sign-in?email="><b>&code=7K3M9QXA', "nibblecrate://links/sign-in?email=%22%3E%3Cb%3E&code=7K3M9QXA"),
    ],
)
async def test_button_opens_the_same_link_in_the_app(url, expected_app_url):
    response = await fetch_url(url)

    assert extract_links(response) == {"Open Nibblecrate": expected_app_url}


@pytest.mark.parametrize(
    ("url", "expected_code"),
    [
        (SIGN_IN_URL, "7K3M9QXA"),
        (INVITATION_URL, "7K3M9QXA2B4C"),
        (BADGE_URL, "B8S50Z21"),
        ("/links/badge?code=b8s5-oz2l.", "B8S50Z21"),
    ],
)
async def test_page_shows_the_code(url, expected_code):
    response = await fetch_url(url)

    assert response.status_code == 200
    assert expected_code in extract_words(response)


@pytest.mark.parametrize(
    "url",
    ["/links/badge", "/links/badge?code=<b>Hi</b>", "/links/invitation?code=7K3M9QXA", "/links/sign-in?code=7K3M9QXA"],
)
async def test_incomplete_link_gets_an_explanation_and_no_button(url):
    response = await fetch_url(url)

    assert response.status_code == 400
    assert "<h1>This link is missing a bite</h1>" in response.text
    assert extract_links(response) == {}


@pytest.mark.parametrize("url", [SIGN_IN_URL, INVITATION_URL, BADGE_URL, "/links/badge"])
async def test_headers_keep_the_link_private(url):
    response = await fetch_url(url)

    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["Referrer-Policy"] == "no-referrer"
    assert response.headers["Content-Security-Policy"].startswith("default-src 'none'; style-src 'self'; ")


async def test_page_links_to_the_configured_store():
    response = await fetch_url("/links/badge", play_store_url="https://example.com/android")

    assert extract_links(response) == {"Google Play": "https://example.com/android"}


async def test_every_file_that_a_page_references_is_served():
    page = await fetch_url(BADGE_URL)
    style_sheet = await fetch_url("/static/page.css")
    file_names = re.findall(r'"\.\./static/(.+?)"', page.text) + re.findall(r"url\('(.+?)'\)", style_sheet.text)

    status_codes = {name: (await fetch_url(f"/static/{name}")).status_code for name in file_names}

    assert status_codes == {
        "crate.png": 200,
        "crate.svg": 200,
        "page.css": 200,
        "Fredoka-SemiBold.ttf": 200,
        "Nunito-SemiBold.ttf": 200,
    }


@pytest.mark.parametrize("file_name", ["missing.css", "%2E%2E", "..%2Fsettings.py", "%00"])
async def test_name_outside_the_static_directory_is_not_found(file_name):
    response = await fetch_url(f"/static/{file_name}")

    assert response.status_code == 404


async def test_apple_association_claims_the_three_link_paths():
    response = await fetch_url("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {
            "appIDs": ["TEAM123456.app.nibblecrate"],
            "components": [{"/": "/links/sign-in"}, {"/": "/links/invitation"}, {"/": "/links/badge"}],
        }
    ]


async def test_asset_links_name_the_package_and_its_certificate():
    response = await fetch_url("/.well-known/assetlinks.json")

    assert response.json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.nibblecrate",
                "sha256_cert_fingerprints": [FINGERPRINT],
            },
        }
    ]


def test_sha1_fingerprint_is_refused():
    with pytest.raises(ValueError, match="android_certificate_fingerprints"):
        LinkSettings(apple_team_id="TEAM123456", android_certificate_fingerprints=[":".join(["AB"] * 20)])


async def test_routes_are_absent_from_the_openapi_document():
    response = await fetch_url("/openapi.json")

    assert response.json()["paths"] == {}
