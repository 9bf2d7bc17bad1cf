"""Create the job queue.

Procrastinate ships its schema as SQL migrations, and a release only adds files. To upgrade the
library, add a revision that applies the files after LAST_FILE_NAME.
"""

import re
from importlib.resources import files

from alembic import op

revision = "0003"
down_revision = "0002"

LAST_FILE_NAME = "03.12.00_51_post_drop_id_lock_index.sql"
ENUM_STATEMENT_PATTERN = re.compile(
    r"(?:CREATE|ALTER) TYPE procrastinate_job_(?:status|event_type) [^;]*;"
)


def upgrade() -> None:
    # PostgreSQL cannot use an enum value in the transaction that adds it. These two types are
    # created with the values that later files add, so that the migration is one transaction.
    op.execute(
        """
        CREATE TYPE procrastinate_job_status AS ENUM (
            'todo', 'doing', 'succeeded', 'failed', 'cancelled', 'aborting', 'aborted'
        );
        CREATE TYPE procrastinate_job_event_type AS ENUM (
            'deferred', 'started', 'deferred_for_retry', 'failed', 'succeeded', 'cancelled',
            'abort_requested', 'aborted', 'scheduled', 'retried'
        )
        """
    )
    directory = files("procrastinate.sql.migrations")
    for sql_file in sorted(directory.iterdir(), key=lambda entry: entry.name):
        if sql_file.name.endswith(".sql") and sql_file.name <= LAST_FILE_NAME:
            script = ENUM_STATEMENT_PATTERN.sub("", sql_file.read_text("utf-8"))
            # The tables are empty, and a concurrent index build cannot run in a transaction.
            script = script.replace("INDEX CONCURRENTLY", "INDEX")
            op.get_bind().exec_driver_sql(script, execution_options={"no_parameters": True})
