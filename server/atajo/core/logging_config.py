import logging


def configure_logging(level: int | str) -> None:
    logging.basicConfig(
        level=level, format="%(asctime)s %(levelname)s [%(process)d] %(name)s: %(message)s"
    )
    # httpx logs each URL, and the path of a purchase check holds a purchase token.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    logging.getLogger("httpcore").setLevel(logging.WARNING)
    # APScheduler warns whenever a job is still running at its next start time.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
