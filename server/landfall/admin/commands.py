from contextlib import closing

import typer

from landfall.admin import agents
from landfall.context import load_context

commands = typer.Typer()


@commands.command()
def create_agent(email: str) -> None:
    """Create a back-office agent, or give an existing one a new password."""
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    with closing(load_context()) as context, context.database.begin() as session:
        try:
            agent = agents.save_agent(session, email, password)
        except ValueError as error:
            raise typer.BadParameter(str(error)) from error
    typer.echo(f"{agent.email} can sign in at {context.settings.public_base_url}/admin")


@commands.command()
def disable_agent(email: str) -> None:
    """Remove an agent's password and end their sessions."""
    with closing(load_context()) as context, context.database.begin() as session:
        agent = agents.find_agent(session, email)
        if agent is None:
            raise typer.BadParameter(f"no agent has the address {email}")
        agents.disable_agent(session, agent)
    typer.echo(f"{agent.email} is disabled")
