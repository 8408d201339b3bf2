import { splitUrl } from './webAddresses';

const PRIVATE_HOST_PATTERNS = [
  /^(?:0|10|127)\.\d+\.\d+\.\d+$/,
  /^(?:192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  /^100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.\d+\.\d+$/,
  /^\[(?:::|f[cde])/,
  /\.(?:local|localhost|localdomain|internal|intranet|lan|home|corp|home\.arpa|ts\.net)\.?$/,
];
const SIGN_IN_WORD_PATTERN = new RegExp(
  `(?:^|[^a-z])(?:${[
    'log[-_]?[io]n',
    'sign[-_]?in',
    'o?auth(?:orize|enticate)?',
    'sso',
    'magic[-_]?link',
    '(?:reset|forgot)?password(?:reset)?',
    'reset',
    'recover(?:y)?',
    'verif(?:y|ication)',
    'confirm(?:ation)?',
    'activate',
    'invit(?:e|ation)s?',
    'unsubscribe',
    'token',
    'restablecer|recuperar|redefinir|senha|passwort',
  ].join('|')})(?:[^a-z]|$)`,
  'i',
);
const SECRET_PARAMETER_PATTERN =
  /[?&#;](?:[\w.-]*(?:token|secret|signature|credential|password|key|code)|sig|pwd|otp|jwt|hmac|auth|ticket|sid|j?session(?:_?id)?)=/i;
const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+\./;

/**
 * True for a sign-in, reset or signed link, or one into a private network. A false positive
 * costs one tap, whereas a false negative puts a secret behind a six-character slug.
 */
export function isLikelyPrivateUrl(url) {
  const { hasCredentials, host, resource } = splitUrl(url);
  const subdomain = host.split('.').slice(0, -2).join('.');
  const route = resource.replace(/\?[^#]*/, '');
  return (
    hasCredentials ||
    PRIVATE_HOST_PATTERNS.some((pattern) => pattern.test(host)) ||
    SIGN_IN_WORD_PATTERN.test(subdomain + route) ||
    SECRET_PARAMETER_PATTERN.test(resource) ||
    JWT_PATTERN.test(resource)
  );
}
