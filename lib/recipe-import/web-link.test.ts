import { parseWebLink } from './web-link';

describe('parseWebLink', () => {
  it.each([
    ' https://example.com/pie ',
    'http://example.com/pie',
    'HTTPS://Example.com/pie',
    'example.com/pie',
    'Try this one: https://example.com/pie.',
  ])('finds the HTTPS address in %j', (text) => {
    expect(parseWebLink(text)).toBe('https://example.com/pie');
  });

  it.each(['', 'apple pie', 'file:///pie.html', 'ovenbell://join', 'ftp://example.com', 'https://cook:pw@example.com'])(
    'refuses %j',
    (text) => {
      expect(parseWebLink(text)).toBeNull();
    }
  );
});
