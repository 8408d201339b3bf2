BITLY_HEADER = "Link,Custom Link,Date created,Title,Destination URL,Engagements,Status"
DUB_HEADER = "Short link,Destination URL,Clicks,Created at,Tags"
SHLINK_HEADER = "createdAt,domain,shortCode,shortUrl,longUrl,title,tags,visits"
SHEET_HEADER = "Short link,URL"
PRINTED_ROW = "go.example.com/menu,https://example.org/menu"


def post_file(client, *lines, **request_options):
    files = {"file": ("links.csv", "\n".join(lines).encode(), "text/csv")}
    return client.post("/api/links/import", files=files, **request_options)


def import_lines(client, *lines):
    return post_file(client, *lines).raise_for_status().json()


def get_outcomes(report):
    return [(row["line"], row["outcome"], row["reason"]) for row in report["rows"]]


def list_links(client):
    return client.get("/api/links").json()["items"]


def list_short_urls(client):
    return {link["shortUrl"] for link in list_links(client)}
