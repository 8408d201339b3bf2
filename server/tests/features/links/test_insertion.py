from atajo.features.links.insertion import NewLink, insert_links


def build_link(owner, **columns):
    return NewLink(
        owner_id=owner.id, long_url="https://example.org/", destination_hosts=[], **columns
    )


def test_insert_links_stores_whole_batch(session, member, list_slugs):
    links = [build_link(member), build_link(member), build_link(member)]

    insert_links(session, links)
    session.commit()

    assert sorted(list_slugs()) == sorted(link.slug for link in links)


def test_insert_links_gives_repeated_slug_to_first_link(session, member):
    links = [build_link(member, slug="menu", is_custom_slug=True) for _ in range(2)]

    insert_links(session, links)

    assert [link.id is not None for link in links] == [True, False]
