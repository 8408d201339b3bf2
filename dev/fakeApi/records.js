// Records in the shapes of server/openapi.json. The fake applies none of the server's rules.
const { randomUUID } = require('node:crypto');

const DOMAIN = 'atajo.example';
const DAY_MS = 86_400_000;

function createUser() {
  return {
    id: randomUUID(),
    email: 'hello@cafeandino.example',
    isEmailVerified: true,
    hasPassword: true,
    username: 'cafe_andino',
    locale: 'en',
    adFree: false,
    createdAt: Date.now(),
    deletionRequestedAt: null,
    defaultDomain: DOMAIN,
  };
}

function createLink(id, ownerId, fields) {
  const slug = fields.slug || `link${id}`;
  return {
    id,
    ownerId,
    title: null,
    isCustomTitle: false,
    previewImageUrl: null,
    isPreviewPending: false,
    isPublic: false,
    isCustomSlug: Boolean(fields.slug),
    clicks: 0,
    status: 'active',
    unavailableReason: null,
    isPaused: false,
    expiresAt: null,
    fallbackUrl: null,
    tags: [],
    isBroken: false,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...fields,
    domain: DOMAIN,
    slug,
    shortUrl: `https://${DOMAIN}/${slug}`,
  };
}

function createPost(link, username) {
  const { id, domain, slug, shortUrl, longUrl, title, previewImageUrl, createdAt } = link;
  const fields = { id, domain, slug, shortUrl, longUrl, title, previewImageUrl };
  return { ...fields, username, publishedAt: createdAt };
}

function createDomain(id, hostname) {
  return {
    id,
    hostname,
    displayHostname: hostname,
    status: 'pending',
    verifyRecordName: `_shortlink-verify.${hostname}`,
    verifyToken: randomUUID(),
    verifiedAt: null,
    checkFailure: null,
    routingTarget: DOMAIN,
    isRouted: false,
    hasWebsite: false,
    suggestedHostname: null,
  };
}

function createEmptyStatistics(range) {
  const dayCount = range === '7d' ? 7 : 30;
  const timeSeries = Array.from({ length: dayCount }, (_, index) => ({
    date: new Date(Date.now() - (dayCount - 1 - index) * DAY_MS).toISOString().slice(0, 10),
    clickCount: 0,
  }));
  return {
    totalClicks: 0,
    rangeClicks: 0,
    interval: 'day',
    timeSeries,
    countries: [],
    regions: [],
    cities: [],
    referrers: [],
    deviceTypes: [],
    clickSources: [],
  };
}

module.exports = { createDomain, createEmptyStatistics, createLink, createPost, createUser };
