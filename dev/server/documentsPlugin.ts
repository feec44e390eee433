import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { getErrorCode } from '../../src/platform/DocumentAccess';
import type { FakeDocumentAccess } from '../../test/fakes/FakeDocumentAccess';
import { DOCUMENT_METHODS, DOCUMENTS_ENDPOINT } from '../documentsEndpoint';

/** A page on any other origin, even one whose host name resolves to loopback, must not reach the files. */
function isFromPreview({ headers, socket }: IncomingMessage): boolean {
  return ['127.0.0.1', 'localhost'].some((host) => headers.origin === `http://${host}:${socket.localPort}`);
}

function sendJson(response: ServerResponse, body: object): void {
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Serves POST /documents/<method>, whose body is the array of arguments for that method of documentAccess. */
export function createDocumentsPlugin(documentAccess: FakeDocumentAccess): Plugin {
  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const method = DOCUMENT_METHODS.find((name) => request.url === `/${name}`);
    if (!method || !isFromPreview(request)) {
      response.writeHead(403).end();
      return;
    }
    try {
      const parameters = (await json(request)) as unknown[];
      sendJson(response, { result: await Reflect.apply(documentAccess[method], documentAccess, parameters) });
    } catch (error) {
      sendJson(response, { error: { code: getErrorCode(error), message: String(error) } });
    }
  }

  function installEndpoint({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(DOCUMENTS_ENDPOINT, handleRequest);
  }

  return { name: 'documents', configureServer: installEndpoint, configurePreviewServer: installEndpoint };
}
