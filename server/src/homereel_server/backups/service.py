from collections import Counter
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from homereel_server.backups.models import Backup
from homereel_server.backups.schemas import BackupHeader, BackupSummary
from homereel_server.backups.storage import get_backup_path, write_file_atomically
from homereel_server.context import ServerContext
from homereel_server.errors import DomainError

RETAINED_BACKUP_COUNT = 5


def parse_header(content: bytes) -> BackupHeader:
    try:
        return BackupHeader.model_validate_json(content)
    except ValidationError as error:
        raise DomainError(
            "invalidBackup",
            'file must be a JSON object with format "homereel-backup" and a positive version',
        ) from error


def insert_backup(session: Session, backup: Backup) -> BackupSummary:
    session.add(backup)
    session.commit()
    return BackupSummary.model_validate(backup)


async def store_backup(
    context: ServerContext, session: Session, device_id: UUID, content: bytes
) -> BackupSummary:
    """The row is committed after the file is durable, so every listed backup is complete."""
    header = await run_in_threadpool(parse_header, content)
    backup = Backup(
        id=uuid4(),
        device_id=device_id,
        format_version=header.version,
        size_bytes=len(content),
        created_at=context.clock(),
    )
    await write_file_atomically(get_backup_path(context.backup_directory, backup.id), content)
    return await run_in_threadpool(insert_backup, session, backup)


def list_backups(session: Session) -> Sequence[Backup]:
    return session.scalars(select(Backup).order_by(Backup.created_at.desc())).all()


def get_backup(session: Session, backup_id: UUID) -> Backup:
    backup = session.get(Backup, backup_id)
    if backup is None:
        raise DomainError("notFound", f"Backup {backup_id} does not exist")
    return backup


def get_backup_file(session: Session, directory: Path, backup_id: UUID) -> Path:
    path = get_backup_path(directory, get_backup(session, backup_id).id)
    if not path.is_file():
        raise DomainError("notFound", f"The file of backup {backup_id} is missing")
    return path


def delete_backup(session: Session, directory: Path, backup: Backup) -> None:
    session.delete(backup)
    session.commit()
    get_backup_path(directory, backup.id).unlink(missing_ok=True)


def delete_old_backups(session: Session, directory: Path) -> None:
    """Keeps the last `RETAINED_BACKUP_COUNT` backups of each device."""
    backup_counts: Counter[UUID] = Counter()
    for backup in list_backups(session):
        backup_counts[backup.device_id] += 1
        if backup_counts[backup.device_id] > RETAINED_BACKUP_COUNT:
            delete_backup(session, directory, backup)
