from dataclasses import dataclass
from uuid import UUID

import jwt
from sqlalchemy.orm import Session

from homereel_server.auth.device_secrets import verify_secret
from homereel_server.auth.schemas import AccessToken, DeviceCredentials
from homereel_server.clock import SECOND_MS
from homereel_server.context import ServerContext
from homereel_server.devices.service import find_active_device
from homereel_server.errors import DomainError

TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    device_id: UUID
    expires_at: int


class InvalidTokenError(DomainError):
    def __init__(self, detail: str):
        super().__init__("invalidToken", detail, {"WWW-Authenticate": "Bearer"})


def exchange_secret(
    context: ServerContext, session: Session, credentials: DeviceCredentials
) -> AccessToken:
    device = find_active_device(session, credentials.device_id)
    if device is None or not verify_secret(credentials.secret, device.secret_hash):
        raise DomainError("invalidCredentials", "deviceId and secret match no paired device")
    now = context.clock()
    device.last_seen_at = now
    session.commit()
    lifetime_sec = context.settings.token_lifetime_sec
    payload = {"sub": str(device.id), "exp": now // SECOND_MS + lifetime_sec}
    return AccessToken(
        access_token=jwt.encode(payload, context.signing_key, TOKEN_ALGORITHM),
        expires_in_sec=lifetime_sec,
    )


def authenticate_token(context: ServerContext, token: str | None) -> TokenClaims:
    """Verifies `token` and reads its device, so that a revocation applies to the next request."""
    if token is None:
        raise InvalidTokenError("A bearer token is required")
    try:
        payload = jwt.decode(
            token, context.signing_key, [TOKEN_ALGORITHM], options={"require": ["exp", "sub"]}
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("The token is malformed, expired or wrongly signed") from error
    claims = TokenClaims(device_id=UUID(payload["sub"]), expires_at=payload["exp"] * SECOND_MS)
    with context.open_session() as session:
        if find_active_device(session, claims.device_id) is None:
            raise InvalidTokenError(f"Device {claims.device_id} is not paired")
    return claims
