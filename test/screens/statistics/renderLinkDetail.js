import { screen } from '@testing-library/react-native';

import { buildLink } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { buildStatistics } from './factories';

export const LINK = buildLink({
  id: 1,
  slug: 'menu',
  shortUrl: 'https://atajo.example/menu',
  longUrl: 'https://cafe.example/autumn',
  title: 'Autumn menu',
  clicks: 3,
});

/** `link` and `statistics` override fields of the replies. Other options go to `renderApp`. */
export function renderLinkDetail({ link, statistics, api, ...options } = {}) {
  const fullStatistics = buildStatistics(statistics);
  const fullLink = { ...LINK, clicks: fullStatistics.totalClicks, ...link };
  return renderApp({
    route: ['LinkDetail', { linkId: LINK.id }],
    api: {
      'GET /links/:id': fullLink,
      'GET /links/:id/stats': fullStatistics,
      'PATCH /links/:id': ({ body }) => ({ ...fullLink, ...body }),
      ...api,
    },
    ...options,
  });
}

export async function renderLinkMenu(options) {
  const app = await renderLinkDetail(options);
  await app.user.press(await screen.findByRole('button', { name: 'Link options' }));
  await screen.findByRole('heading', { name: 'Link options' });
  return app;
}
