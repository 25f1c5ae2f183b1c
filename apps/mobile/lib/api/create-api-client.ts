import { create as createAxios, type AxiosRequestConfig } from 'axios';

import { AppError, hasErrorCode } from '@/lib/app-error';
import type { BinaryFile, DeviceServices, UploadRequest } from '@/lib/device';

import { ApiError, type HttpResponse } from './api-error';
import type { ApiPath, HttpMethod, RequestOptions, ResponseBody } from './api.types';
import { createSession, type Credentials, type Session } from './session';

const REQUEST_TIMEOUT_MS = 20_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;

type AuthorizationHeaders = { Authorization: string };

export interface ApiClient {
  session: Session;
  request<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    options: RequestOptions<Method, Path>,
  ): Promise<ResponseBody<Method, Path>>;
  uploadFile(
    translationId: string,
    fileIndex: number,
    upload: Pick<UploadRequest, 'file' | 'signal' | 'onProgress'>,
  ): Promise<void>;
  downloadFile(translationId: string, fileIndex: number): Promise<BinaryFile>;
  /** Deletes the account of `refreshToken`, independently of `session`. Can be repeated. */
  deleteAccount(refreshToken: string): Promise<void>;
}

interface UntypedRequestOptions {
  path?: Record<string, string | number>;
  body?: unknown;
  signal?: AbortSignal;
}

/** Returns the body of a 2xx response. Rejects with an `AppError` in every other case. */
async function receiveBody(pendingResponse: Promise<HttpResponse>): Promise<unknown> {
  const response = await pendingResponse.catch((error: unknown) => {
    throw new AppError('network_unavailable', 'The request received no response', { cause: error });
  });
  if (response.status >= 300) throw new ApiError(response);
  return response.data;
}

function expandPath(template: string, parameters: Record<string, string | number> = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

export function createApiClient({
  apiUrl,
  secureStorage,
  files,
}: Pick<DeviceServices, 'apiUrl' | 'secureStorage' | 'files'>): ApiClient {
  const http = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });
  const refreshCredentials = async (refreshToken: string): Promise<Credentials> =>
    (await receiveBody(http.post('/auth/refresh', { refreshToken }))) as Credentials;
  const session = createSession({
    secureStorage,
    createAccount: async () => (await receiveBody(http.post('/auth/anonymous'))) as Credentials,
    refreshCredentials,
  });

  /** A refused token gets one silent re-login; a second refusal reaches the caller. */
  async function sendAuthorized(
    send: (headers: AuthorizationHeaders) => Promise<HttpResponse>,
  ): Promise<unknown> {
    const sendWithToken = ({ token }: Credentials): Promise<unknown> =>
      receiveBody(send({ Authorization: `Bearer ${token}` }));
    const credentials = await session.getCredentials();
    try {
      return await sendWithToken(credentials);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      return sendWithToken(await session.renewCredentials(credentials.token));
    }
  }

  function sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    return sendAuthorized((headers) => http.request({ ...config, headers }));
  }

  async function downloadFile(translationId: string, fileIndex: number): Promise<BinaryFile> {
    let mediaType = '';
    const body = await sendAuthorized(async (headers) => {
      const response = await http.get(`/translations/${translationId}/files/${fileIndex}`, {
        headers,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      mediaType = String(response.headers['content-type']);
      // An error's body arrives as bytes too.
      if (!mediaType.startsWith('application/json')) return response;
      const data: unknown = JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer));
      return { status: response.status, data };
    });
    return { mediaType, bytes: new Uint8Array(body as ArrayBuffer) };
  }

  return {
    session,
    async request(method, path, options) {
      const { path: pathParameters, body, signal } = options as UntypedRequestOptions;
      const responseBody = await sendRequest({
        method,
        url: expandPath(path, pathParameters),
        data: body,
        signal,
      });
      return responseBody as ResponseBody<typeof method, typeof path>;
    },
    async uploadFile(translationId, fileIndex, upload) {
      const url = `${apiUrl}/translations/${translationId}/files`;
      await sendAuthorized(async (headers) => {
        const { status, body } = await files.uploadFile({
          ...upload,
          url,
          headers,
          fields: { fileIndex: String(fileIndex) },
        });
        // A proxy's error page is HTML.
        return { status, data: body.startsWith('{') ? (JSON.parse(body) as unknown) : body };
      });
    },
    downloadFile,
    async deleteAccount(refreshToken) {
      try {
        const { token } = await refreshCredentials(refreshToken);
        await receiveBody(
          http.delete('/account', { headers: { Authorization: `Bearer ${token}` } }),
        );
      } catch (error) {
        // The tokens of a deleted account are unknown.
        if (!hasErrorCode(error, 'unauthorized')) throw error;
      }
    },
  };
}
