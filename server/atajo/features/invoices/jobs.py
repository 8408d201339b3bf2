from atajo.jobs import Job

JOBS: list[Job] = []
