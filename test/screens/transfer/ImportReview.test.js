import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../src/routes/navigationRef';
import { refuse } from '../../support/apiStub';
import { buildDomain, buildVerifiedDomain } from '../../support/domainFactories';
import { buildPage } from '../../support/factories';
import { getCurrentRoute } from '../../support/renderApp';
import { buildImportReply, chooseFile, CREATED_ROW } from './importFlow';

const REFUSED_ROW = { ...CREATED_ROW, line: 3, outcome: 'refused', reason: 'slug_taken' };
const MIXED_REPORT = { refusedCount: 1, rows: [CREATED_ROW, REFUSED_ROW] };
const OWN_HOST_REPORT = { unverifiedHosts: ['bit.ly', 'go.example.com'] };

async function openPreview(reportFields, api) {
  const app = await chooseFile({ importReply: buildImportReply(reportFields), api });
  await screen.findByText('bitly.csv');
  await screen.findByRole('tab', { name: /^New/ });
  return app;
}

function pressButton(user, name) {
  return user.press(screen.getByRole('button', { name }));
}

describe('the preview', () => {
  test('says that click history does not carry over', async () => {
    await openPreview();

    expect(screen.getByText(/Click history does not/)).toBeOnTheScreen();
  });

  test.each(['Line 3', 'That name is taken'])('opens on the refused rows: %s', async (text) => {
    await openPreview(MIXED_REPORT);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('lists the rows of the selected outcome', async () => {
    const { user } = await openPreview(MIXED_REPORT);

    await user.press(screen.getByRole('tab', { name: 'New (1)' }));

    expect(await screen.findByText('Line 2')).toBeOnTheScreen();
  });

  test('says when to import the rows past the daily limit', async () => {
    await openPreview({ limitResetAt: Date.UTC(2999, 0, 2, 12) });

    expect(screen.getByText(/import this file again after it resets: Jan/)).toBeOnTheScreen();
  });

  test('offers another file if it has no new links', async () => {
    await openPreview({ createdCount: 0, refusedCount: 1, rows: [REFUSED_ROW] });

    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  });

  test('returns to the file choice on the system back action', async () => {
    await openPreview();

    await act(async () => navigationRef.goBack());

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  test('disables the import offline', async () => {
    const { services } = await openPreview();

    await act(async () => services.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Import 1 link' })).toBeDisabled();
  });
});

describe('the import', () => {
  test('shows its result', async () => {
    const { user } = await openPreview();

    await pressButton(user, 'Import 1 link');

    expect(await screen.findByText('1 link imported')).toBeOnTheScreen();
  });

  test('shows its failure', async () => {
    const { api, user } = await openPreview();
    api.stub('POST /links/import', refuse(503, 'service_unavailable'));

    await pressButton(user, 'Import 1 link');

    expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
  });

  test('leads to My links', async () => {
    const { user } = await openPreview();
    await pressButton(user, 'Import 1 link');

    await user.press(await screen.findByRole('button', { name: 'Show my links' }));

    expect(getCurrentRoute().name).toBe('MyLinks');
  });
});

describe('the offer to verify a domain', () => {
  test('is absent for a public shortener', async () => {
    await openPreview({ unverifiedHosts: ['bit.ly'] });

    expect(screen.queryByRole('button', { name: 'Verify domain' })).toBeNull();
  });

  test("adds the member's own host", async () => {
    const { api, user } = await openPreview(OWN_HOST_REPORT, { 'POST /domains': buildDomain() });

    await pressButton(user, 'Verify domain');

    expect(api.getRequests('POST /domains')).toMatchObject([
      { body: { hostname: 'go.example.com' } },
    ]);
  });

  test('opens Domains for a host that is already added', async () => {
    const domains = buildPage([buildDomain()]);
    const { user } = await openPreview(OWN_HOST_REPORT, { 'GET /domains': domains });

    await pressButton(user, 'Verify domain');

    expect(getCurrentRoute().name).toBe('Domains');
  });

  test('repeats the preview once the host is verified', async () => {
    const domains = buildPage([buildVerifiedDomain()]);

    const { api } = await openPreview(OWN_HOST_REPORT, { 'GET /domains': domains });

    await waitFor(() => expect(api.getRequests('POST /links/import')).toHaveLength(2));
  });
});
