// Records in the shapes of server/openapi.json, for the fake API and the test factories.
const { randomUUID } = require('node:crypto');

const DOMAIN = 'atajo.example';
const DAY_MS = 86_400_000;

function createUser(fields) {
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
    ...fields,
  };
}

function createLink(fields) {
  const domain = fields.domain ?? DOMAIN;
  const slug = fields.slug ?? `link${fields.id}`;
  return {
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
    domain,
    slug,
    shortUrl: fields.shortUrl ?? `https://${domain}/${slug}`,
  };
}

function createPost(link, username) {
  const { id, domain, slug, shortUrl, longUrl, title, previewImageUrl, createdAt } = link;
  const fields = { id, domain, slug, shortUrl, longUrl, title, previewImageUrl };
  return { ...fields, username, publishedAt: createdAt };
}

function createDomain({ hostname, ...fields }) {
  return {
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
    ...fields,
  };
}

function createBusinessRequest(fields) {
  return {
    taxId: null,
    legalName: null,
    address: null,
    status: 'new',
    invoiceNumber: null,
    createdAt: Date.now(),
    ...fields,
  };
}

function createTicket(fields) {
  return { status: 'open', createdAt: Date.now(), ...fields };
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

module.exports = {
  createBusinessRequest,
  createDomain,
  createEmptyStatistics,
  createLink,
  createPost,
  createTicket,
  createUser,
};
