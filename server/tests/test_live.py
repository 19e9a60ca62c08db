import json

import pytest
from websockets.exceptions import ConnectionClosed, InvalidStatus

from homereel_server.clock import HOUR_MS
from tests.support.api import TIMEOUT_SEC, create_entry, open_websocket


def receive_topic(websocket):
    return json.loads(websocket.recv(TIMEOUT_SEC))["topic"]


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        websocket.recv(TIMEOUT_SEC)
    return closure.value.rcvd.code


def test_push_notifies_other_devices(phone, tablet):
    with tablet.open_websocket() as websocket:
        phone.push_changes([create_entry()])
        assert receive_topic(websocket) == "progress"


def test_push_does_not_notify_its_sender(phone):
    with phone.open_websocket() as websocket:
        phone.push_changes([create_entry()])
        phone.upload_backup()
        assert receive_topic(websocket) == "backups"


def test_pairing_notifies_paired_devices(server, phone):
    with phone.open_websocket() as websocket:
        server.pair_device("Tablet")
        assert receive_topic(websocket) == "devices"


def test_revocation_closes_an_open_websocket(phone, tablet):
    with tablet.open_websocket() as websocket:
        phone.client.delete(f"/v1/devices/{tablet.id}").raise_for_status()
        assert receive_close_code(websocket) == 4403


def test_websocket_closes_when_its_token_expires(server, phone):
    server.clock_offset_ms = HOUR_MS
    with phone.open_websocket() as websocket:
        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("token", [None, "invalid"])
def test_handshake_requires_a_token(server, token):
    with pytest.raises(InvalidStatus) as rejection:
        open_websocket(server.client, token)
    assert rejection.value.response.status_code == 401


def test_oversized_message_closes_the_websocket(phone):
    with phone.open_websocket() as websocket:
        websocket.send("x" * 2000)
        assert receive_close_code(websocket) == 1009
