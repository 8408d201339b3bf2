const {
  createBusinessRequest,
  createDomain,
  createEmptyStatistics,
  createLink,
  createPost,
  createTicket,
  createUser,
} = require('./records');
const { createErrorReply, createPageReply, createReply } = require('./replies');

const NOT_FOUND = createErrorReply(404, 'not_found');
const NO_CONTENT = createReply(undefined, 204);

function insertRecord(table, record) {
  table.set(record.id, record);
  return createReply(record, 201);
}

function readRecord(table, id) {
  return table.has(id) ? createReply(table.get(id)) : NOT_FOUND;
}

function updateRecord(table, id, fields) {
  return table.has(id) ? createReply(Object.assign(table.get(id), fields)) : NOT_FOUND;
}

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
  const signIn = (status) => createReply({ token: 'fake-token', user }, status);
  const updateUser = (fields) => createReply(Object.assign(user, fields));

  return {
    'POST /auth/signup': () => signIn(201),
    'POST /auth/login': () => signIn(200),
    'POST /auth/platform': () => signIn(200),
    'POST /auth/logout': () => NO_CONTENT,
    'GET /me': () => createReply(user),
    'PATCH /me': ({ body }) => updateUser(body),
    'PUT /me/username': ({ body }) => updateUser(body),
    'POST /me/deletion': () => NO_CONTENT,
    'POST /purchases/verify': () => updateUser({ adFree: true }),

    'POST /links': ({ body }) =>
      insertRecord(links, createLink({ ...body, id: ++lastId, ownerId: user.id })),
    'GET /links': ({ query }) =>
      createPageReply(
        listLinks().filter((link) => link.longUrl.includes(query.get('search') ?? '')),
      ),
    'POST /links/lookup': ({ body }) => {
      const link = listLinks().find((each) => [each.longUrl, each.shortUrl].includes(body.url));
      const isShortUrl = link?.shortUrl === body.url;
      return createReply({ isShortUrl, hasBeenShortened: Boolean(link), link: link ?? null });
    },
    'GET /links/{link_id}': ({ id }) => readRecord(links, id),
    'PATCH /links/{link_id}': ({ id, body }) => updateRecord(links, id, body),
    'DELETE /links/{link_id}': ({ id }) => (links.delete(id) ? NO_CONTENT : NOT_FOUND),
    'GET /links/{link_id}/stats': ({ query }) =>
      createReply(createEmptyStatistics(query.get('range'))),
    'GET /tags': () => createPageReply([]),

    'GET /explore': () => createPageReply(listPosts()),
    'GET /users/{username}': () =>
      createReply({
        username: user.username,
        isBlocked: false,
        items: listPosts(),
        nextCursor: null,
      }),

    'GET /domains': () => createPageReply([...domains.values()]),
    'POST /domains': ({ body }) =>
      insertRecord(domains, createDomain({ id: ++lastId, hostname: body.hostname })),
    'POST /domains/{domain_id}/verify': ({ id }) =>
      updateRecord(domains, id, { status: 'verified', verifiedAt: Date.now(), isRouted: true }),

    'GET /business-requests': () => createPageReply(businessRequests),
    'POST /business-requests': ({ body }) => {
      const request = createBusinessRequest({ ...body, id: ++lastId });
      businessRequests.unshift(request);
      return createReply(request, 201);
    },
    'POST /support': ({ body }) => createReply(createTicket({ ...body, id: ++lastId }), 201),
  };
}

module.exports = { createRoutes };
