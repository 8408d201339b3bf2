// The server's normalization and validation are authoritative. These checks give feedback before a
// request, and decide which clipboard, scanned or shared text may be sent to the server.

export const MAX_URL_LENGTH = 2048;

// The lookahead keeps "example.com:8080" from being read as a scheme.
const URL_PATTERN = /^(?:([a-z][a-z\d+.-]*):(?!\d+(?:[/?#]|$)))?\/*([^/?#\\]*)([^]*)$/i;
const DOTTED_HOST_PATTERN = /^(?:[\w%-]|[^\s!-~])+(?:\.(?:[\w%-]|[^\s!-~])+)+\.?$/;
const IPV6_HOST_PATTERN = /^\[[\da-f:.]+\]$/i;
const WEB_PREFIX_PATTERN = /^(?:https?:\/\/|www\.[^/?#@]+\.[^/?#@]+(?:[/?#]|$))/i;
const EMBEDDED_URL_PATTERN = /(?:https?:\/\/|\bwww\.)[^\s<>"“”«»「」（）、。，！？\u200e\u200f]+/gi;
const SENTENCE_PUNCTUATION = ".,;:!?'’…*،؛؟।";
const OPENING_BRACKETS = { ')': '(', ']': '[', '}': '{' };

/** Splits `text` without validating it. `resource` is the path, query and fragment. */
export function splitUrl(text) {
  const [, scheme = '', authority, resource] = URL_PATTERN.exec(text.trim());
  const host = authority.slice(authority.lastIndexOf('@') + 1).replace(/:\d*$/, '');
  return {
    scheme: scheme.toLowerCase(),
    hasCredentials: authority.includes('@'),
    host: host.toLowerCase(),
    resource,
  };
}

/** Returns the API error code that the server would answer for `text`, or null. */
export function getUrlErrorCode(text) {
  if (text.trim().length > MAX_URL_LENGTH) {
    return 'url_too_long';
  }
  const { scheme, hasCredentials, host } = splitUrl(text);
  if (!['', 'http', 'https'].includes(scheme)) {
    return 'url_unsupported_scheme';
  }
  if (hasCredentials) {
    return 'url_has_credentials';
  }
  return isValidHost(host) ? null : 'url_invalid';
}

function isValidHost(host) {
  return DOTTED_HOST_PATTERN.test(host.replaceAll('。', '.')) || IPV6_HOST_PATTERN.test(host);
}

/** True when all of `text` is one `http://`, `https://` or `www.` address. */
export function isWebAddress(text) {
  const address = text.trim();
  return (
    address.length <= MAX_URL_LENGTH &&
    !/\s/.test(address) &&
    WEB_PREFIX_PATTERN.test(address) &&
    isValidHost(splitUrl(address).host)
  );
}

/** Returns the first address in `text`, or null. */
export function extractUrl(text) {
  // A browser shares the bare address, whose last character may be a period of its own.
  const [firstLine] = text.trim().split(/[\r\n]/, 1);
  if (isWebAddress(firstLine)) {
    return firstLine.trim();
  }
  const candidates = text.match(EMBEDDED_URL_PATTERN) ?? [];
  return (
    candidates
      .filter((candidate) => candidate.length <= MAX_URL_LENGTH)
      .map(removeTrailingPunctuation)
      .find(isWebAddress) ?? null
  );
}

function removeTrailingPunctuation(candidate) {
  let url = candidate;
  while (SENTENCE_PUNCTUATION.includes(url.at(-1)) || endsWithUnmatchedBracket(url)) {
    url = url.slice(0, -1);
  }
  return url;
}

function endsWithUnmatchedBracket(url) {
  const closingBracket = url.at(-1);
  const openingBracket = OPENING_BRACKETS[closingBracket];
  return (
    openingBracket !== undefined &&
    url.split(closingBracket).length > url.split(openingBracket).length
  );
}
