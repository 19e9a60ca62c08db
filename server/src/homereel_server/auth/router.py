from fastapi import APIRouter

from homereel_server.auth import service
from homereel_server.auth.schemas import AccessToken, DeviceCredentials
from homereel_server.context import ClientAddressDep, ContextDep, SessionDep

open_router = APIRouter(tags=["auth"])


@open_router.post("/v1/tokens")
def create_token(
    credentials: DeviceCredentials,
    context: ContextDep,
    session: SessionDep,
    client_address: ClientAddressDep,
) -> AccessToken:
    """Exchanges a device's secret for a short-lived bearer token."""
    with context.token_limiter.limit_failures(f"{client_address} {credentials.device_id}"):
        return service.exchange_secret(context, session, credentials)
