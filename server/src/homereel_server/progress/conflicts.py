"""The rule that decides between two changes to one `content_key`."""

from typing import NamedTuple
from uuid import UUID

from homereel_server.clock import SECOND_MS
from homereel_server.progress.schemas import ProgressEntry

# A smaller difference between `sent_at` and the server's clock is treated as network latency.
CLOCK_SKEW_TOLERANCE_MS = 5 * SECOND_MS


class Change(NamedTuple):
    content_key: str
    position_sec: float
    duration_sec: float
    finished: bool
    updated_at: int
    device_id: UUID
    device_updated_at: int


def create_change(entry: ProgressEntry, device_id: UUID, sent_at: int, now: int) -> Change:
    """Converts the entry's timestamp to the server's clock. The result never exceeds `now`."""
    skew_ms = sent_at - now if abs(sent_at - now) > CLOCK_SKEW_TOLERANCE_MS else 0
    return Change(
        content_key=entry.content_key,
        position_sec=entry.position_sec,
        duration_sec=entry.duration_sec,
        finished=entry.finished,
        updated_at=max(0, min(entry.updated_at - skew_ms, now)),
        device_id=device_id,
        device_updated_at=entry.updated_at,
    )


def has_same_state(change: Change, stored: Change) -> bool:
    return (
        change.position_sec == stored.position_sec
        and change.duration_sec == stored.duration_sec
        and change.finished == stored.finished
    )


def should_replace(change: Change, stored: Change) -> bool:
    if change.device_id != stored.device_id:
        if change.updated_at == stored.updated_at and has_same_state(change, stored):
            return False
        return (change.updated_at, change.device_id) > (stored.updated_at, stored.device_id)
    if change.device_updated_at == stored.device_updated_at:
        return not has_same_state(change, stored)
    # The device's clock orders its own changes exactly, unless it was set back between them.
    return (
        change.device_updated_at > stored.device_updated_at
        or change.updated_at > stored.updated_at + CLOCK_SKEW_TOLERANCE_MS
    )
