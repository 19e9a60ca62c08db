"""Backup files, named by their backup's id."""

import os
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool


def get_backup_path(directory: Path, backup_id: UUID) -> Path:
    return directory / f"{backup_id}.json"


def sync_directory(directory: Path) -> None:
    """Makes a rename durable. Windows cannot open a directory."""
    if os.name != "posix":
        return
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def write_file_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_suffix(".partial")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await run_in_threadpool(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        await run_in_threadpool(temporary_path.unlink, missing_ok=True)
    await run_in_threadpool(sync_directory, path.parent)


def delete_partial_files(directory: Path, modified_before_sec: float) -> None:
    for path in directory.glob("*.partial"):
        if path.stat().st_mtime < modified_before_sec:
            path.unlink(missing_ok=True)
