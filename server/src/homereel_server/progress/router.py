from typing import Annotated

from fastapi import APIRouter, Query

from homereel_server.auth.dependencies import DeviceIdDep
from homereel_server.context import ContextDep, SessionDep
from homereel_server.progress import service
from homereel_server.progress.schemas import MAX_BATCH_SIZE, PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/v1/progress", tags=["progress"])


@router.post("")
def push_progress(
    request: PushRequest, context: ContextDep, session: SessionDep, device_id: DeviceIdDep
) -> PushResponse:
    """Stores each change that is later than the stored one for its `contentKey`."""
    response = service.push_changes(session, device_id, request, context.clock())
    if response.accepted_count > 0:
        context.hub.publish_change("progress", excluded_device_id=device_id)
    return response


@router.get("")
def pull_progress(
    session: SessionDep,
    cursor: Annotated[int, Query(ge=0)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_SIZE)] = 1000,
) -> PullResponse:
    """Returns the entries that changed after `cursor`, in the order of their changes."""
    return service.pull_changes(session, cursor, limit)
