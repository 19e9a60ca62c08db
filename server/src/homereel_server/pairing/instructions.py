"""The pairing text shown in the terminal and sent by e-mail."""

import io

from qrcode import QRCode

from homereel_server.pairing.links import build_pairing_link
from homereel_server.pairing.service import CODE_LIFETIME_MINUTES


def format_instructions(server_url: str, code: str) -> str:
    return (
        "In Homereel, open Settings > Sync and backup and enter:\n\n"
        f"  Address: {server_url}\n"
        f"  Pairing code: {code}\n\n"
        f"Or open this link on the device: {build_pairing_link(server_url, code)}\n"
        f"The code works once, for {CODE_LIFETIME_MINUTES} minutes.\n"
    )


def render_qr_code(server_url: str, code: str) -> str:
    qr_code = QRCode(border=2)
    qr_code.add_data(build_pairing_link(server_url, code))
    output = io.StringIO()
    qr_code.print_ascii(out=output, invert=True)
    return output.getvalue()
