/** @jest-environment node */
import {once} from 'node:events';
import {createServer} from 'node:http';
import {createHttpClient} from './httpClient';

async function requestThroughProxy(status) {
  const proxy = createServer((_request, response) =>
    response.writeHead(status, {Connection: 'close'}).end('<html></html>'),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return createHttpClient(`http://127.0.0.1:${proxy.address().port}`)
    .request('GET /me', {})
    .finally(() => proxy.close());
}

it.each([200, 403, 502])(
  'treats an HTML page with status %s as a network error',
  async status => {
    await expect(requestThroughProxy(status)).rejects.toMatchObject({
      code: 'network_error',
      status: null,
    });
  },
);

it("treats a proxy's size limit as a refusal", async () => {
  await expect(requestThroughProxy(413)).rejects.toMatchObject({
    code: 'photo_too_large',
    status: 413,
  });
});
