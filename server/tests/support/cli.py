from typer.testing import CliRunner

from app.cli import cli


def run_cli(engine, *arguments):
    environment = {"DATABASE_URL": engine.url.render_as_string(hide_password=False)}
    return CliRunner().invoke(
        cli, list(map(str, arguments)), env=environment, catch_exceptions=False
    )
