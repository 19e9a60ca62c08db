import itertools
import json
import socket
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx

from tests.support.api import PairedDevice, create_entry, wait_until

BATCH_SIZE = 50


def kill_during_requests(process_server, send_request):
    """Kills the server while two threads send requests; returns the acknowledged results."""
    results = []
    indexes = itertools.count()

    def send_until_failure():
        with suppress(httpx.TransportError):
            for index in indexes:
                results.append(send_request(index))

    with ThreadPoolExecutor(2) as executor:
        futures = [executor.submit(send_until_failure) for _ in range(2)]
        try:
            wait_until(lambda: len(results) >= 5)
        finally:
            process_server.kill()
    for future in futures:
        future.result()
    process_server.start()
    return results


def test_kill_during_pushes_loses_no_acknowledged_batch(process_server):
    phone = process_server.pair_first_device()

    def push_batch(batch_index):
        keys = [f"{batch_index}:{index}" for index in range(BATCH_SIZE)]
        phone.push_changes([create_entry(key, batch_index) for key in keys])
        return batch_index

    acknowledged_indexes = kill_during_requests(process_server, push_batch)
    row_counts = Counter(phone.get_positions().values())
    assert set(acknowledged_indexes) <= set(row_counts)
    assert set(row_counts.values()) == {BATCH_SIZE}


def test_kill_during_uploads_loses_no_acknowledged_backup(process_server):
    phone = process_server.pair_first_device()
    content = json.dumps({"format": "homereel-backup", "version": 1, "data": "x" * 2**21}).encode()
    # One device per upload keeps the retention job from removing an acknowledged backup.
    acknowledged_ids = kill_during_requests(
        process_server, lambda _: pair_another_device(phone).upload_backup(content).json()["id"]
    )
    listed_ids = {backup["id"] for backup in phone.get_json("/v1/backups")}
    assert set(acknowledged_ids) <= listed_ids
    for backup_id in listed_ids:
        assert phone.client.get(f"/v1/backups/{backup_id}").content == content


def test_kill_with_half_an_upload_received_stores_nothing(process_server):
    phone = process_server.pair_first_device()
    request = phone.client.build_request("POST", "/v1/backups", files={"file": b" " * 100_000})
    head = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
    with socket.create_connection(("127.0.0.1", process_server.port)) as connection:
        connection.sendall(f"POST /v1/backups HTTP/1.1\r\n{head}\r\n".encode())
        connection.sendall(request.read()[:50_000])
        assert phone.get_json("/v1/backups") == []
        process_server.kill()
    process_server.start()
    assert phone.get_json("/v1/backups") == []


def pair_another_device(device):
    code = device.client.post("/v1/pairing/codes").json()["code"]
    return PairedDevice(device.client.base_url, code)
