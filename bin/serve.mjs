import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const DIST = fileURLToPath(new URL('../dist', import.meta.url));

function setHeaders(response, path) {
  const isNamedByContent = /^\/(_expo|assets)\//.test(path);
  response.setHeader('Cache-Control', isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  response.setHeader('X-Frame-Options', 'DENY');
}

/** Listens on both loopback addresses, since "localhost" may mean either. */
export async function serve(port) {
  const files = sirv(DIST, { single: true, etag: true, setHeaders });
  function answer(request, response) {
    // sirv throws at a range that ends before it starts, and the app asks only for whole files.
    delete request.headers.range;
    files(request, response);
  }
  for (const host of ['127.0.0.1', '::1']) {
    try {
      await once(createServer(answer).listen(port, host), 'listening');
    } catch (error) {
      if (error.code === 'EADDRINUSE') {
        throw new Error(
          `Port ${port} is in use. If Doll Journal is running already, open http://localhost:${port}.\n` +
            'Otherwise stop the other program: your journal belongs to this port, and another would show an empty one.',
        );
      }
      // A computer without IPv6 has no second address.
      if (host !== '::1') throw error;
    }
  }
}
