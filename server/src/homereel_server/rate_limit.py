"""In-memory sliding-window rate limits."""

import math
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NamedTuple

from homereel_server.clock import SECOND_MS, Clock
from homereel_server.errors import DomainError


class Attempt(NamedTuple):
    timestamp_ms: int
    key: str


class RateLimiter:
    """Allows `per_key_limit` attempts per key, and `total_limit` attempts, in `window_ms`."""

    def __init__(self, clock: Clock, *, window_ms: int, per_key_limit: int, total_limit: int):
        self._clock = clock
        self._window_ms = window_ms
        self._per_key_limit = per_key_limit
        self._total_limit = total_limit
        self._attempts: list[Attempt] = []
        self._lock = threading.Lock()

    def record_attempt(self, key: str) -> Attempt:
        """Records an attempt, or raises `rateLimited` without recording it."""
        with self._lock:
            now = self._clock()
            window_start = now - self._window_ms
            self._attempts = [item for item in self._attempts if item.timestamp_ms > window_start]
            key_attempts = [item for item in self._attempts if item.key == key]
            for attempts, limit in (
                (key_attempts, self._per_key_limit),
                (self._attempts, self._total_limit),
            ):
                if len(attempts) >= limit:
                    retry_after_sec = math.ceil(
                        (attempts[0].timestamp_ms - window_start) / SECOND_MS
                    )
                    raise DomainError(
                        "rateLimited",
                        f"Limit of {limit} attempts reached; retry after {retry_after_sec} s",
                        {"Retry-After": str(retry_after_sec)},
                    )
            attempt = Attempt(now, key)
            self._attempts.append(attempt)
            return attempt

    @contextmanager
    def limit_failures(self, key: str) -> Iterator[None]:
        """Counts the block only if it raises.

        The attempt is recorded first, so that concurrent requests cannot exceed the limit.
        """
        attempt = self.record_attempt(key)
        yield
        with self._lock:
            if attempt in self._attempts:
                self._attempts.remove(attempt)
