from tests.support.client import read_error


def test_health_succeeds_while_database_answers(server):
    assert server.anonymous.get("/health").status_code == 200


def test_response_carries_server_time(server):
    assert server.anonymous.get("/health").headers["X-Server-Time"].startswith("2027-01-11T09:0")


def test_unknown_path_returns_error_body(server):
    assert read_error(server.anonymous.get("/unknown")) == (404, "not_found")


def test_malformed_json_is_invalid_input(server):
    response = server.anonymous.request(
        "POST", "/auth/login", content=b"{\xff", headers={"Content-Type": "application/json"}
    )

    assert read_error(response) == (422, "invalid_input")


def test_oversized_json_names_the_limit(server):
    response = server.anonymous.post("/auth/login", email="a" * 300_000)

    assert read_error(response) == (413, "payload_too_large")
    assert response.json()["details"] == {"maxBytes": 262_144}


def test_response_is_not_cacheable_by_default(owner):
    assert owner.get("/me").headers["Cache-Control"] == "no-store"
