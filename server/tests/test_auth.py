import re
from uuid import uuid4

import jwt
import pytest

from homereel_server.app import create_api
from homereel_server.clock import HOUR_MS

OPEN_PATHS = {"/health", "/v1/pairing", "/v1/pairing/email", "/v1/tokens"}


def test_every_other_operation_requires_a_token(server):
    statuses = {
        (method, path): server.client.request(
            method, re.sub(r"\{.*\}", str(uuid4()), path)
        ).status_code
        for path, operations in create_api().openapi()["paths"].items()
        for method in operations
        if path not in OPEN_PATHS
    }
    assert set(statuses.values()) == {401}, statuses


@pytest.mark.parametrize("path", ["/docs", "/redoc", "/openapi.json"])
def test_documentation_is_not_served(server, path):
    assert server.client.get(path).status_code == 404


def test_wrong_secret_is_rejected_and_then_rate_limited(server, phone):
    body = {"deviceId": phone.id, "secret": "wrong"}
    statuses = [server.client.post("/v1/tokens", json=body).status_code for _ in range(11)]
    assert statuses == [401] * 10 + [429]


def test_expired_token_is_rejected(server):
    server.clock_offset_ms = -HOUR_MS
    response = server.pair_device().client.get("/v1/devices")
    assert (response.status_code, response.json()["code"]) == (401, "invalidToken")


@pytest.mark.parametrize(("key", "algorithm"), [(b"k" * 32, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_rejected(phone, key, algorithm):
    token = jwt.encode({"sub": phone.id, "exp": 2**40}, key, algorithm)
    response = phone.client.get("/v1/devices", headers={"Authorization": f"Bearer {token}"})
    assert response.status_code == 401


def test_signing_key_is_readable_only_by_its_owner(server, data_dir):
    assert (data_dir / "signing.key").stat().st_mode & 0o077 == 0


def test_cross_origin_requests_are_not_allowed_by_default(server):
    response = server.client.get("/health", headers={"Origin": "http://localhost:8081"})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_only_the_configured_origin_is_allowed(start_server):
    server = start_server(cors_origin_regex=r"http://localhost:\d+")

    def get_preflight_status(origin):
        headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}
        return server.client.options("/v1/progress", headers=headers).status_code

    assert get_preflight_status("http://localhost:8081") == 200
    assert get_preflight_status("http://localhost:8081.example.test") == 400
