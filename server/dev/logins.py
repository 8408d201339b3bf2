"""The test login of the seeded database."""

TEST_EMAIL = "hello@cafeandino.example"
TEST_PASSWORD = "atajo-demo"
TEST_USERNAME = "cafe_andino"
