"""Every timestamp in the database and the API is an integer of Unix milliseconds."""

import time
from collections.abc import Callable

Clock = Callable[[], int]

SECOND_MS = 1000
MINUTE_MS = 60 * SECOND_MS
HOUR_MS = 60 * MINUTE_MS


def get_system_time_ms() -> int:
    return time.time_ns() // 1_000_000
