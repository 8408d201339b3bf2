export function buildPost(overrides) {
  return {
    id: 7,
    username: 'trail_notes',
    domain: 'atajo.example',
    slug: 'quilotoa',
    shortUrl: 'https://atajo.example/quilotoa',
    longUrl: 'https://trails.example/quilotoa',
    title: 'Quilotoa loop',
    previewImageUrl: null,
    publishedAt: Date.UTC(2025, 2, 10, 12),
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    username: 'trail_notes',
    isBlocked: false,
    items: [buildPost()],
    nextCursor: null,
    ...overrides,
  };
}
