from tempfile import TemporaryDirectory

import httpx
import pytest

from quidflip.database import create_database_engine, migrate_database
from scripts.processes import ApiProcess, build_environment
from tests.faults.cluster import TemporaryCluster
from tests.support.smtp_server import run_smtp_server

APP_TIMEOUT_SECONDS = 8


@pytest.fixture
def cluster():
    # Not tmp_path, whose parent directory the cluster's system user cannot enter.
    with TemporaryDirectory() as directory:
        cluster = TemporaryCluster(directory)
        cluster.start_server()
        yield cluster
        cluster.stop_server("immediate")


@pytest.fixture
def engine(cluster):
    engine = create_database_engine(cluster.url)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def api_process(cluster, engine, tmp_path):
    with (
        run_smtp_server() as inbox,
        ApiProcess(build_environment(cluster.url, inbox.port), tmp_path / "api.log") as process,
    ):
        yield process


@pytest.fixture
def client(api_process):
    with httpx.Client(
        base_url=api_process.url, timeout=APP_TIMEOUT_SECONDS, trust_env=False
    ) as client:
        yield client
