"""A PostgreSQL cluster in a temporary directory, which a test can stop and start."""

import os
import shutil
import subprocess
from pathlib import Path

from scripts.processes import LOOPBACK_HOST, find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


def find_pg_ctl():
    # Debian keeps the server's programs outside PATH.
    debian_paths = sorted(Path("/usr/lib/postgresql").glob("*/bin/pg_ctl"))
    return shutil.which("pg_ctl") or debian_paths[-1]


class TemporaryCluster:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"postgresql://quidflip@{LOOPBACK_HOST}:{self._port}/postgres"
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        options = "--username=quidflip --auth=trust --encoding=UTF8 --no-locale --no-sync"
        self._run_pg_ctl("init", f"--options={options}")

    def start_server(self):
        options = f"-h {LOOPBACK_HOST} -p {self._port} -k {self._directory}"
        self._run_pg_ctl("start", "--log=server.log", f"--options={options}")

    def stop_server(self, mode):
        self._run_pg_ctl("stop", f"--mode={mode}")

    def _run_pg_ctl(self, *arguments):
        command = [find_pg_ctl(), "--pgdata=data", "--silent", *arguments]
        subprocess.run(command, cwd=self._directory, user=SYSTEM_USER, check=True)
