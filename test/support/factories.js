import { createLink, createUser } from '../../dev/fakeApi/records';

export function buildUser(overrides) {
  return createUser({
    id: '7d9c1c1e-4f0b-4c57-9a53-0c3f6f1f2a10',
    createdAt: Date.UTC(2025, 0, 15, 12),
    ...overrides,
  });
}

export function buildLink(overrides) {
  return createLink({
    id: 1,
    ownerId: buildUser().id,
    longUrl: 'https://cafeandino.example/menus/autumn',
    title: 'Autumn menu',
    createdAt: Date.UTC(2025, 2, 10, 12),
    updatedAt: Date.UTC(2025, 2, 10, 12),
    ...overrides,
    slug: overrides?.slug ?? 'menu',
  });
}

/** Returns links with the IDs from `firstId` up, titled "Link 1", "Link 2" and so on. */
export function buildLinks(linkCount, firstId = 1) {
  return Array.from({ length: linkCount }, (_, index) => {
    const id = firstId + index;
    return buildLink({ id, slug: `slug${id}`, title: `Link ${id}` });
  });
}

export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}
