"""The server's address as devices reach it, and the `homereel://` link that carries it."""

import ipaddress
import socket
from urllib.parse import urlencode

import psutil

from homereel_server.settings import Settings

WILDCARD_HOSTS = ("0.0.0.0", "::")
LISTEN_URL_FILE_NAME = "listen-url.txt"


def find_lan_host() -> str:
    """Returns a private IPv4 address of this machine, or its host name if it has none."""
    addresses = [
        ipaddress.IPv4Address(entry.address)
        for entries in psutil.net_if_addrs().values()
        for entry in entries
        if entry.family == socket.AF_INET
    ]
    lan_hosts = [
        str(address)
        for address in addresses
        if address.is_private and not address.is_loopback and not address.is_link_local
    ]
    # Home routers use 192.168/16 or 10/8; container bridges usually use 172.16/12.
    lan_hosts.sort(key=lambda host: (host.startswith("172."), host.startswith("10.")))
    return lan_hosts[0] if lan_hosts else socket.gethostname()


def save_listen_url(settings: Settings, host: str, port: int) -> None:
    """Stores the address for `homereel-server pair`, which runs in another process."""
    if host in WILDCARD_HOSTS:
        host = find_lan_host()
    url_host = f"[{host}]" if ":" in host else host
    listen_url = settings.public_url or f"http://{url_host}:{port}"
    (settings.data_dir / LISTEN_URL_FILE_NAME).write_text(str(listen_url), encoding="utf-8")


def has_listen_url(settings: Settings) -> bool:
    return (settings.data_dir / LISTEN_URL_FILE_NAME).exists()


def get_server_url(settings: Settings) -> str:
    """Never uses the Host header: a forged one would send an e-mailed code to another server."""
    url = settings.public_url or (settings.data_dir / LISTEN_URL_FILE_NAME).read_text("utf-8")
    return str(url).rstrip("/")


def build_pairing_link(server_url: str, code: str) -> str:
    return f"homereel://pair?{urlencode({'url': server_url, 'code': code})}"
