from uuid import uuid4

import pytest

from tests.support.api import request_pairing


def test_device_is_renamed(phone, tablet):
    phone.client.patch(f"/v1/devices/{tablet.id}", json={"name": " Zoë's 📺 "}).raise_for_status()
    assert [device["name"] for device in tablet.get_json("/v1/devices")] == ["Phone", "Zoë's 📺"]


@pytest.mark.parametrize("name", ["", "  ", "a" * 101, "a\x00b"])
def test_invalid_name_is_rejected(phone, name):
    assert phone.client.patch(f"/v1/devices/{phone.id}", json={"name": name}).status_code == 422
    assert phone.get_json("/v1/devices")[0]["name"] == "Phone"


def test_unknown_device_is_not_found(phone):
    assert phone.client.delete(f"/v1/devices/{uuid4()}").status_code == 404


def test_revocation_invalidates_token_and_secret(phone, tablet):
    phone.client.delete(f"/v1/devices/{tablet.id}").raise_for_status()
    assert tablet.client.get("/v1/progress").status_code == 401
    assert tablet.client.post("/v1/tokens", json=tablet.credentials).status_code == 401
    assert [device["id"] for device in phone.get_json("/v1/devices")] == [phone.id]


def test_revocation_invalidates_the_codes_that_the_device_issued(server, phone, tablet):
    code = tablet.client.post("/v1/pairing/codes").json()["code"]
    phone.client.delete(f"/v1/devices/{tablet.id}").raise_for_status()
    assert request_pairing(server.client, code).status_code == 403
