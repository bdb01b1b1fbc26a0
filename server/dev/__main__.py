"""The development stack: `python -m dev`."""

import multiprocessing
import signal
import socket
import threading
from contextlib import closing
from typing import Annotated

import typer

from dev import console
from dev.demo_accounts import DEMO_ACCOUNTS, seed_demo_accounts
from dev.fakes.application import create_fakes_app
from dev.fakes.records import SmsRecord
from dev.fakes.state import FakeState
from dev.processes import start_children, stop_children
from dev.sample_catalog import build_sample_catalog
from dev.serving import (
    allow_preview_origins,
    bind_listener,
    create_webhook_transport,
    serve_in_thread,
)
from dev.settings import StackOptions, build_settings
from dev.storage import load_records, prepare_storage, save_records
from landfall.catalog.sync import sync_catalog
from landfall.context import create_context
from landfall.logs import configure_logging
from landfall.providers import create_providers

SAVE_INTERVAL_SECONDS = 2


def run_stack(
    reset: Annotated[
        bool, typer.Option(help="Drop the database and all other data first.")
    ] = False,
) -> None:
    """Run the API, a worker, beat and the fake providers until Ctrl-C or SIGTERM."""
    options = StackOptions()
    api_listener = bind_listener(options.dev_host, options.api_port, "API_PORT")
    providers_listener = bind_listener(options.dev_host, options.providers_port, "PROVIDERS_PORT")
    smtp_listener = socket.create_server(("127.0.0.1", 0))
    settings = build_settings(options, smtp_port=smtp_listener.getsockname()[1])
    configure_logging(settings)
    prepare_storage(options, settings, reset=reset)

    records_path = options.data_directory / "providers.json"
    state = FakeState(
        settings=settings,
        post_webhook=create_webhook_transport(options.api_url),
        catalog={package.id: package for package in build_sample_catalog()},
        records=load_records(records_path),
    )
    seeded = multiprocessing.Event()
    with (
        start_children(settings, api_listener, options.dev_host, seeded) as processes,
        closing(create_context(settings, create_providers(settings))) as context,
    ):
        stop_requested = handle_stop_signals()
        app = create_fakes_app(state, smtp_listener)
        app.state.context = context
        app.state.seeded = seeded
        app.include_router(console.router)
        with serve_in_thread(allow_preview_origins(app, options.dev_host), providers_listener):
            sync_catalog(context)
            seed_demo_accounts(context, state)
            state.report_sms = print_sms
            state.refresh_catalog = lambda: sync_catalog(context)
            seeded.set()
            print_addresses(options)
            while not stop_requested.wait(SAVE_INTERVAL_SECONDS):
                save_records(state, records_path)
                check_processes(processes)
            # A job that is finishing still needs the fakes.
            stop_children(processes)
        save_records(state, records_path)


def handle_stop_signals() -> threading.Event:
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _number, _frame: stop_requested.set())
    return stop_requested


def check_processes(processes: list[multiprocessing.Process]) -> None:
    for process in processes:
        if not process.is_alive():
            raise SystemExit(f"The {process.name} process exited with code {process.exitcode}.")


def print_sms(message: SmsRecord) -> None:
    print(f"SMS to {message.phone}: {message.text}", flush=True)


def print_addresses(options: StackOptions) -> None:
    lines = [
        "",
        f"  API                {options.api_url}",
        f"  Developer console  {options.providers_url}",
        f"  Back office        {options.api_url}/admin",
        "",
        "  Sign in with any mobile number. The code appears here and in the console.",
        *(f"    {account.phone}  {account.description}" for account in DEMO_ACCOUNTS),
        "",
    ]
    print("\n".join(lines), flush=True)


if __name__ == "__main__":
    typer.run(run_stack)
