from atajo.cli.main import app

app(prog_name="atajo")
