from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from homereel_server.schemas import Schema, TimestampMs

# The name appears on one line of a mail, so control characters and line separators are excluded.
DeviceName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=100,
        pattern=r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$",
    ),
]


class DeviceSummary(Schema):
    id: UUID
    name: str
    paired_at: TimestampMs
    last_seen_at: TimestampMs


class DeviceUpdate(Schema):
    name: DeviceName
