import pytest
from typer.testing import CliRunner

from quidflip.cli import app


@pytest.fixture
def run_command(engine, database_url):
    def run_command(*arguments, database_url=database_url, **variables):
        environment = {"DATABASE_URL": database_url, "COLUMNS": "200"} | variables
        return CliRunner().invoke(
            app, list(map(str, arguments)), env=environment, catch_exceptions=False
        )

    return run_command
