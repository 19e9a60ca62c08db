import email
import email.policy
import json
import queue
import subprocess
import sys
import threading
from pathlib import Path

import pytest
from pydantic import ValidationError

from homereel_server.settings import Settings
from tests.support.api import TIMEOUT_SEC, request_pairing
from tests.support.servers import find_code

OWNER_EMAIL = "owner@example.test"


class SmtpListener:
    def __init__(self):
        script_path = Path(__file__).parent / "support" / "smtp_listener.py"
        self.process = subprocess.Popen([sys.executable, script_path], stdout=subprocess.PIPE)
        self.settings = {
            "smtp_host": "127.0.0.1",
            "smtp_port": int(self.process.stdout.readline()),
            "smtp_security": "none",
            "owner_email": OWNER_EMAIL,
        }
        self._messages = queue.Queue()
        threading.Thread(target=self._read_messages, daemon=True).start()

    def _read_messages(self):
        for line in self.process.stdout:
            self._messages.put(json.loads(line))

    def receive_body(self):
        message = self._messages.get(timeout=TIMEOUT_SEC)
        assert message["recipient"] == OWNER_EMAIL
        return email.message_from_string(message["data"], policy=email.policy.default).get_content()


@pytest.fixture
def smtp_listener():
    listener = SmtpListener()
    yield listener
    listener.process.kill()
    listener.process.wait()


def test_owner_is_notified_of_a_new_device(start_server, smtp_listener):
    start_server(**smtp_listener.settings).pair_device("Zoë's iPad")
    assert "Name: Zoë's iPad" in smtp_listener.receive_body()


def test_emailed_code_pairs_a_device(start_server, smtp_listener):
    server = start_server(**smtp_listener.settings)
    response = server.client.post("/v1/pairing/email")
    assert (response.status_code, response.content) == (204, b"")
    code = find_code(smtp_listener.receive_body())
    assert request_pairing(server.client, code).status_code == 201


def test_emailed_link_ignores_the_host_header(start_server, smtp_listener):
    server = start_server(**smtp_listener.settings, public_url="https://sync.example.test/")
    server.client.post("/v1/pairing/email", headers={"Host": "other.example.test"})
    expected_link = "homereel://pair?url=https%3A%2F%2Fsync.example.test&code="
    assert expected_link in smtp_listener.receive_body()


def test_code_emails_are_rate_limited(start_server, smtp_listener):
    server = start_server(**smtp_listener.settings)
    statuses = [server.client.post("/v1/pairing/email").status_code for _ in range(4)]
    assert statuses == [204, 204, 204, 429]


def test_delivery_fails_if_the_smtp_server_offers_no_starttls(start_server, smtp_listener):
    server = start_server(**{**smtp_listener.settings, "smtp_security": "starttls"})
    response = server.client.post("/v1/pairing/email")
    assert (response.status_code, response.json()["code"]) == (502, "mailFailed")


def test_pairing_succeeds_if_the_notice_cannot_be_delivered(start_server, smtp_listener):
    server = start_server(**{**smtp_listener.settings, "smtp_security": "starttls"})
    assert request_pairing(server.client, server.issue_code()).status_code == 201


def test_code_email_is_refused_without_smtp_settings(server):
    response = server.client.post("/v1/pairing/email")
    assert (response.status_code, response.json()["code"]) == (409, "mailNotConfigured")


def test_incomplete_mail_settings_are_rejected_without_showing_the_password():
    with pytest.raises(ValidationError, match="HOMEREEL_OWNER_EMAIL") as rejection:
        Settings(smtp_host="127.0.0.1", smtp_password="hunter2")
    assert "hunter2" not in str(rejection.value)
