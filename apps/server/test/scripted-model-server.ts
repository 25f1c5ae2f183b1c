import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ChatRequestBody {
  model: string;
  messages: { role: string; content: string }[];
  response_format: { json_schema: { name: string; strict: boolean; schema: object } };
}

export interface ModelCall {
  schemaName: string;
  userPrompt: string;
  isRetry: boolean;
  headers: IncomingHttpHeaders;
  body: ChatRequestBody;
}

export type ScriptedResponse =
  | { content: object | string | null; finishReason?: string | null; refusal?: string }
  | { httpStatus: number }
  | { rawBody: string }
  | 'disconnect'
  | 'no_response';

function serializeResponse(response: Exclude<ScriptedResponse, string>): string {
  if ('rawBody' in response) return response.rawBody;
  if ('httpStatus' in response) {
    return JSON.stringify({
      error: { message: 'Scripted failure', type: 'server_error', code: null },
    });
  }
  const { content, finishReason = 'stop', refusal = null } = response;
  const text = content === null || typeof content === 'string' ? content : JSON.stringify(content);
  const message = { role: 'assistant', content: text, refusal };
  return JSON.stringify({ choices: [{ index: 0, finish_reason: finishReason, message }] });
}

/** A local `POST /v1/chat/completions` endpoint that answers each call with `getResponse`. */
export async function startScriptedModelServer(
  getResponse: (call: ModelCall) => ScriptedResponse | Promise<ScriptedResponse>,
) {
  const calls: ModelCall[] = [];
  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
      response.writeHead(404).end();
      return;
    }
    const body = (await json(request)) as ChatRequestBody;
    const userPrompt = body.messages.at(-1)?.content ?? '';
    const call = {
      schemaName: body.response_format.json_schema.name,
      userPrompt,
      isRetry: calls.some((previousCall) => userPrompt.startsWith(previousCall.userPrompt)),
      headers: request.headers,
      body,
    };
    calls.push(call);
    const scriptedResponse = await getResponse(call);
    if (scriptedResponse === 'disconnect') request.socket.destroy();
    if (typeof scriptedResponse === 'string') return;
    const httpStatus = 'httpStatus' in scriptedResponse ? scriptedResponse.httpStatus : 200;
    response
      .writeHead(httpStatus, { 'content-type': 'application/json' })
      .end(serializeResponse(scriptedResponse));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    calls,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
