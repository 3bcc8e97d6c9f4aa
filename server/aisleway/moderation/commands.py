"""The `flask moderation` commands."""

from typing import Any
from uuid import UUID

import click
from flask.cli import AppGroup

from aisleway.errors import ApiError
from aisleway.moderation import service


class ModerationGroup(AppGroup):
    """Prints an ApiError as one line and exits with status 1."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(str(error)) from None


moderation_cli = ModerationGroup("moderation", help="Review reports, hide layouts, ban authors.")


@moderation_cli.command("reports")
def list_reports() -> None:
    """List the open reports, oldest first, as tab-separated values."""
    click.echo("reportedAt\trecordId\tauthorId\tstoreName\tareaName\treason\tdetails")
    for report in service.list_reports():
        layout = report.layout
        click.echo(
            f"{report.reported_at:%Y-%m-%dT%H:%MZ}\t{layout.record_id}\t{layout.author_id}\t"
            f"{layout.store_name}\t{layout.area_name}\t{report.reason}\t{report.details}"
        )


@moderation_cli.command("dismiss")
@click.argument("record_id", type=click.UUID)
def dismiss_reports(record_id: UUID) -> None:
    """Close a layout's reports and leave it published."""
    service.dismiss_reports(record_id)
    click.echo(f"Dismissed the reports of layout {record_id}.")


@moderation_cli.command("hide")
@click.argument("record_id", type=click.UUID)
def hide_layout(record_id: UUID) -> None:
    """Hide a layout from everyone but its author, and close its reports."""
    service.hide_layout(record_id)
    click.echo(f"Hid layout {record_id}.")


@moderation_cli.command("restore")
@click.argument("record_id", type=click.UUID)
def restore_layout(record_id: UUID) -> None:
    """Make a hidden layout public again."""
    service.restore_layout(record_id)
    click.echo(f"Restored layout {record_id}.")


@moderation_cli.command("ban")
@click.argument("author_id", type=click.UUID)
def ban_author(author_id: UUID) -> None:
    """Ban an author's email address and hide all their layouts."""
    layouts = service.ban_author(author_id)
    click.echo(f"Banned author {author_id}. Hidden layouts: {len(layouts)}.")
    for layout in layouts:
        click.echo(f"{layout.record_id}\t{layout.store_name}")


@moderation_cli.command("unban")
@click.argument("author_id", type=click.UUID)
def unban_author(author_id: UUID) -> None:
    """Remove a ban. The author's layouts stay hidden until each is restored."""
    service.unban_author(author_id)
    click.echo(f"Unbanned author {author_id}.")
