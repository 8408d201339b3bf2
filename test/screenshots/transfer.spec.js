import { expect, test } from './support/fixtures';
import { holdRequests, refuseRequests } from './support/replies';

const IMPORT_URL_PATTERN = '**/api/links/import?*';
const EXPORT_URL_PATTERN = '**/api/links/export';
const BITLY_HEADER = 'Link,Date created,Title,Destination URL,Status';
const DAILY_LINK_LIMIT = 100;

async function chooseFile({ app, page, t }, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.getByRole('button', { name: t('transfer.import.chooseFile') }).click();
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: 'bitly-links.csv', mimeType: 'text/csv', buffer });
}

/** Three new, two skipped and three refused rows. The variants share one server and its slugs. */
function buildMixedFile(member, host) {
  const suffix = member.user.id.slice(0, 4);
  const breadRow = `${host}/pan-${suffix},2025-03-14,Pan de yuca,panaderia.example/pan,Active`;
  return [
    BITLY_HEADER,
    breadRow,
    `bit.ly/sourdough-workshop-spring-${suffix},2025-03-20,Sourdough workshop: tickets and dates for the spring season,panaderia.example/workshops/sourdough?utm_source=poster&utm_medium=print,Active`,
    `bit.ly/3xQ${suffix},2025-03-21,,panaderia.example/gift-cards,Active`,
    breadRow,
    'bit.ly/navidad,2024-12-01,Christmas orders,panaderia.example/navidad,Deleted',
    'bit.ly/menu,2025-04-02,Menu,panaderia.example/menu,Active',
    'bit.ly/horario,03/04/2025,Opening hours,panaderia.example/horario,Active',
    'bit.ly/ig,2025-04-09,Instagram,instagram.example/panaderia,Active',
  ];
}

test('choosing a file', async ({ app, page, member, t, capture }) => {
  await app.open({ member, route: 'ImportExport' });
  await expect(app.getByRole('heading', { name: t('transfer.export.title') })).toBeVisible();
  await capture('transfer', { fullPage: true });

  const releaseUpload = await holdRequests(page, IMPORT_URL_PATTERN);
  await chooseFile({ app, page, t }, ['Name,Phone', 'Ana,099 000 0000']);
  await expect(app.getByText(t('transfer.import.reading'))).toBeVisible();
  await capture('transfer-uploading');

  releaseUpload();
  await expect(app.getByText(t('errors.import_missing_url_column'))).toBeVisible();
  await capture('transfer-refusal');
});

test('offline', async ({ app, member, t, capture }) => {
  await app.open({ member, route: 'ImportExport' });
  await app.setOffline(true);
  await expect(app.getByText(t('errors.offline'))).toBeVisible();
  await capture('transfer-offline', { fullPage: true });
});

test('exporting', async ({ app, page, member, t, capture }) => {
  await app.open({ member, route: 'ImportExport' });
  await refuseRequests(page, EXPORT_URL_PATTERN);
  const releaseExport = await holdRequests(page, EXPORT_URL_PATTERN);
  await app.getByRole('button', { name: t('transfer.export.action') }).click();
  await capture('transfer-exporting');

  releaseExport();
  await expect(app.getByText(t('errors.service_unavailable'))).toBeInViewport();
  await capture('transfer-export-error');
});

test('previewing and importing', async ({ app, page, member, t, capture }) => {
  await app.open({ member, route: 'ImportExport' });
  await chooseFile({ app, page, t }, buildMixedFile(member, 'bit.ly'));
  await expect(app.getByText(t('transfer.review.ready', { count: 3 }))).toBeVisible();
  await capture('transfer-preview-refused', { fullPage: true });
  await app.getByRole('tab', { name: t('transfer.outcomes.skipped', { total: 2 }) }).click();
  await capture('transfer-preview-skipped', { fullPage: true });
  await app.getByRole('tab', { name: t('transfer.outcomes.created', { total: 3 }) }).click();
  await capture('transfer-preview-created', { fullPage: true });

  const releaseImport = await holdRequests(page, IMPORT_URL_PATTERN);
  await app.getByRole('button', { name: t('transfer.review.confirm', { count: 3 }) }).click();
  await capture('transfer-importing');

  releaseImport();
  await expect(app.getByText(t('transfer.review.imported', { count: 3 }))).toBeVisible();
  await capture('transfer-result');
});

test('a preview with a domain to verify', async ({ app, page, member, t, capture }) => {
  await app.open({ member, route: 'ImportExport' });
  await chooseFile({ app, page, t }, buildMixedFile(member, 'go.panaderia.example'));
  await expect(app.getByRole('button', { name: t('transfer.ownDomain.verify') })).toBeVisible();
  await capture('transfer-preview-domain');
});

test('a preview past the daily limit', async ({ app, page, member, t, capture }) => {
  const lines = Array.from({ length: 12_500 }, (_, index) => `panaderia.example/orders/${index}`);
  await app.open({ member, route: 'ImportExport' });
  await chooseFile({ app, page, t }, lines);
  const heading = t('transfer.review.ready', { count: DAILY_LINK_LIMIT });
  await expect(app.getByText(heading)).toBeVisible();
  await capture('transfer-preview-limit');
});

test('a preview without new links', async ({ app, page, member, t, capture }) => {
  const { longUrl } = await member.createLink({ longUrl: 'https://panaderia.example/menu' });
  await app.open({ member, route: 'ImportExport' });
  await chooseFile({ app, page, t }, [longUrl]);
  await app.getByRole('tab', { name: t('transfer.outcomes.created', { total: 0 }) }).click();
  await capture('transfer-preview-empty');
});

test('a failed import', async ({ app, page, member, t, capture }) => {
  await app.open({ member, route: 'ImportExport' });
  await chooseFile({ app, page, t }, ['panaderia.example/menu']);
  const button = app.getByRole('button', { name: t('transfer.review.confirm', { count: 1 }) });
  await expect(button).toBeVisible();
  await refuseRequests(page, IMPORT_URL_PATTERN);
  await button.click();
  await expect(app.getByText(t('errors.service_unavailable'))).toBeVisible();
  await capture('transfer-import-error');

  await app.setOffline(true);
  await expect(button).toBeDisabled();
  await capture('transfer-preview-offline');
});
