"""The real server on loopback, in a thread or in its own process."""

import os
import re
import subprocess
import sys
import threading
from pathlib import Path

from homereel_server.cli import create_server, open_listener
from homereel_server.clock import get_system_time_ms
from homereel_server.context import create_context
from homereel_server.pairing.links import save_listen_url
from homereel_server.pairing.service import issue_code
from tests.support.api import TIMEOUT_SEC, PairedDevice, create_client

# CI sets TEST_SERVER_PROGRAM to the command that a built wheel installed.
SERVER_PROGRAM = os.environ.get("TEST_SERVER_PROGRAM") or Path(sys.executable).with_name(
    "homereel-server"
)


class ThreadServer:
    """Adds `clock_offset_ms` to its clock."""

    def __init__(self, settings):
        self.clock_offset_ms = 0
        self.context = create_context(settings, lambda: get_system_time_ms() + self.clock_offset_ms)
        listener = open_listener("127.0.0.1", 0)
        port = listener.getsockname()[1]
        save_listen_url(settings, "127.0.0.1", port)
        self.url = f"http://127.0.0.1:{port}"
        self.client = create_client(self.url)
        self._server = create_server(self.context)
        self._thread = threading.Thread(target=self._server.run, args=([listener],))
        self._thread.start()

    def issue_code(self):
        with self.context.open_session() as session:
            return issue_code(session, self.context.clock()).code

    def pair_device(self, name="Phone"):
        return PairedDevice(self.url, self.issue_code(), name)

    def stop(self):
        self._server.should_exit = True
        self._thread.join(TIMEOUT_SEC)


def find_code(text):
    return re.search(r"Pairing code: (\S+)", text).group(1)


class ProcessServer:
    """Runs `homereel-server serve`. `start` may be called again after `kill`."""

    def __init__(self, data_dir, database_url):
        self._data_dir = data_dir
        self._options = {
            "env": {**os.environ, "DATABASE_URL": database_url or ""},
            "cwd": data_dir.parent,
            "encoding": "utf-8",
        }
        self.port = 0
        self.start()

    def start(self):
        self._process = subprocess.Popen(
            [SERVER_PROGRAM, "serve", "--port", str(self.port), "--data-dir", self._data_dir],
            stdout=subprocess.PIPE,
            **self._options,
        )
        self.url = self.read_output_until("Serving at ").split()[-1]
        self.port = int(self.url.rsplit(":", 1)[1])

    def read_output_until(self, marker):
        output = ""
        for line in self._process.stdout:
            output += line
            if marker in line:
                return output
        raise AssertionError(f"server exited before printing {marker!r}: {output}")

    def pair_first_device(self):
        return PairedDevice(self.url, find_code(self.read_output_until("Pairing code")))

    def run_command(self, *args):
        return subprocess.run(
            [SERVER_PROGRAM, *args], capture_output=True, timeout=TIMEOUT_SEC, **self._options
        )

    def kill(self):
        """Sends SIGKILL and returns the unread output."""
        if self._process.returncode is not None:
            return ""
        self._process.kill()
        self._process.wait(TIMEOUT_SEC)
        with self._process.stdout as stdout:
            return stdout.read()
