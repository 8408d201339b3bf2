"""Prometheus metrics. With several workers, each writes to PROMETHEUS_MULTIPROC_DIR.

There are only counters and histograms, whose sums stay correct when a worker exits.
"""

import os

from prometheus_client import REGISTRY, CollectorRegistry, Counter, Histogram, generate_latest
from prometheus_client.multiprocess import MultiProcessCollector

MULTIPROCESS_DIRECTORY_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"

redirect_count = Counter("atajo_redirects", "Redirects served.")
cache_miss_count = Counter("atajo_redirect_cache_misses", "Short URLs read from the database.")
stored_click_count = Counter("atajo_clicks_stored", "Clicks stored, without duplicates.")
dropped_click_count = Counter("atajo_clicks_dropped", "Clicks lost before they were stored.")
click_write_delay = Histogram(
    "atajo_click_write_delay_seconds",
    "Time from the oldest click of a batch to the batch's commit.",
    buckets=(0.1, 0.25, 1, 5, 30, 120),
)
request_duration = Histogram(
    "atajo_request_duration_seconds", "API and page requests.", ["route", "status"]
)


def render_metrics() -> bytes:
    if MULTIPROCESS_DIRECTORY_VARIABLE not in os.environ:
        return generate_latest(REGISTRY)
    registry = CollectorRegistry()
    MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    return generate_latest(registry)
