from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler

from homereel_server.backups.service import delete_old_backups
from homereel_server.backups.storage import delete_partial_files
from homereel_server.clock import HOUR_MS, SECOND_MS
from homereel_server.context import ServerContext
from homereel_server.pairing.service import delete_expired_codes

CLEANUP_INTERVAL_MINUTES = 10


def run_cleanup(context: ServerContext) -> None:
    now = context.clock()
    with context.open_session() as session:
        delete_expired_codes(session, now)
        delete_old_backups(session, context.backup_directory)
    delete_partial_files(context.backup_directory, (now - HOUR_MS) / SECOND_MS)


@contextmanager
def schedule_cleanup(context: ServerContext) -> Iterator[None]:
    """Runs `run_cleanup` on entry and then at each interval, on a background thread."""
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.add_job(
        run_cleanup,
        "interval",
        args=[context],
        minutes=CLEANUP_INTERVAL_MINUTES,
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
