"""Request body size limits."""

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 16 * 1024
MAX_BODY_BYTES_BY_PATH = {
    "/v1/progress": 8 * 1024 * 1024,
    "/v1/backups": 32 * 1024 * 1024,
}


class BodyLimitMiddleware:
    """Responds with 413 to a request whose body exceeds the limit of its path."""

    def __init__(self, app: ASGIApp):
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_body_bytes = MAX_BODY_BYTES_BY_PATH.get(scope.get("path", ""), DEFAULT_MAX_BODY_BYTES)
        await RequestBodyLimitMiddleware(self.app, max_body_bytes)(scope, receive, send)
