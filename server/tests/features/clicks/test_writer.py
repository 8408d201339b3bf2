import pytest
from prometheus_client import REGISTRY
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from atajo.core.database import create_database_engine
from atajo.features.clicks import writer as writer_module
from atajo.features.clicks.buffer import ClickBuffer
from atajo.features.clicks.storage import store_clicks
from atajo.features.clicks.writer import MAX_BATCH_SIZE, ClickWriter, create_writer_engine
from atajo.models.link import LinkCounter
from dev.processes import find_free_port
from tests.click_helpers import build_click, count_clicks
from tests.factories import create_link


@pytest.fixture
def link(session, member):
    return create_link(session, member)


def create_writer(engine, clicks, capacity=10_000):
    buffer = ClickBuffer(capacity)
    for click in clicks:
        buffer.add_click(click)
    return ClickWriter(engine, buffer)


def get_dropped_total():
    return REGISTRY.get_sample_value("atajo_clicks_dropped_total")


def test_stop_stores_every_buffered_click(engine, session, link):
    click_count = MAX_BATCH_SIZE + 1
    writer = create_writer(
        engine, [build_click(link, device=index) for index in range(click_count)]
    )
    writer.start()

    writer.stop()

    assert count_clicks(session) == click_count


@pytest.mark.parametrize("invalid_fields", [{"ip_address": "1.2.3"}, {"referrer_host": "a\0"}])
def test_write_batch_stores_the_clicks_beside_an_invalid_one(engine, session, link, invalid_fields):
    clicks = [build_click(link, device=name) for name in "abcd"]
    clicks.insert(2, build_click(link, device="invalid", **invalid_fields))

    create_writer(engine, clicks).write_batch()

    assert count_clicks(session) == 4


def test_write_batch_logs_an_invalid_click_without_its_address(engine, link, caplog):
    create_writer(engine, [build_click(link, ip_address="203.0.113.7x")]).write_batch()

    assert caplog.messages == [
        "Dropped 1 clicks: PostgreSQL rejected it with InvalidTextRepresentation."
    ]


def test_write_batch_keeps_clicks_when_the_database_is_unreachable(link):
    engine = create_database_engine(f"postgresql://127.0.0.1:{find_free_port()}/atajo", 1)
    writer = create_writer(engine, [build_click(link)])

    with pytest.raises(OperationalError):
        writer.write_batch()

    assert writer.count_unwritten_clicks() == 1


def test_full_buffer_keeps_the_oldest_clicks(engine, link):
    clicks = [build_click(link, device=name) for name in "abc"]

    writer = create_writer(engine, clicks, capacity=2)

    assert writer.buffer.take_clicks(3) == clicks[:2]


def test_report_overflow_counts_each_click_once(engine, link):
    writer = create_writer(engine, [build_click(link)] * 5, capacity=2)
    initial_total = get_dropped_total()

    writer.report_overflow()
    writer.report_overflow()

    assert get_dropped_total() - initial_total == 3


def test_abandoned_writer_transaction_releases_its_locks(database_url, engine, link, monkeypatch):
    # Long enough not to expire between two statements on a busy machine.
    monkeypatch.setattr(writer_module, "IDLE_TRANSACTION_TIMEOUT_MILLISECONDS", 2000)
    abandoned_connection = create_writer_engine(database_url).connect()
    abandoned_connection.execute(select(LinkCounter).with_for_update())

    stored_count = store_clicks(engine, [build_click(link)])
    abandoned_connection.invalidate()

    assert stored_count == 1
