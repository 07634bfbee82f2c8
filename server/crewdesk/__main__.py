from crewdesk.cli import app

app(prog_name="python -m crewdesk")
