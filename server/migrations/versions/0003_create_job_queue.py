"""Create the job queue.

Procrastinate ships its schema as SQL migrations, and a release only adds files. To upgrade the
library, add a revision that applies the files after LAST_FILE_NAME.
"""

from importlib.resources import files

from alembic import op

revision = "0003"
down_revision = "0002"

LAST_FILE_NAME = "03.12.00_51_post_drop_id_lock_index.sql"


def upgrade() -> None:
    directory = files("procrastinate.sql.migrations")
    for sql_file in sorted(directory.iterdir(), key=lambda entry: entry.name):
        if sql_file.name.endswith(".sql") and sql_file.name <= LAST_FILE_NAME:
            # The tables are empty, and a concurrent index build cannot run in a transaction.
            script = sql_file.read_text("utf-8").replace("INDEX CONCURRENTLY", "INDEX")
            op.get_bind().exec_driver_sql(script, execution_options={"no_parameters": True})
            # PostgreSQL cannot use an enum value in the transaction that added it.
            op.execute("COMMIT")
