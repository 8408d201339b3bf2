import { test } from './support/fixtures';

async function chooseFile({ app, page, t }, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.getByRole('button', { name: t('transfer.import.chooseFile') }).click();
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: 'bitly-links.csv', mimeType: 'text/csv', buffer });
}

test('import and export', async ({ app, page, member, t, capture }) => {
  await app.open({ member, route: ['ImportExport'] });
  await app.getByText(t('transfer.export.title')).waitFor();
  await capture('transfer');

  await chooseFile({ app, page, t }, ['Name,Phone', 'Ana,099 000 0000']);
  await app.getByText(t('errors.import_missing_url_column')).waitFor();
  await capture('transfer-error');

  await chooseFile({ app, page, t }, [
    'Link,Date created,Title,Destination URL',
    `go.panaderia.example/pan-${member.user.id.slice(0, 4)},2025-03-14,Pan,panaderia.example/pan`,
    'bit.ly/menu,2025-04-02,Menu,https://panaderia.example/menu',
    'bit.ly/horario,03/04/2025,Hours,https://panaderia.example/horario',
  ]);
  await app.getByText(t('errors.ambiguous_date')).waitFor();
  await capture('transfer-preview');

  await app.getByRole('tab').first().click();
  await app.getByRole('button', { name: t('transfer.review.confirm') }).click();
  await app.getByText(t('transfer.review.showLinks')).waitFor();
  await capture('transfer-result');
});
