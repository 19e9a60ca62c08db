from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from homereel_server.auth.device_secrets import generate_secret, hash_secret
from homereel_server.auth.schemas import DeviceCredentials
from homereel_server.clock import MINUTE_MS, SECOND_MS
from homereel_server.devices.models import Device
from homereel_server.errors import DomainError
from homereel_server.pairing.codes import generate_code, hash_code
from homereel_server.pairing.models import PairingCode
from homereel_server.pairing.schemas import IssuedCode, PairingRequest

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS


def issue_code(session: Session, now: int, issuer_id: UUID | None = None) -> IssuedCode:
    code = generate_code()
    session.add(
        PairingCode(
            code_hash=hash_code(code), expires_at=now + CODE_LIFETIME_MS, issuer_id=issuer_id
        )
    )
    session.commit()
    return IssuedCode(code=code, expires_in_sec=CODE_LIFETIME_MS // SECOND_MS)


def redeem_code(session: Session, request: PairingRequest, now: int) -> DeviceCredentials:
    # One DELETE both checks and consumes the code, so only one concurrent request succeeds.
    deleted_hash = session.scalar(
        delete(PairingCode)
        .where(PairingCode.code_hash == hash_code(request.code), PairingCode.expires_at > now)
        .returning(PairingCode.code_hash)
    )
    if deleted_hash is None:
        raise DomainError("invalidCode", "code is unknown, expired or already used")
    secret = generate_secret()
    device = Device(
        name=request.device_name, secret_hash=hash_secret(secret), paired_at=now, last_seen_at=now
    )
    session.add(device)
    session.commit()
    return DeviceCredentials(device_id=device.id, secret=secret)


def delete_expired_codes(session: Session, now: int) -> None:
    session.execute(delete(PairingCode).where(PairingCode.expires_at <= now))
    session.commit()
