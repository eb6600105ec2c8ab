import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { listen } from '../stack/command.js';

/** Keeps the photos that dev phones send, so that one phone can open another's. */
export async function startMediaServer({ port, host, folder }) {
  await mkdir(folder, { recursive: true });
  const server = createServer((request, response) => {
    const file = path.join(folder, path.basename(request.url));
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Content-Type', 'text/plain');
    response.setHeader('Access-Control-Allow-Methods', 'DELETE');
    const actions = {
      GET: () => readFile(file),
      POST: () => writeFile(file, request),
      DELETE: () => rm(file, { force: true }),
    };
    Promise.resolve(actions[request.method]?.()).then(
      (photo) => response.end(photo),
      () => response.writeHead(404).end(),
    );
  });
  await listen(server, port, host);
}
