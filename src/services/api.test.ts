/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { createApi } from './api';

// The app has no use for the health check, and socketClient opens the WebSocket.
const EXCLUDED_OPERATION_IDS = ['getHealth', 'openWebSocket'];

const { paths } = parse(readFileSync(require.resolve('../../server/openapi.yaml'), 'utf8'));

const operations = Object.entries(paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
  )
  .filter(({ operationId }) => !EXCLUDED_OPERATION_IDS.includes(operationId));

test.each(operations)(
  '$operationId sends $method $path',
  ({ operationId, method, path, requestBody }) => {
    const sendRequest = jest.fn();
    const pathParameters = path.match(/{\w+}/g) ?? [];
    const body = requestBody && { name: 'value' };

    createApi(sendRequest)[operationId](...pathParameters, body);

    const [sentMethod, sentPath, options] = sendRequest.mock.calls[0];
    expect([sentMethod, sentPath, options?.body]).toEqual([method.toUpperCase(), path, body]);
  },
);
