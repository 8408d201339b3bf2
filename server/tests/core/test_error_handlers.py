BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml"}


def test_unknown_page_shows_a_browser_the_not_found_page(client):
    response = client.get("/app/missing", headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert "Check the address for typos." in response.text


def test_form_submitted_during_an_outage_shows_the_unavailable_page(app, client):
    app.state.context.database_outage.set()

    response = client.post("/app/report", data={"url": "a"}, headers=BROWSER_HEADERS)

    assert response.status_code == 503
    assert "Try again in a moment." in response.text


def test_error_page_keeps_the_headers_of_the_error(client):
    response = client.get("/app/delete-account/confirm", headers=BROWSER_HEADERS)

    assert (response.status_code, response.headers.get("allow")) == (405, "POST")


def test_api_error_is_json_for_a_browser_too(client):
    assert client.get("/api/missing", headers=BROWSER_HEADERS).json()["code"] == "not_found"
