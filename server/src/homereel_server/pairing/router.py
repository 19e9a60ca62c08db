from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from homereel_server.auth.dependencies import DeviceIdDep
from homereel_server.auth.schemas import DeviceCredentials
from homereel_server.context import ClientAddressDep, ContextDep, SessionDep
from homereel_server.errors import DomainError
from homereel_server.mail.service import send_pairing_code, send_pairing_notice
from homereel_server.pairing import service
from homereel_server.pairing.schemas import IssuedCode, PairingRequest

open_router = APIRouter(prefix="/v1/pairing", tags=["pairing"])
router = APIRouter(prefix="/v1/pairing", tags=["pairing"])


@open_router.post("", status_code=HTTPStatus.CREATED)
def pair_device(
    request: PairingRequest,
    context: ContextDep,
    session: SessionDep,
    client_address: ClientAddressDep,
    background_tasks: BackgroundTasks,
) -> DeviceCredentials:
    """Redeems a pairing code. The response is the only copy of the device's secret."""
    with context.pairing_limiter.limit_failures(client_address):
        credentials = service.redeem_code(session, request, context.clock())
    context.hub.publish_change("devices")
    if context.settings.is_mail_configured:
        background_tasks.add_task(
            send_pairing_notice, context.settings, request.device_name, client_address
        )
    return credentials


@open_router.post("/email", status_code=HTTPStatus.NO_CONTENT)
def email_code(context: ContextDep, session: SessionDep, client_address: ClientAddressDep) -> None:
    """Sends a pairing code to the configured address of the owner."""
    if not context.settings.is_mail_configured:
        raise DomainError(
            "mailNotConfigured", "HOMEREEL_SMTP_HOST and HOMEREEL_OWNER_EMAIL are not set"
        )
    context.mail_limiter.record_attempt(client_address)
    send_pairing_code(context.settings, service.issue_code(session, context.clock()).code)


@router.post("/codes", status_code=HTTPStatus.CREATED)
def create_code(context: ContextDep, session: SessionDep, device_id: DeviceIdDep) -> IssuedCode:
    """Issues a code with which another device can pair."""
    return service.issue_code(session, context.clock(), issuer_id=device_id)
