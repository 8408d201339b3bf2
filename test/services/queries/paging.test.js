import { InfiniteQueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '../../../src/services/queries/createQueryClient';
import { CURSOR_PAGING, flattenPages } from '../../../src/services/queries/paging';
import { buildLinks, buildPage } from '../../support/factories';

function observeList(pageCount) {
  const pages = Array(pageCount).fill(buildPage([], 'next'));
  return new InfiniteQueryObserver(createQueryClient(), {
    ...CURSOR_PAGING,
    queryKey: ['list'],
    initialData: { pages, pageParams: pages.map(() => 'next') },
  });
}

test('flattenPages lists an item once that is on two pages', () => {
  const pages = [buildPage(buildLinks(2)), buildPage(buildLinks(2, 2))];

  expect(flattenPages({ pages })).toEqual(buildLinks(3));
});

describe.each([
  [5, true],
  [6, false],
])('a list of %i pages', (pageCount, expected) => {
  test(`is refetched on reconnecting: ${expected}`, () => {
    expect(observeList(pageCount).shouldFetchOnReconnect()).toBe(expected);
  });

  test(`is refetched on returning to the foreground: ${expected}`, () => {
    expect(observeList(pageCount).shouldFetchOnWindowFocus()).toBe(expected);
  });
});
