from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from homereel_server.auth.dependencies import DeviceIdDep
from homereel_server.backups import service
from homereel_server.backups.schemas import BackupSummary
from homereel_server.context import ContextDep, SessionDep

router = APIRouter(prefix="/v1/backups", tags=["backups"])


@router.post("", status_code=HTTPStatus.CREATED)
async def upload_backup(
    file: UploadFile, context: ContextDep, session: SessionDep, device_id: DeviceIdDep
) -> BackupSummary:
    summary = await service.store_backup(context, session, device_id, await file.read())
    context.hub.publish_change("backups")
    return summary


@router.get("")
def list_backups(session: SessionDep) -> list[BackupSummary]:
    """Lists the backups of all devices, including revoked ones, newest first."""
    return [BackupSummary.model_validate(backup) for backup in service.list_backups(session)]


@router.get("/{backup_id}")
def download_backup(backup_id: UUID, context: ContextDep, session: SessionDep) -> FileResponse:
    path = service.get_backup_file(session, context.backup_directory, backup_id)
    return FileResponse(path, media_type="application/json", headers={"Cache-Control": "no-store"})


@router.delete("/{backup_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_backup(backup_id: UUID, context: ContextDep, session: SessionDep) -> None:
    backup = service.get_backup(session, backup_id)
    service.delete_backup(session, context.backup_directory, backup)
    context.hub.publish_change("backups")
