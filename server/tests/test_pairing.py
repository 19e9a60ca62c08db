from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from homereel_server.clock import MINUTE_MS
from homereel_server.devices.models import Device
from homereel_server.pairing.codes import hash_code
from tests.support.api import PairedDevice, request_pairing

WRONG_CODE = "UUUU-UUUU"


def test_code_works_once(server):
    code = server.issue_code()
    assert request_pairing(server.client, code).status_code == 201
    response = request_pairing(server.client, code)
    assert (response.status_code, response.json()["code"]) == (403, "invalidCode")


def test_one_of_several_concurrent_requests_redeems_a_code(server):
    code = server.issue_code()
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: request_pairing(server.client, code), range(4))
    assert sorted(response.status_code for response in responses) == [201, 403, 403, 403]


def test_code_expires_after_ten_minutes(server):
    first_code, second_code = server.issue_code(), server.issue_code()
    server.clock_offset_ms = 9 * MINUTE_MS
    assert request_pairing(server.client, first_code).status_code == 201
    server.clock_offset_ms = 10 * MINUTE_MS
    assert request_pairing(server.client, second_code).status_code == 403


def test_code_is_accepted_as_people_type_it():
    assert hash_code(" ab0l \N{EN DASH} o1iz\n") == hash_code("AB01-011Z")


def test_five_failures_block_an_address_for_ten_minutes(server):
    for _ in range(5):
        assert request_pairing(server.client, WRONG_CODE).status_code == 403
    response = request_pairing(server.client, server.issue_code())
    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 600
    server.clock_offset_ms = 10 * MINUTE_MS
    assert request_pairing(server.client, server.issue_code()).status_code == 201


def test_failures_from_many_addresses_share_a_total_limit(server):
    def attempt_from_address(index):
        server.client.headers["X-Forwarded-For"] = f"192.0.2.{index}"
        return request_pairing(server.client, WRONG_CODE).status_code

    assert [attempt_from_address(index) for index in range(51)] == [403] * 50 + [429]


def test_successful_pairings_are_not_rate_limited(server):
    statuses = {request_pairing(server.client, server.issue_code()).status_code for _ in range(6)}
    assert statuses == {201}


def test_paired_device_issues_a_code_for_another(server, phone):
    code = phone.client.post("/v1/pairing/codes").json()["code"]
    tablet = PairedDevice(server.url, code, "Tablet")
    assert [device["name"] for device in tablet.get_json("/v1/devices")] == ["Phone", "Tablet"]


def test_invalid_device_name_does_not_consume_the_code(server):
    code = server.issue_code()
    assert request_pairing(server.client, code, "Phone\r\nBcc: x").status_code == 422
    assert request_pairing(server.client, code).status_code == 201


def test_secret_is_stored_as_an_argon2_hash(server, phone):
    with server.context.open_session() as session:
        secret_hash = session.scalar(select(Device.secret_hash))
    assert secret_hash.startswith("$argon2id$")
    assert phone.credentials["secret"] not in secret_hash
