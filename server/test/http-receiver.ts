import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {onTestFinished} from 'vitest';

export const WEBHOOK_SECRET = `whsec_${Buffer.from('webhook-secret-used-only-in-tests').toString('base64')}`;

/** Starts, for the current test, a loopback server that records each request and responds with `receiver.status`. */
export async function startHttpReceiver(status = 200) {
  const requests = [];
  const httpServer = createServer(async (request, response) => {
    const query = Object.fromEntries(new URL(request.url, receiver.url).searchParams);
    requests.push({method: request.method, query, headers: request.headers, body: await text(request)});
    response.writeHead(receiver.status, {Connection: 'close'}).end();
  });
  const listenOnPort = (port: number) => once(httpServer.listen(port, '127.0.0.1'), 'listening');
  await listenOnPort(0);

  const {port} = httpServer.address();
  const receiver = {
    url: `http://127.0.0.1:${port}`,
    status,
    requests,
    stop: () => new Promise<void>(resolve => httpServer.close(() => resolve())),
    restart: () => listenOnPort(port),
  };
  onTestFinished(receiver.stop);
  return receiver;
}
