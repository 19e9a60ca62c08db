from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import Session

from homereel_server.errors import DomainError
from homereel_server.progress.conflicts import (
    Change,
    create_change,
    has_same_state,
    should_replace,
)
from homereel_server.progress.models import Progress, RevisionCounter
from homereel_server.progress.schemas import ProgressEntry, PullResponse, PushRequest, PushResponse

CHANGE_COLUMNS = [getattr(Progress, name) for name in Change._fields]
ENTRY_FIELDS = list(ProgressEntry.model_fields)
ENTRY_COLUMNS = [getattr(Progress, name) for name in ENTRY_FIELDS]


def lock_revision_counter(session: Session) -> int:
    """Returns the highest revision and blocks other pushes until the transaction ends.

    Revisions therefore become visible in ascending order, and a cursor cannot skip one.
    A sequence would not do: its values can commit out of order.
    """
    statement = update(RevisionCounter).values(revision=RevisionCounter.revision)
    return session.execute(statement.returning(RevisionCounter.revision)).scalar_one()


def write_changes(session: Session, changes: list[Change], last_revision: int) -> None:
    is_sqlite = session.get_bind().dialect.name == "sqlite"
    insert = sqlite.insert(Progress) if is_sqlite else postgresql.insert(Progress)
    upsert = insert.on_conflict_do_update(
        index_elements=[Progress.content_key], set_=dict(insert.excluded.items())
    )
    rows = [
        {**change._asdict(), "revision": revision}
        for revision, change in enumerate(changes, start=last_revision + 1)
    ]
    session.connection().execute(upsert, rows)
    session.execute(update(RevisionCounter).values(revision=last_revision + len(changes)))


def push_changes(session: Session, device_id: UUID, request: PushRequest, now: int) -> PushResponse:
    """Applies the batch in one transaction. Repeating a request changes nothing."""
    # Of several changes to one key in a batch, only the latest is considered.
    entries = {
        entry.content_key: entry
        for entry in sorted(request.changes, key=lambda entry: entry.updated_at)
    }
    last_revision = lock_revision_counter(session)
    rows = session.execute(select(*CHANGE_COLUMNS).where(Progress.content_key.in_(entries)))
    stored_changes = {row.content_key: Change(*row) for row in rows}

    accepted_changes: list[Change] = []
    newer_entries: list[ProgressEntry] = []
    for entry in entries.values():
        change = create_change(entry, device_id, request.sent_at, now)
        stored = stored_changes.get(entry.content_key)
        if stored is None or should_replace(change, stored):
            accepted_changes.append(change)
        elif not has_same_state(change, stored):
            newer_entries.append(ProgressEntry.model_validate(stored))

    if accepted_changes:
        write_changes(session, accepted_changes, last_revision)
    session.commit()
    return PushResponse(accepted_count=len(accepted_changes), newer_entries=newer_entries)


def pull_changes(session: Session, cursor: int, limit: int) -> PullResponse:
    last_revision = session.execute(select(RevisionCounter.revision)).scalar_one()
    if cursor > last_revision:
        raise DomainError("cursorAhead", f"cursor {cursor} exceeds revision {last_revision}")
    rows = session.execute(
        select(Progress.revision, *ENTRY_COLUMNS)
        .where(Progress.revision > cursor)
        .order_by(Progress.revision)
        .limit(limit + 1)
    ).all()
    page = rows[:limit]
    changes = [ProgressEntry(**dict(zip(ENTRY_FIELDS, row[1:], strict=True))) for row in page]
    return PullResponse(
        changes=changes,
        cursor=page[-1].revision if page else cursor,
        has_more=len(rows) > limit,
    )
