from contextlib import suppress

from homereel_server.errors import DomainError
from homereel_server.mail.smtp import send_mail
from homereel_server.pairing.instructions import format_instructions
from homereel_server.pairing.links import get_server_url
from homereel_server.settings import Settings


def send_pairing_code(settings: Settings, code: str) -> None:
    instructions = format_instructions(get_server_url(settings), code)
    body = f"{instructions}\nIf you did not ask for this code, ignore this message.\n"
    send_mail(settings, "Your Homereel pairing code", body)


def send_pairing_notice(settings: Settings, device_name: str, client_address: str) -> None:
    """Runs after the response was sent, so a delivery failure is only logged."""
    body = (
        f"A new device has paired with your Homereel server at {get_server_url(settings)}.\n\n"
        f"  Name: {device_name}\n"
        f"  Network address: {client_address}\n\n"
        "If you do not recognise it, remove it in Homereel under Settings > Sync and backup.\n"
    )
    with suppress(DomainError):
        send_mail(settings, "A new device has paired with Homereel", body)
