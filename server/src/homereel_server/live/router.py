"""`/v1/live` sends `{"topic": ...}` when progress, devices or backups change.

The client offers the subprotocols `homereel.v1` and `bearer.<token>`. Unlike a header, a
subprotocol is available in every WebSocket API; unlike a query string, it is not logged.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool

from homereel_server.auth.service import authenticate_token
from homereel_server.clock import SECOND_MS
from homereel_server.context import ContextDep
from homereel_server.live.hub import Subscription

SUBPROTOCOL = "homereel.v1"
TOKEN_SUBPROTOCOL_PREFIX = "bearer."
CLOSE_CODE_TOKEN_EXPIRED = 4401
CLOSE_CODE_DEVICE_REVOKED = 4403

router = APIRouter()


def find_token(websocket: WebSocket) -> str | None:
    subprotocols: list[str] = websocket.scope["subprotocols"]
    for subprotocol in subprotocols:
        if subprotocol.startswith(TOKEN_SUBPROTOCOL_PREFIX):
            return subprotocol.removeprefix(TOKEN_SUBPROTOCOL_PREFIX)
    return None


async def forward_topics(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            for topic in await subscription.wait_for_topics():
                await websocket.send_json({"topic": topic})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def run_connection(
    websocket: WebSocket, subscription: Subscription, timeout_sec: float
) -> None:
    """Returns when the client disconnects, the device is revoked or `timeout_sec` elapses."""
    revocation = asyncio.create_task(subscription.revoked.wait())
    tasks = [
        revocation,
        asyncio.create_task(forward_topics(websocket, subscription)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    try:
        completed_tasks, _ = await asyncio.wait(
            tasks, timeout=timeout_sec, return_when=asyncio.FIRST_COMPLETED
        )
    finally:
        for task in tasks:
            task.cancel()
    with suppress(WebSocketDisconnect):
        if not completed_tasks:
            await websocket.close(CLOSE_CODE_TOKEN_EXPIRED, "Token expired")
        elif completed_tasks == {revocation}:
            await websocket.close(CLOSE_CODE_DEVICE_REVOKED, "Device revoked")


@router.websocket("/v1/live")
async def stream_changes(websocket: WebSocket, context: ContextDep) -> None:
    token = find_token(websocket)
    claims = await run_in_threadpool(authenticate_token, context, token)
    with context.hub.subscribe_device(claims.device_id) as subscription:
        # A revocation between the first check and the subscription reached no subscriber.
        await run_in_threadpool(authenticate_token, context, token)
        await websocket.accept(SUBPROTOCOL)
        timeout_sec = (claims.expires_at - context.clock()) / SECOND_MS
        await run_connection(websocket, subscription, timeout_sec)
