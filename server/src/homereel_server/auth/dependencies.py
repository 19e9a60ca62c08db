from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from homereel_server.auth.service import authenticate_token
from homereel_server.context import ContextDep

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_device(context: ContextDep, bearer: BearerDep) -> UUID:
    return authenticate_token(context, bearer.credentials if bearer else None).device_id


DeviceIdDep = Annotated[UUID, Depends(authenticate_device)]
