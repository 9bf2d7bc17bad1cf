"""Runs production `quidflip` processes on the loopback interface, for benchmarks and tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path
from typing import Self

import httpx

COMMAND_PATH = Path(sys.executable).with_name("quidflip")
LOOPBACK_HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


def build_environment(database_url: str, smtp_port: int) -> dict[str, str]:
    """Return the required settings alone, so that no feed of the caller's shell is contacted."""
    return {
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        "DATABASE_URL": database_url,
        "SECRET_KEY": "a-secret-key-for-local-processes-only",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SENDER": "hello@quidflip.example",
        "SMTP_SECURITY": "none",
    }


class CommandProcess:
    """A long-running command that appends its output to log_path."""

    def __init__(self, environment: Mapping[str, str], log_path: Path, *arguments: str) -> None:
        self.log_path = log_path
        self._environment = environment
        self._arguments = arguments

    def __enter__(self) -> Self:
        self.start_process()
        return self

    def __exit__(self, *_exception: object) -> None:
        self._process.terminate()
        self._process.wait()

    def start_process(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                [COMMAND_PATH, *self._arguments],
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
            )

    def kill_process(self) -> None:
        self._process.kill()
        self._process.wait()


class ApiProcess(CommandProcess):
    def __init__(self, environment: Mapping[str, str], log_path: Path, *options: str) -> None:
        port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{port}"
        address_options = ("--host", LOOPBACK_HOST, "--port", str(port))
        super().__init__(environment, log_path, "serve", *address_options, *options)

    def start_process(self) -> None:
        """Start the server and wait until it answers."""
        super().start_process()
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        with httpx.Client(base_url=self.url, trust_env=False) as client:
            while self._process.poll() is None and time.monotonic() < deadline:
                with suppress(httpx.HTTPError):
                    client.get("/health").raise_for_status()
                    return
                time.sleep(POLL_INTERVAL_SECONDS)
        self._process.terminate()
        raise RuntimeError(f"the API did not start at {self.url}:\n{self.log_path.read_text()}")
