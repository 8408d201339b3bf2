const {
  createDomain,
  createEmptyStatistics,
  createLink,
  createPost,
  createUser,
} = require('./records');

const reply = (body, status = 200) => ({ status, body });
const replyWithPage = (items) => reply({ items, nextCursor: null });
const replyWithError = (status, code, details = {}) =>
  reply({ code, message: `The fake API refused the request with ${code}.`, details }, status);
const NO_CONTENT = reply(undefined, 204);

/** Returns handlers by "METHOD /openapi/path". Each takes `{ id, query, body }`. */
function createRoutes() {
  const user = createUser();
  const links = new Map();
  const domains = new Map();
  const businessRequests = [];
  let lastId = 0;

  const listLinks = () => [...links.values()].reverse();
  const listPosts = () =>
    listLinks()
      .filter((link) => link.isPublic)
      .map((link) => createPost(link, user.username));
  const signIn = (status) => reply({ token: 'fake-token', user }, status);
  const updateUser = (fields) => reply(Object.assign(user, fields));
  const insert = (table, record) => reply(table.set(record.id, record).get(record.id), 201);
  const update = (table, id, fields) =>
    table.has(id) ? reply(Object.assign(table.get(id), fields)) : replyWithError(404, 'not_found');
  const createMessage = (fields) => ({ id: ++lastId, createdAt: Date.now(), ...fields });

  return {
    'POST /auth/signup': () => signIn(201),
    'POST /auth/login': () => signIn(200),
    'POST /auth/platform': () => signIn(200),
    'POST /auth/logout': () => NO_CONTENT,
    'GET /me': () => reply(user),
    'PATCH /me': ({ body }) => updateUser(body),
    'PUT /me/username': ({ body }) => updateUser(body),
    'POST /me/deletion': () => NO_CONTENT,
    'POST /purchases/verify': () => updateUser({ adFree: true }),

    'POST /links': ({ body }) => insert(links, createLink(++lastId, user.id, body)),
    'GET /links': ({ query }) =>
      replyWithPage(listLinks().filter((link) => link.longUrl.includes(query.get('search') ?? ''))),
    'POST /links/lookup': ({ body }) => {
      const link = listLinks().find((each) => [each.longUrl, each.shortUrl].includes(body.url));
      const isShortUrl = link?.shortUrl === body.url;
      return reply({ isShortUrl, hasBeenShortened: Boolean(link), link: link ?? null });
    },
    'GET /links/{link_id}': ({ id }) => update(links, id, {}),
    'PATCH /links/{link_id}': ({ id, body }) => update(links, id, body),
    'DELETE /links/{link_id}': ({ id }) =>
      links.delete(id) ? NO_CONTENT : replyWithError(404, 'not_found'),
    'GET /links/{link_id}/stats': ({ query }) => reply(createEmptyStatistics(query.get('range'))),
    'GET /tags': () => replyWithPage([]),

    'GET /explore': () => replyWithPage(listPosts()),
    'GET /users/{username}': () =>
      reply({ username: user.username, isBlocked: false, items: listPosts(), nextCursor: null }),

    'GET /domains': () => replyWithPage([...domains.values()]),
    'POST /domains': ({ body }) => insert(domains, createDomain(++lastId, body.hostname)),
    'POST /domains/{domain_id}/verify': ({ id }) =>
      update(domains, id, { status: 'verified', verifiedAt: Date.now(), isRouted: true }),

    'GET /business-requests': () => replyWithPage(businessRequests),
    'POST /business-requests': ({ body }) => {
      const { country, message, taxId = null } = body;
      const request = createMessage({
        country,
        message,
        taxId,
        status: 'new',
        invoiceNumber: null,
      });
      businessRequests.unshift(request);
      return reply(request, 201);
    },
    'POST /support': ({ body }) => reply(createMessage({ ...body, status: 'open' }), 201),
  };
}

module.exports = { createRoutes, reply, replyWithError };
