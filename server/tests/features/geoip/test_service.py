import pytest
from sqlmodel import Session, select

from atajo.core.errors import InvalidInputError
from atajo.features.geoip import service
from atajo.features.geoip.service import import_file
from atajo.models.geoip import GeoipImport, IpRange
from tests.click_helpers import create_ip_range
from tests.factories import save_row
from tests.geoip_files import CUENCA_LINE, QUITO_LINE, compress_lines


@pytest.fixture
def import_text(engine, session, tmp_path):
    """A function that imports its text into a table that has one range, in Loja."""
    create_ip_range(session, "10.0.0.0", "10.0.0.9", city="Loja")

    def import_text(text, report_progress=lambda _: None, **options):
        path = tmp_path / "ranges.csv"
        path.write_text(text)
        with Session(engine) as import_session:
            return import_file(import_session, path, report_progress, **options)

    return import_text


def list_cities(engine):
    with Session(engine) as session:
        return session.exec(select(IpRange.city).order_by(IpRange.city)).all()


def test_import_replaces_the_ranges(engine, import_text):
    import_text(QUITO_LINE + CUENCA_LINE)

    assert list_cities(engine) == ["Cuenca", "Quito"]


def test_import_can_be_repeated(engine, import_text):
    import_text(QUITO_LINE)

    import_text(CUENCA_LINE)

    assert list_cities(engine) == ["Cuenca"]


def test_malformed_file_leaves_the_old_ranges(engine, import_text):
    with pytest.raises(InvalidInputError, match="Line 2"):
        import_text(QUITO_LINE + CUENCA_LINE[:30])

    assert list_cities(engine) == ["Loja"]


def test_old_ranges_stay_readable_during_an_import(engine, import_text, monkeypatch):
    monkeypatch.setattr(service, "PROGRESS_ROW_COUNT", 1)
    cities = []

    import_text(QUITO_LINE, lambda _: cities.extend(list_cities(engine)))

    assert cities == ["Loja"]


def test_import_rejects_a_much_smaller_file(session, import_text):
    save_row(session, GeoipImport(range_count=8_000_000))

    with pytest.raises(InvalidInputError, match="may be truncated"):
        import_text(QUITO_LINE)


def test_allow_smaller_accepts_a_much_smaller_file(session, import_text):
    save_row(session, GeoipImport(range_count=8_000_000))

    assert import_text(QUITO_LINE, allow_smaller=True) == 1


def test_import_reads_a_gzip_file(session, tmp_path):
    path = tmp_path / "ranges.csv.gz"
    path.write_bytes(compress_lines(QUITO_LINE, CUENCA_LINE))

    assert import_file(session, path, print) == 2


def test_import_rejects_a_truncated_gzip_file(session, tmp_path):
    path = tmp_path / "ranges.csv.gz"
    path.write_bytes(compress_lines(QUITO_LINE, CUENCA_LINE)[:-4])

    with pytest.raises(InvalidInputError, match="Line 3: Compressed file ended"):
        import_file(session, path, print)


def test_import_rejects_an_empty_file(import_text):
    with pytest.raises(InvalidInputError, match="no ranges"):
        import_text("")
