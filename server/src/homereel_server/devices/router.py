from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from homereel_server.context import ContextDep, SessionDep
from homereel_server.devices import service
from homereel_server.devices.schemas import DeviceSummary, DeviceUpdate

router = APIRouter(prefix="/v1/devices", tags=["devices"])


@router.get("")
def list_devices(session: SessionDep) -> list[DeviceSummary]:
    return [DeviceSummary.model_validate(device) for device in service.list_active_devices(session)]


@router.patch("/{device_id}")
def rename_device(
    device_id: UUID, update: DeviceUpdate, context: ContextDep, session: SessionDep
) -> DeviceSummary:
    device = service.rename_device(session, device_id, update.name)
    context.hub.publish_change("devices")
    return DeviceSummary.model_validate(device)


@router.delete("/{device_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_device(device_id: UUID, context: ContextDep, session: SessionDep) -> None:
    """Invalidates the device's secret, tokens and codes, and closes its WebSockets."""
    service.revoke_device(session, device_id, context.clock())
    context.hub.disconnect_device(device_id)
    context.hub.publish_change("devices")
