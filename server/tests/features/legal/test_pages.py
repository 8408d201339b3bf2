import pytest


@pytest.mark.parametrize(
    ("path", "accept_language", "expected_title"),
    [
        ("/app/privacy", "en-US", "Privacy Policy"),
        ("/app/privacy", "es-EC", "Política de privacidad"),
        ("/app/terms", "en-US", "Terms"),
        ("/app/terms", "es-EC", "Términos"),
    ],
)
def test_page_is_in_english_or_spanish(client, path, accept_language, expected_title):
    response = client.get(path, headers={"Accept-Language": accept_language})

    assert f"<h1>{expected_title}</h1>" in response.text


def test_other_languages_get_the_english_page_left_to_right(client):
    response = client.get("/app/privacy", headers={"Accept-Language": "fa"})

    assert '<html lang="en" dir="ltr">' in response.text


@pytest.mark.parametrize("path", ["/app/privacy", "/app/terms"])
def test_page_publishes_the_contact_address(client, settings, path):
    assert f"mailto:{settings.support_email}" in client.get(path).text
