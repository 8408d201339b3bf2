function createReply(body, status = 200) {
  return { status, body };
}

function createPageReply(items) {
  return createReply({ items, nextCursor: null });
}

function createErrorReply(status, code, details = {}) {
  const message = `The fake API refused the request with ${code}.`;
  return createReply({ code, message, details }, status);
}

module.exports = { createErrorReply, createPageReply, createReply };
