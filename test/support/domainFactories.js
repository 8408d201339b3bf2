import { createDomain } from '../../dev/fakeApi/records';

export function buildDomain(overrides) {
  return createDomain({
    id: 1,
    hostname: 'go.example.com',
    verifyToken: '9f3c1a7be2d84c60a51f77d2',
    ...overrides,
  });
}

export function buildVerifiedDomain(overrides) {
  return buildDomain({
    status: 'verified',
    verifiedAt: Date.UTC(2025, 2, 10, 12),
    isRouted: true,
    ...overrides,
  });
}
