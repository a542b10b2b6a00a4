import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import serveHandler from 'serve-handler';

export interface WebExportServer {
  url: string;
  close: () => void;
}

/** Serves dev/dist on a free loopback port, with index.html for every route. */
export async function serveWebExport(): Promise<WebExportServer> {
  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: 'dev/dist',
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
