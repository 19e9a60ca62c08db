from uuid import UUID

from pydantic import Field

from homereel_server.schemas import Schema


class DeviceCredentials(Schema):
    device_id: UUID
    secret: str = Field(min_length=1, max_length=128, repr=False)


class AccessToken(Schema):
    access_token: str = Field(repr=False)
    expires_in_sec: int
