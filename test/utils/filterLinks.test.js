import { filterLinks } from '../../src/utils/filterLinks';
import { buildLink } from '../support/factories';

const LINKS = [
  buildLink({ id: 1, title: 'Café menu', slug: 'autumn', clicks: 2, tags: ['print'] }),
  buildLink({ id: 2, title: null, slug: 'k7Qm2x', clicks: 9, longUrl: 'https://shop.example/50%' }),
];

test.each([
  [{}, [1, 2]],
  [{ search: 'CAFE M' }, [1]],
  [{ search: 'k7qm' }, [2]],
  [{ search: 'shop.example' }, [2]],
  [{ search: '%' }, [2]],
  [{ search: 'atajo.example/k7Qm2x' }, [2]],
  [{ search: 'atajo' }, []],
  [{ tag: 'print' }, [1]],
  [{ tag: 'print', search: 'shop' }, []],
  [{ sort: 'clicks' }, [2, 1]],
])('the filters %j give the links %j', (filters, expectedIds) => {
  const links = filterLinks(LINKS, { search: '', tag: '', sort: 'newest', ...filters });

  expect(links.map((link) => link.id)).toEqual(expectedIds);
});
