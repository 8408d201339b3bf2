// Applied in order: a URL can contain an e-mail address or a token.
const REDACTIONS = [
  [/\b[a-z][a-z\d+.-]*:\/\/\S+/gi, '<url>'],
  [/[^\s@"'<(]+@[^\s@"'>)]+/g, '<email>'],
  [/\bBearer\s+\S+/gi, '<token>'],
  [/\beyJ[\w.-]+/g, '<token>'],
  [/\b(?=[\w.-]*\d)[\w.-]{24,}/g, '<token>'],
  [/\bwww\.\S+|[^\s"'(]+\.[a-z]{2,}[/?]\S*/gi, '<url>'],
];
const STACK_FRAME_PATTERN = /^\s+at /;

function redactText(text) {
  return REDACTIONS.reduce((result, [pattern, label]) => result.replace(pattern, label), text);
}

/**
 * Copies a thrown value without URLs, tokens or e-mail addresses. Only the name, the message and
 * the stack frames are kept: an HTTP error's other properties hold the whole request.
 */
export function redactError(thrown) {
  const source = thrown instanceof Error ? thrown : new Error(String(thrown?.message ?? thrown));
  const error = new Error(redactText(source.message));
  error.name = source.name;
  const frames = (source.stack ?? '')
    .replace(source.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  error.stack = [`${error.name}: ${error.message}`, ...frames].join('\n');
  return error;
}
