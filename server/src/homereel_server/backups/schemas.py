from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from homereel_server.schemas import Schema, TimestampMs


class BackupHeader(BaseModel):
    """The only fields of a backup file that the server interprets."""

    format: Literal["homereel-backup"]
    version: int = Field(ge=1, le=1_000_000)


class BackupSummary(Schema):
    id: UUID
    device_id: UUID
    device_name: str
    format_version: int
    size_bytes: int
    created_at: TimestampMs
