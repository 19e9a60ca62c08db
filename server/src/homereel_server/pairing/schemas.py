from pydantic import Field

from homereel_server.devices.schemas import DeviceName
from homereel_server.schemas import Schema


class PairingRequest(Schema):
    code: str = Field(min_length=1, max_length=64, repr=False)
    device_name: DeviceName


class IssuedCode(Schema):
    code: str = Field(repr=False)
    expires_in_sec: int
