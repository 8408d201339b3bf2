import { screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

const CARD_LABEL_PATTERN = /^(.+?), atajo\.example\//;

export function getCard(title) {
  return screen.getByLabelText(new RegExp(`^${title}, `));
}

/** In the order of the list, from which FlashList's recycled cells can differ. */
export function getCardTitles() {
  const getCellIndex = (element) => element.props.index ?? getCellIndex(element.parent);
  return screen
    .queryAllByLabelText(CARD_LABEL_PATTERN)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((card) => card.props.accessibilityLabel.match(CARD_LABEL_PATTERN)[1]);
}

export function getListView() {
  const findScrollView = (element) =>
    element.type === 'RCTScrollView' ? element : findScrollView(element.parent);
  return findScrollView(screen.getAllByLabelText(CARD_LABEL_PATTERN)[0]);
}

/** Opens My links and waits until `links` are shown and no refresh is in progress. */
export async function renderMyLinks(links, api) {
  const result = await renderApp({
    route: 'MyLinks',
    api: { 'GET /links': buildPage(links), ...api },
  });
  await screen.findAllByLabelText(CARD_LABEL_PATTERN);
  await waitFor(() => expect(screen.queryByLabelText('Refreshing')).toBeNull());
  return result;
}
