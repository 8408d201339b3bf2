export function buildUser(overrides) {
  return {
    id: '7d9c1c1e-4f0b-4c57-9a53-0c3f6f1f2a10',
    email: 'hello@cafeandino.example',
    isEmailVerified: true,
    hasPassword: true,
    username: 'cafe_andino',
    locale: 'en',
    adFree: false,
    createdAt: Date.UTC(2025, 0, 15, 12),
    deletionRequestedAt: null,
    defaultDomain: 'atajo.example',
    ...overrides,
  };
}

export function buildLink({ domain = 'atajo.example', slug = 'menu', ...overrides } = {}) {
  return {
    id: 1,
    ownerId: buildUser().id,
    domain,
    slug,
    shortUrl: `https://${domain}/${slug}`,
    longUrl: 'https://cafeandino.example/menus/autumn',
    title: 'Autumn menu',
    isCustomTitle: false,
    previewImageUrl: null,
    isPreviewPending: false,
    isPublic: false,
    isCustomSlug: true,
    clicks: 0,
    status: 'active',
    unavailableReason: null,
    isPaused: false,
    expiresAt: null,
    fallbackUrl: null,
    tags: [],
    isBroken: false,
    createdAt: Date.UTC(2025, 2, 10, 12),
    updatedAt: Date.UTC(2025, 2, 10, 12),
    ...overrides,
  };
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
