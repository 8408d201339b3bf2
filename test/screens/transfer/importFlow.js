import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

export const FILE = { name: 'bitly.csv', size: 200, formDataPart: 'URL\nexample.org' };
export const CREATED_ROW = {
  line: 2,
  outcome: 'created',
  title: 'Menu',
  longUrl: 'https://example.org/menu',
  shortUrl: 'https://atajo.example/menu',
  reason: null,
  message: null,
};

/** A reply of `POST /links/import` with one created row, unless `fields` override it. */
export function buildImportReply(fields) {
  return ({ query }) => ({
    isDryRun: query.dryRun,
    createdCount: 1,
    skippedCount: 0,
    refusedCount: 0,
    unverifiedHosts: [],
    limitResetAt: null,
    rows: [CREATED_ROW],
    ...fields,
  });
}

export async function chooseFile({ importReply = buildImportReply(), file = FILE, api } = {}) {
  const app = await renderApp({
    route: 'ImportExport',
    api: { 'POST /links/import': importReply, ...api },
  });
  app.services.documents.nextFile = file;
  await app.user.press(await screen.findByRole('button', { name: 'Choose a file' }));
  return app;
}
