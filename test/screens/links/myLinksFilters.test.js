import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as linkStatus from '../../../src/components/linkStatus';
import { buildLink, buildPage } from '../../support/factories';
import { getCardTitles, renderMyLinks } from './renderMyLinks';

const MENU = buildLink({ id: 1, title: 'Autumn menu' });
const BOOKING = buildLink({ id: 2, slug: 'book', title: 'Book a table' });
const TAGS = buildPage([{ name: 'print', linkCount: 1 }]);

/** Replies with `filteredLinks` to a call that has `expectedQuery`, and with both links otherwise. */
function renderWithFilter(expectedQuery, filteredLinks) {
  const isFiltered = (query) =>
    Object.entries(expectedQuery).every(([name, value]) => query[name] === value);
  return renderMyLinks([], {
    'GET /tags': TAGS,
    'GET /links': ({ query }) => buildPage(isFiltered(query) ? filteredLinks : [MENU, BOOKING]),
  });
}

const typeSearch = (text) => fireEvent.changeText(screen.getByLabelText('Search links'), text);
const waitForCards = (titles) => waitFor(() => expect(getCardTitles()).toEqual(titles));

async function selectFilter(user, label) {
  await user.press(screen.getByLabelText('Sort and filter'));
  await user.press(await screen.findByText(label));
  await user.press(screen.getByText('Done'));
}

afterEach(() => jest.restoreAllMocks());

test('shows the results of a search with its text trimmed', async () => {
  await renderWithFilter({ search: 'book' }, [BOOKING]);

  typeSearch(' book ');

  await waitFor(() => expect(getCardTitles()).toEqual(['Book a table']));
});

test('debounces the search text', async () => {
  const { api } = await renderWithFilter({ search: 'book' }, [BOOKING]);

  ['b', 'bo', 'boo', 'book'].forEach(typeSearch);

  await waitForCards(['Book a table']);
  const searches = api.getRequests('GET /links').map(({ query }) => query.search);
  expect(searches.filter(Boolean)).toEqual(['book']);
});

test('does not render a card again that a search leaves unchanged', async () => {
  await renderWithFilter({ search: 'menu' }, [{ ...MENU }]);
  // A card calls this once in each render.
  const getLinkStatus = jest.spyOn(linkStatus, 'getLinkStatus');

  typeSearch('menu');

  await waitForCards(['Autumn menu']);
  expect(getLinkStatus).not.toHaveBeenCalled();
});

test('clears a search without results with "Show all links"', async () => {
  const { user } = await renderWithFilter({ search: 'zzz' }, []);
  typeSearch('zzz');

  await user.press(await screen.findByText('Show all links'));

  await waitFor(() => expect(getCardTitles()).toEqual(['Autumn menu', 'Book a table']));
});

test('sorts by clicks', async () => {
  const { user } = await renderWithFilter({ sort: 'clicks' }, [BOOKING, MENU]);

  await selectFilter(user, 'Most clicked');

  await waitFor(() => expect(getCardTitles()).toEqual(['Book a table', 'Autumn menu']));
});

test('filters by tag', async () => {
  const { user } = await renderWithFilter({ tag: 'print' }, [MENU]);

  await selectFilter(user, 'print');

  await waitFor(() => expect(getCardTitles()).toEqual(['Autumn menu']));
});

test('removes a filter with its chip', async () => {
  const { user } = await renderWithFilter({ tag: 'print' }, [MENU]);
  await selectFilter(user, 'print');
  await waitForCards(['Autumn menu']);

  await user.press(screen.getByLabelText('Remove filter: print'));

  await waitFor(() => expect(getCardTitles()).toEqual(['Autumn menu', 'Book a table']));
});
