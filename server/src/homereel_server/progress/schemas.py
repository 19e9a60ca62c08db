from typing import Annotated

from pydantic import Field

from homereel_server.schemas import Schema, TimestampMs

MAX_BATCH_SIZE = 10_000

Seconds = Annotated[float, Field(ge=0, le=10_000_000)]


class ProgressEntry(Schema):
    """The state of one video. "Mark unwatched" is position 0 with `finished` false."""

    # PostgreSQL cannot store NUL, nor index a value of more than 2,700 bytes.
    content_key: str = Field(min_length=1, max_length=640, pattern=r"^[^\x00]*$")
    position_sec: Seconds
    duration_sec: Seconds
    finished: bool
    updated_at: TimestampMs


class PushRequest(Schema):
    sent_at: TimestampMs = Field(description="The device's clock when it sent this request")
    changes: list[ProgressEntry] = Field(max_length=MAX_BATCH_SIZE)


class PushResponse(Schema):
    accepted_count: int
    newer_entries: list[ProgressEntry] = Field(
        description="The stored entry for each change that lost to a later one"
    )


class PullResponse(Schema):
    changes: list[ProgressEntry]
    cursor: int
    has_more: bool
