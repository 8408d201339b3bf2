// `URL` would re-encode the whole query, so these functions touch only the named parameter.

function splitQuery(url) {
  const [, base, query = '', fragment = ''] = /^([^?#]*)(?:\?([^#]*))?(#[^]*)?$/.exec(url.trim());
  return { base, pairs: query ? query.split('&') : [], fragment };
}

function hasName(pair, name) {
  return pair.split('=', 1)[0] === name;
}

/** Returns the decoded value of the first parameter called `name`, or ''. */
export function getQueryParameter(url, name) {
  const pair = splitQuery(url).pairs.find((candidate) => hasName(candidate, name));
  return pair ? new URLSearchParams(pair).get(name) : '';
}

/** Returns `url` with one parameter called `name`, or with none if `value` is empty. */
export function setQueryParameter(url, name, value) {
  const { base, pairs, fragment } = splitQuery(url);
  const index = pairs.findIndex((pair) => hasName(pair, name));
  const newPairs = pairs.filter((pair) => !hasName(pair, name));
  if (value) {
    const newPair = new URLSearchParams([[name, value]]).toString();
    newPairs.splice(index === -1 ? newPairs.length : index, 0, newPair);
  }
  const query = newPairs.length > 0 ? `?${newPairs.join('&')}` : '';
  return base + query + fragment;
}
