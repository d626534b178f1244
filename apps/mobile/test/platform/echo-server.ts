import http from 'node:http';
import type { AddressInfo } from 'node:net';

type Files = Record<string, { type: string; body: Uint8Array | string }>;

/** The other end of the ports contract's requests. It also serves the given files. */
export async function startEchoServer(files: Files = {}) {
  let count = 0;
  const server = http.createServer((request, response) => {
    const file = files[request.url ?? ''];
    if (file) response.writeHead(200, { 'Content-Type': file.type }).end(file.body);
    else if (request.url === '/echo')
      request.pipe(response.writeHead(201, { 'X-Range': request.headers['content-range'] }));
    else if (request.url === '/count') response.writeHead(200, { 'Cache-Control': 'max-age=600' }).end(`${count++}`);
    else if (request.url === '/redirect') response.writeHead(302, { Location: '/count' }).end();
    else if (request.url === '/cut')
      response.writeHead(200, { 'Content-Length': 100 }).write('half', () => request.socket.end());
    else if (request.url === '/stall') response.writeHead(200, { 'Content-Type': 'image/jpeg' }).write('half');
    else if (request.url !== '/silence') response.writeHead(404).end();
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
