import account from './account.json';
import business from './business.json';
import common from './common.json';
import domains from './domains.json';
import links from './links.json';
import myLinks from './myLinks.json';
import posts from './posts.json';
import qr from './qr.json';
import scan from './scan.json';
import settings from './settings.json';
import statistics from './statistics.json';
import transfer from './transfer.json';

export const es = {
  account,
  business,
  common,
  domains,
  links,
  myLinks,
  posts,
  qr,
  scan,
  settings,
  statistics,
  transfer,
};
