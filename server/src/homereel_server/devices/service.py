from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from homereel_server.devices.models import Device
from homereel_server.errors import DomainError
from homereel_server.pairing.models import PairingCode

active_devices = select(Device).where(Device.revoked_at.is_(None))


def list_active_devices(session: Session) -> Sequence[Device]:
    return session.scalars(active_devices.order_by(Device.paired_at)).all()


def find_active_device(session: Session, device_id: UUID) -> Device | None:
    return session.scalar(active_devices.where(Device.id == device_id))


def get_active_device(session: Session, device_id: UUID) -> Device:
    device = find_active_device(session, device_id)
    if device is None:
        raise DomainError("notFound", f"Device {device_id} is not paired")
    return device


def rename_device(session: Session, device_id: UUID, name: str) -> Device:
    device = get_active_device(session, device_id)
    device.name = name
    session.commit()
    return device


def revoke_device(session: Session, device_id: UUID, now: int) -> None:
    """Also deletes the codes that the device issued, which would otherwise let it pair again."""
    get_active_device(session, device_id).revoked_at = now
    session.execute(delete(PairingCode).where(PairingCode.issuer_id == device_id))
    session.commit()
