"""The `quidflip` command."""

import typer

from quidflip.commands import data, grants, pricing, serve, worker
from quidflip.garbage_collection import tune_garbage_collector

app = typer.Typer(
    help="Run and administer the Quidflip server.",
    callback=tune_garbage_collector,
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
for command_module in (serve, worker, data, pricing, grants):
    app.add_typer(command_module.app)
