"""An HTTP and WebSocket client that plays the part of a device."""

import json
import time

import httpx
from websockets.sync.client import connect

from homereel_server.clock import get_system_time_ms

TIMEOUT_SEC = 60
BACKUP_CONTENT = json.dumps({"format": "homereel-backup", "version": 1, "title": "Amélie"}).encode()


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SEC
    while not condition():
        assert time.monotonic() < deadline, f"condition not met within {TIMEOUT_SEC} s"
        time.sleep(0.01)


def create_client(url):
    # Plain HTTP needs no certificates, and loading them dominates the cost of a client.
    return httpx.Client(base_url=url, timeout=TIMEOUT_SEC, trust_env=False, verify=False)


def create_entry(content_key="movie:heat:1995", position_sec=60, **overrides):
    return {
        "contentKey": content_key,
        "positionSec": position_sec,
        "durationSec": 6000,
        "finished": False,
        "updatedAt": get_system_time_ms() - 1000,
        **overrides,
    }


def request_pairing(client, code, device_name="Phone"):
    return client.post("/v1/pairing", json={"code": code, "deviceName": device_name})


class PairedDevice:
    def __init__(self, url, code, name="Phone"):
        self.client = create_client(url)
        self.credentials = request_pairing(self.client, code, name).raise_for_status().json()
        self.id = self.credentials["deviceId"]
        response = self.client.post("/v1/tokens", json=self.credentials).raise_for_status()
        self.token = response.json()["accessToken"]
        self.client.headers["Authorization"] = f"Bearer {self.token}"

    def get_json(self, path, **params):
        return self.client.get(path, params=params).raise_for_status().json()

    def push_changes(self, changes, sent_at=None):
        body = {"sentAt": sent_at or get_system_time_ms(), "changes": changes}
        return self.client.post("/v1/progress", json=body).raise_for_status().json()

    def pull_page(self, **params):
        return self.get_json("/v1/progress", **params)

    def get_positions(self):
        changes = self.pull_page(limit=10_000)["changes"]
        return {change["contentKey"]: change["positionSec"] for change in changes}

    def upload_backup(self, content=BACKUP_CONTENT, file_name="backup.json"):
        return self.client.post("/v1/backups", files={"file": (file_name, content)})

    def open_websocket(self):
        return open_websocket(self.client, self.token)


def open_websocket(client, token):
    subprotocols = ["homereel.v1", f"bearer.{token}"] if token else ["homereel.v1"]
    url = client.base_url.copy_with(scheme="ws", path="/v1/live")
    return connect(str(url), subprotocols=subprotocols, proxy=None, open_timeout=TIMEOUT_SEC)
