import { createQueryClient } from '../../../src/services/queries/createQueryClient';
import {
  linkKeys,
  prependListedLink,
  removeListedLink,
  replaceListedLink,
} from '../../../src/services/queries/linkCache';
import { flattenPages } from '../../../src/services/queries/paging';
import { buildLink, buildLinks, buildPage } from '../../support/factories';

const SEARCH = { search: 'link' };

function createFilledClient() {
  const queryClient = createQueryClient();
  const data = { pages: [buildPage(buildLinks(1)), buildPage(buildLinks(1, 2))], pageParams: [] };
  queryClient.setQueryData(linkKeys.list(), data);
  queryClient.setQueryData(linkKeys.list(SEARCH), data);
  return queryClient;
}

function getTitles(queryClient, filters) {
  return flattenPages(queryClient.getQueryData(linkKeys.list(filters))).map((link) => link.title);
}

test('puts a new link first in the unfiltered list', () => {
  const queryClient = createFilledClient();

  prependListedLink(queryClient, buildLink({ id: 3, title: 'New' }));

  expect(getTitles(queryClient)).toEqual(['New', 'Link 1', 'Link 2']);
});

test('leaves a new link out of search results', () => {
  const queryClient = createFilledClient();

  prependListedLink(queryClient, buildLink({ id: 3, title: 'New' }));

  expect(getTitles(queryClient, SEARCH)).toEqual(['Link 1', 'Link 2']);
});

test.each([undefined, SEARCH])('replaces an edited link in the list for %j', (filters) => {
  const queryClient = createFilledClient();

  replaceListedLink(queryClient, buildLink({ id: 2, title: 'Edited' }));

  expect(getTitles(queryClient, filters)).toEqual(['Link 1', 'Edited']);
});

test.each([undefined, SEARCH])('removes a deleted link from the list for %j', (filters) => {
  const queryClient = createFilledClient();

  removeListedLink(queryClient, 1);

  expect(getTitles(queryClient, filters)).toEqual(['Link 2']);
});
