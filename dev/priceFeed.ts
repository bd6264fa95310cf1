import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface FeedResponse {
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as is, and anything else as JSON. */
  body?: unknown;
}

/** Starts a quote feed on a loopback port, by default a free one. `url` is a value for `PRICE_FEED_URL`. */
export async function startPriceFeed(
  getResponse: (symbol: string, request: IncomingMessage) => FeedResponse | Promise<FeedResponse>,
  port = 0
): Promise<{ origin: string; url: string; stop(): Promise<void> }> {
  const server = createServer(async (request, response) => {
    const symbol = new URLSearchParams(request.url?.split('?')[1]).get('symbol') ?? '';
    const { status = 200, headers, body = {} } = await getResponse(symbol, request);
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  // A TCP listener's address is an AddressInfo.
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  function stop(): Promise<void> {
    return new Promise((resolve) => {
      server.close(() => resolve());
      server.closeAllConnections();
    });
  }
  return { origin, url: `${origin}/quote?symbol={symbol}`, stop };
}
