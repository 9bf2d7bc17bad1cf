from io import StringIO

from alembic import command
from alembic.config import Config

from quidflip.database import ALEMBIC_CONFIG_PATH


def test_models_equal_the_migrations(migrated_engine):
    output = StringIO()

    with migrated_engine.connect() as connection:
        command.check(
            Config(ALEMBIC_CONFIG_PATH, stdout=output, attributes={"connection": connection})
        )

    assert "No new upgrade operations detected" in output.getvalue()
