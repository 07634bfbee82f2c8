import { convertAxiosError } from '../HttpError';

test.each([
  [14_999, 'network_unreachable'],
  [15_000, 'timeout'],
])('a network error after %i ms of a 15 s timeout is %s', (elapsedMs, expectedCode) => {
  const error = convertAxiosError({ code: 'ERR_NETWORK', config: { timeout: 15_000 } }, elapsedMs);

  expect(error.code).toBe(expectedCode);
});

test("a proxy's plain 413 is a size error", () => {
  const response = { status: 413, headers: { 'content-type': 'text/html' }, data: '<h1>413</h1>' };

  expect(convertAxiosError({ response }).code).toBe('file_too_large');
});

test('the JSON error of a download keeps its code', () => {
  const response = {
    status: 404,
    headers: { 'content-type': 'application/json' },
    config: { responseType: 'arraybuffer' },
    data: new Uint8Array(Buffer.from('{"code":"not_found"}')),
  };

  expect(convertAxiosError({ response }).code).toBe('not_found');
});
