from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from homereel_server.context import SessionDep
from homereel_server.schemas import Schema

open_router = APIRouter(tags=["health"])


class Health(Schema):
    service: Literal["homereel-server"]
    status: Literal["ok"]


@open_router.get("/health")
def get_health(session: SessionDep) -> Health:
    """Succeeds if the database answers a query."""
    session.execute(select(1))
    return Health(service="homereel-server", status="ok")
