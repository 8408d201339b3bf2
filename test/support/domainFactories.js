export function buildDomain({ hostname = 'go.example.com', ...overrides } = {}) {
  return {
    id: 1,
    hostname,
    displayHostname: hostname,
    status: 'pending',
    verifyRecordName: `_shortlink-verify.${hostname}`,
    verifyToken: '9f3c1a7be2d84c60a51f77d2',
    verifiedAt: null,
    checkFailure: null,
    routingTarget: 'atajo.example',
    isRouted: false,
    hasWebsite: false,
    suggestedHostname: null,
    ...overrides,
  };
}

export function buildVerifiedDomain(overrides) {
  return buildDomain({
    status: 'verified',
    verifiedAt: Date.UTC(2025, 2, 10, 12),
    isRouted: true,
    ...overrides,
  });
}
