"""The `homereel-server` command."""

import gc
import json
import logging
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from sqlalchemy.exc import SQLAlchemyError

from homereel_server.app import create_api, create_app
from homereel_server.context import ServerContext, create_context
from homereel_server.devices.service import list_active_devices
from homereel_server.pairing.instructions import format_instructions, render_qr_code
from homereel_server.pairing.links import get_server_url, has_listen_url, save_listen_url
from homereel_server.pairing.service import issue_code
from homereel_server.settings import Settings

LOOPBACK_HOST = "127.0.0.1"
DEFAULT_PORT = 8484
MAX_WEBSOCKET_MESSAGE_BYTES = 1024
SHUTDOWN_TIMEOUT_SEC = 5

DataDirOption = Annotated[
    Path | None,
    typer.Option(
        help="Directory of the database, signing key and backups.",
        show_default="HOMEREEL_DATA_DIR, or the user's data directory",
    ),
]

cli = typer.Typer(
    help="Synchronises watch progress between Homereel devices.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@contextmanager
def report_startup_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, ValueError, SQLAlchemyError) as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error


def load_settings(data_dir: Path | None) -> Settings:
    return Settings() if data_dir is None else Settings(data_dir=data_dir.expanduser())


def print_pairing_code(context: ServerContext) -> None:
    server_url = get_server_url(context.settings)
    with context.open_session() as session:
        code = issue_code(session, context.clock()).code
    typer.echo(render_qr_code(server_url, code))
    typer.echo(format_instructions(server_url, code))


def open_listener(host: str, port: int) -> socket.socket:
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    listener = socket.create_server((host, port), family=family)
    # asyncio sets TCP_NODELAY only on sockets that were created with an explicit IPPROTO_TCP.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def create_server(context: ServerContext) -> uvicorn.Server:
    config = uvicorn.Config(
        create_app(context),
        access_log=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
    )
    return uvicorn.Server(config)


@cli.command("serve")
def run_server(
    host: Annotated[
        str,
        typer.Option(
            envvar="HOMEREEL_HOST", help="Address to listen on; 0.0.0.0 accepts other devices."
        ),
    ] = LOOPBACK_HOST,
    port: Annotated[
        int,
        typer.Option(
            envvar="HOMEREEL_PORT",
            min=0,
            max=65535,
            help="Port to listen on; 0 selects a free one.",
        ),
    ] = DEFAULT_PORT,
    data_dir: DataDirOption = None,
) -> None:
    """Migrate the database and start the server. Prints a code while no device is paired."""
    logging.basicConfig(format="%(levelname)s: %(message)s")
    with report_startup_errors():
        listener = open_listener(host, port)
        context = create_context(load_settings(data_dir))
        save_listen_url(context.settings, host, listener.getsockname()[1])
    typer.echo(f"Data directory: {context.settings.data_dir}")
    typer.echo(f"Serving at {get_server_url(context.settings)}")
    if host == LOOPBACK_HOST and context.settings.public_url is None:
        typer.echo("Only this machine can connect. For other devices, pass --host 0.0.0.0.")
    with context.open_session() as session:
        has_devices = len(list_active_devices(session)) > 0
    if not has_devices:
        print_pairing_code(context)
    server = create_server(context)
    # Otherwise each large batch triggers collections that traverse every imported module.
    gc.freeze()
    server.run(sockets=[listener])


@cli.command("pair")
def print_new_code(data_dir: DataDirOption = None) -> None:
    """Print a new pairing code and its QR code."""
    with report_startup_errors():
        settings = load_settings(data_dir)
        if not has_listen_url(settings):
            raise ValueError(
                f"No server has run in {settings.data_dir}; "
                "pass the --data-dir that was given to `homereel-server serve`"
            )
        print_pairing_code(create_context(settings))


@cli.command("print-openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
