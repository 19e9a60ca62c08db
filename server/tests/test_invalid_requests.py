import json

import pytest

from homereel_server.body_limit import MAX_BODY_BYTES_BY_PATH
from tests.support.api import create_entry

JSON_HEADERS = {"Content-Type": "application/json"}

INVALID_FIELDS = [
    ("contentKey", ""),
    ("contentKey", "k" * 641),
    ("contentKey", "a\x00b"),
    ("contentKey", "\ud800"),
    ("positionSec", -1),
    ("positionSec", float("nan")),
    ("durationSec", float("inf")),
    ("finished", None),
    ("updatedAt", 2**64),
    ("password", "secret"),
]


def test_invalid_field_is_named_and_rejects_the_whole_batch(phone, subtests):
    for name, value in INVALID_FIELDS:
        with subtests.test(f"{name}={value!r:.20}"):
            changes = [create_entry("valid"), {**create_entry(), name: value}]
            content = json.dumps({"sentAt": 0, "changes": changes})
            response = phone.client.post("/v1/progress", content=content, headers=JSON_HEADERS)
            assert response.status_code == 422
            assert f"changes.1.{name}" in response.json()["detail"]
            assert phone.get_positions() == {}


@pytest.mark.parametrize("path", ["/v1/progress", "/v1/pairing", "/v1/tokens", "/v1/backups"])
def test_malformed_body_is_a_client_error(phone, path):
    for content in (b"", b"{", b"[]", b"\xff\xfe\x00", b"[" * 15_000):
        response = phone.client.post(path, content=content, headers=JSON_HEADERS)
        assert response.status_code in (400, 422)
        assert response.json()["code"] == "invalidRequest"


def test_malformed_multipart_body_is_a_client_error(phone):
    headers = {"Content-Type": "multipart/form-data; boundary=b"}
    truncated_part = b'--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n{'
    for content in (b"not multipart", truncated_part):
        response = phone.client.post("/v1/backups", content=content, headers=headers)
        assert response.status_code in (400, 422)
    assert phone.get_json("/v1/backups") == []


def test_validation_error_does_not_echo_the_secret(phone):
    response = phone.client.post("/v1/tokens", json={"secret": phone.credentials["secret"]})
    assert response.status_code == 422
    assert phone.credentials["secret"] not in response.text


def test_batch_of_too_many_changes_is_rejected(phone):
    body = {"sentAt": 0, "changes": [create_entry()] * 10_001}
    assert phone.client.post("/v1/progress", json=body).status_code == 422
    assert phone.get_positions() == {}


def test_oversized_body_is_rejected_with_or_without_a_content_length(server):
    content = b" " * 20_000
    for body in (content, iter([content])):
        response = server.client.post("/v1/pairing", content=body, headers=JSON_HEADERS)
        assert response.status_code == 413


def test_oversized_backup_is_rejected(server, phone):
    response = phone.upload_backup(b" " * (MAX_BODY_BYTES_BY_PATH["/v1/backups"] + 1))
    assert response.status_code == 413
    assert list(server.context.backup_directory.iterdir()) == []


def test_unauthenticated_push_changes_nothing(server, phone):
    response = server.client.post("/v1/progress", json={"sentAt": 0, "changes": [create_entry()]})
    assert response.status_code == 401
    assert phone.get_positions() == {}
