import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { type Endpoint, type InputOf, type ReplyOf, splitEndpoint } from '@/domain/endpoints';
import { ApiError, errorFromBody } from './api-error';

export const TIMEOUT_MS = 15_000;

type Arguments<E extends Endpoint> = keyof InputOf<E> extends never ? [] : [input: InputOf<E>];

/** The files that the app downloads are all text. */
type Answer<E extends Endpoint> = ReplyOf<E> extends ArrayBuffer ? string : ReplyOf<E>;

export type Client = <E extends Endpoint>(endpoint: E, ...input: Arguments<E>) => Promise<Answer<E>>;

interface AnyInput {
  id?: string;
  body?: unknown;
  query?: object;
}

function readAnswer({ status, headers, data }: AxiosResponse<string>): unknown {
  if (status === 204) return undefined;
  if (status === 200 && headers['content-disposition']) return data;
  let body: unknown;
  try {
    body = JSON.parse(data);
  } catch {
    throw new ApiError('offline');
  }
  if (status >= 300) throw errorFromBody(body, status);
  return body;
}

/** Every failure is an ApiError. */
export function createClient(baseURL: string, token?: string): Client {
  const call = async (endpoint: Endpoint, { id = '', body, query }: AnyInput = {}): Promise<unknown> => {
    const { method, path } = splitEndpoint(endpoint);
    const response = await axios
      .request<string>({
        baseURL,
        method,
        url: path.replace(':id', encodeURIComponent(id)),
        params: query,
        data: body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body instanceof ArrayBuffer && { 'Content-Type': 'application/octet-stream' }),
        },
        timeout: TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
        responseType: 'text',
        validateStatus: null,
      })
      .catch(({ code }: AxiosError) => {
        throw new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'offline');
      });
    return readAnswer(response);
  };
  return call as Client;
}
