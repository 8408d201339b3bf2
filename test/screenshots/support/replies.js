/** Runs in the page. Otherwise a slow capture would turn a loading state into an offline one. */
function disableRequestTimeout() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

/** Answers the requests that match `urlPattern` with `json`. The latest stub wins. */
export function stubReplies(page, urlPattern, json, status = 200) {
  return page.route(urlPattern, (route) => route.fulfill({ json, status }));
}

/** Answers the requests that match `urlPattern` with the API error `code`. */
export function refuseRequests(page, urlPattern, status = 503, code = 'service_unavailable') {
  return stubReplies(page, urlPattern, { code, message: code, details: {} }, status);
}

/** Replaces the server's JSON replies to `urlPattern` with `transform(reply)`. */
export function rewriteReplies(page, urlPattern, transform) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

/**
 * Keeps the requests that match `urlPattern` pending. Returns a function that passes them on to
 * the earlier stubs, or else to the server.
 */
export async function holdRequests(page, urlPattern) {
  await page.addInitScript(disableRequestTimeout);
  await page.evaluate(disableRequestTimeout);
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(urlPattern, async (route) => {
    await release;
    await route.fallback();
  });
  return releaseRequests;
}
