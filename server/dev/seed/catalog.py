"""The sample members and their links."""

from dataclasses import dataclass, field

from dev.logins import TEST_USERNAME


@dataclass(frozen=True)
class SampleLink:
    slug: str
    long_url: str
    title: str | None
    age_hours: float
    click_count: int = 0
    tags: list[str] = field(default_factory=list)
    is_public: bool = False
    has_thumbnail: bool = False


CAFE_ORIGIN = "https://cafeandino.example"

SAMPLE_LINKS = {
    TEST_USERNAME: [
        SampleLink(
            "menu",
            f"{CAFE_ORIGIN}/menus/autumn?lang=en",
            "Autumn menu · Café Andino",
            1100,
            1284,
            ["print"],
            is_public=True,
            has_thumbnail=True,
        ),
        SampleLink("book", f"{CAFE_ORIGIN}/reservations", "Book a table", 1200, 312, ["print"]),
        SampleLink(
            "k7Qm2x",
            "https://tickets.example/events/pour-over-workshop?date=2027-02-06",
            "Pour-over workshop: tickets and schedule",
            80,
            96,
            ["events"],
            has_thumbnail=True,
        ),
        SampleLink(
            "loja",
            f"{CAFE_ORIGIN}/farms/loja",
            "Our coffee farms in Loja",
            0.1,
            4,
            ["instagram"],
            is_public=True,
            has_thumbnail=True,
        ),
        SampleLink("gift", f"{CAFE_ORIGIN}/gift-cards", "Gift cards", 530, 58, ["instagram"]),
        SampleLink("wifi", f"{CAFE_ORIGIN}/wifi", "Guest Wi-Fi", 10_000, 2047, ["print"]),
        SampleLink("Xp93dR", "https://example.org/page", None, 26, 7),
    ],
    "trail_notes": [
        SampleLink(
            "quilotoa",
            "https://trails.example/quilotoa",
            "Walking the Quilotoa loop",
            1,
            31,
            is_public=True,
            has_thumbnail=True,
        ),
        SampleLink(
            "cajas",
            "https://trails.example/cajas",
            "Three lakes in El Cajas",
            200,
            12,
            is_public=True,
        ),
    ],
    "type_daily": [
        SampleLink(
            "spacing",
            "https://letters.example/spacing",
            "Why small text needs space",
            3,
            18,
            is_public=True,
        ),
    ],
    "city_cycling": [
        SampleLink(
            "sunday",
            "https://bikes.example/sunday",
            "Sunday route map",
            27,
            64,
            is_public=True,
            has_thumbnail=True,
        ),
    ],
    "bread_club": [
        SampleLink(
            "starter",
            "https://bread.example/starter",
            "A starter that survives holidays",
            55,
            9,
            is_public=True,
        ),
    ],
}
