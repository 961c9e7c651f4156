import { convertPathToUri, convertUriToPath } from './paths';

describe.each([
  ['/exports/report.pdf', 'file:///exports/report.pdf'],
  ['/exports/Shop #1?.pdf', 'file:///exports/Shop%20%231%3F.pdf'],
  ['/exports/100%25.pdf', 'file:///exports/100%2525.pdf'],
  ['/exports/Çağ.pdf', 'file:///exports/%C3%87a%C4%9F.pdf'],
])('%s', (path, uri) => {
  test('converts to a URI', () => {
    expect(convertPathToUri(path)).toBe(uri);
  });

  test('converts back from a URI', () => {
    expect(convertUriToPath(uri)).toBe(path);
  });
});
