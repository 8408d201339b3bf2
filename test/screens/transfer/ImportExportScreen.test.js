import { act, screen, waitFor } from '@testing-library/react-native';

import { refuse } from '../../support/apiStub';
import { renderApp } from '../../support/renderApp';
import { chooseFile, FILE } from './importFlow';

async function exportLinks(exportReply) {
  const app = await renderApp({ route: 'ImportExport', api: { 'GET /links/export': exportReply } });
  await app.user.press(await screen.findByRole('button', { name: 'Export as CSV' }));
  return app;
}

test('choosing a file sends only a dry run', async () => {
  const { api } = await chooseFile();

  await screen.findByText('1 link ready to import');

  expect(api.getRequests('POST /links/import')).toMatchObject([{ query: { dryRun: true } }]);
});

test('cancelling the file picker sends nothing', async () => {
  const { api } = await chooseFile({ file: null });

  expect(api.getRequests('POST /links/import')).toEqual([]);
});

test('a malformed file shows its line', async () => {
  await chooseFile({ importReply: refuse(422, 'import_malformed', { line: 7 }) });

  expect(await screen.findByText(/Line 7 has a misplaced quotation mark/)).toBeOnTheScreen();
});

test('an oversized file is refused without an upload', async () => {
  const { api } = await chooseFile({ file: { ...FILE, size: 11 * 1024 * 1024 } });

  await screen.findByText(/larger than 10 MB/);

  expect(api.getRequests('POST /links/import')).toEqual([]);
});

test.each(['Choose a file', 'Export as CSV'])('"%s" is disabled offline', async (name) => {
  const { services } = await renderApp({ route: 'ImportExport' });

  await act(async () => services.network.setOnline(false));

  expect(screen.getByRole('button', { name })).toBeDisabled();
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
