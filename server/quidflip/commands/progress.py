"""The commands' progress bar."""

from collections.abc import Iterator
from contextlib import contextmanager

from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress


class ProgressBar:
    def __init__(self, progress: Progress, description: str) -> None:
        self._progress = progress
        self._task_id = progress.add_task(description, total=None)

    def report_progress(self, completed_count: int, total_count: int) -> None:
        self._progress.update(self._task_id, completed=completed_count, total=total_count)

    def report_error(self, message: str) -> None:
        self._progress.console.out(message, highlight=False)


@contextmanager
def show_progress_bar(description: str) -> Iterator[ProgressBar]:
    """Draw on standard error, which leaves standard output to the command's result."""
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    with Progress(*columns, console=Console(stderr=True)) as progress:
        yield ProgressBar(progress, description)
