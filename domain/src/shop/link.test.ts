import { expect, test } from 'vitest';
import { findLink, siteOf } from './link';

const LINK = 'https://www.shop.example/dresses/colette-(green)?size=m&from=app';

test.each([
  LINK,
  `  ${LINK}\r\n`,
  `Look what I found! 😍 Colette dress, £89.00 ${LINK}.`,
  `“${LINK}”`,
  `<${LINK}>`,
  `\u200b${LINK}\u200e`,
  `Seen on example.com: ${LINK}`,
  `Get our app https://apps.apple.com/app/id1 or open ${LINK}`,
])('the link is found in %j', text => expect(findLink(text)).toBe(LINK));

test('a link typed without its scheme is secure', () => {
  expect(findLink('www.example.com/p/1')).toBe('https://www.example.com/p/1');
});

test.each(['', 'a green dress', 'file:///etc/hosts', 'ftp://example.com/a', 'ada@example.com'])(
  '%j holds no web link',
  text => expect(findLink(text)).toBeNull(),
);

test('a site is named by its real host', () => {
  expect(siteOf(LINK)).toBe('shop.example');
  expect(siteOf('https://trusted.example@other.example:8080/p')).toBe('other.example');
});
