import { screen, waitFor } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { getCurrentRoute, renderApp } from '../../support/renderApp';

const FILE = { name: 'bitly.csv', size: 200, formDataPart: 'URL\nexample.org' };
const NEW_ROW = {
  line: 2,
  outcome: 'created',
  longUrl: 'https://example.org/menu',
  shortUrl: 'https://atajo.example/menu',
  reason: null,
  message: null,
};
const REFUSED_ROW = {
  ...NEW_ROW,
  line: 3,
  outcome: 'refused',
  shortUrl: null,
  reason: 'slug_taken',
};

function stubImport(fields) {
  return ({ query }) => ({
    isDryRun: String(query.dryRun) === 'true',
    createdCount: 1,
    skippedCount: 0,
    refusedCount: 0,
    unverifiedHosts: [],
    limitResetAt: null,
    rows: [NEW_ROW],
    ...fields,
  });
}

async function chooseFile(importReply = stubImport(), file = FILE) {
  const app = await renderApp({
    route: 'ImportExport',
    api: { 'POST /links/import': importReply },
  });
  app.services.documents.nextFile = file;
  await app.user.press(await screen.findByRole('button', { name: 'Choose a file' }));
  return app;
}

async function exportLinks(exportReply) {
  const app = await renderApp({ route: 'ImportExport', api: { 'GET /links/export': exportReply } });
  await app.user.press(await screen.findByRole('button', { name: 'Export as CSV' }));
  return app;
}

test('choosing a file sends only a dry run', async () => {
  const { api } = await chooseFile();

  await screen.findByText('Links ready to import: 1');

  const dryRunValues = api.getRequests('POST /links/import').map(({ query }) => `${query.dryRun}`);
  expect(dryRunValues).toEqual(['true']);
});

test('the preview says that click history does not carry over', async () => {
  await chooseFile();

  expect(await screen.findByText(/Click history does not/)).toBeOnTheScreen();
});

test('the preview opens on the refused rows, with their line and reason', async () => {
  await chooseFile(stubImport({ refusedCount: 1, rows: [NEW_ROW, REFUSED_ROW] }));

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(screen.getByText('That name is taken')).toBeOnTheScreen();
});

test('confirming the preview imports the file', async () => {
  const { user } = await chooseFile();

  await user.press(await screen.findByRole('button', { name: 'Import links' }));

  expect(await screen.findByText('Links imported: 1')).toBeOnTheScreen();
});

test('a preview without new links offers another file', async () => {
  await chooseFile(stubImport({ createdCount: 0, refusedCount: 1, rows: [REFUSED_ROW] }));

  expect(await screen.findByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test("the preview offers to verify the member's own host", async () => {
  const { user } = await chooseFile(stubImport({ unverifiedHosts: ['bit.ly', 'go.example.com'] }));

  await user.press(await screen.findByRole('button', { name: 'Verify go.example.com' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'AddDomain',
    params: { hostname: 'go.example.com' },
  });
});

test('a malformed file shows its line', async () => {
  await chooseFile(refuse(422, 'import_malformed', { line: 7 }));

  expect(await screen.findByText(/Line 7 has a misplaced quotation mark/)).toBeOnTheScreen();
});

test('an oversized file is refused without an upload', async () => {
  const { api } = await chooseFile(stubImport(), { ...FILE, size: 11 * 1024 * 1024 });

  await screen.findByText(/larger than 10 MB/);

  expect(api.getRequests('POST /links/import')).toEqual([]);
});

test.each(['URL', '\uFEFFURL'])('export shares %j with one byte order mark', async (reply) => {
  const { services } = await exportLinks(reply);

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      { name: 'atajo-links.csv', mimeType: 'text/csv', text: '\uFEFFURL' },
    ]),
  );
});

test('a failed export shows the error', async () => {
  await exportLinks(refuse(503, 'service_unavailable'));

  expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
});
