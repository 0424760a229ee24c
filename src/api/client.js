import axios from 'axios';
import { timeouts } from '../config/index.js';

// `status` is 0 when the server gave no answer.
export class ApiError extends Error {
  constructor(status, body) {
    super(
      body?.message ??
        (status === 0
          ? 'The server cannot be reached. Try again when you have a signal.'
          : `The server answered with error ${status}. Try again later.`),
    );
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.code ?? (status === 0 ? 'offline' : 'server_error');
    this.body = body;
  }
}

// Downloads ask for text or bytes, but an error is always JSON.
const errorBody = data => {
  try {
    const bytes = data?.byteLength !== undefined && new Uint8Array(data);
    const body = bytes ? new TextDecoder().decode(bytes) : data;
    return typeof body === 'string' ? JSON.parse(body) : body;
  } catch {
    return undefined;
  }
};

export const createClient = ({
  serverUrl,
  getToken,
  appVersion,
  onAccessLost,
  adapter,
}) => {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: timeouts.request,
    headers: appVersion ? { 'X-App-Version': appVersion } : {},
    ...(adapter && { adapter }),
  });

  client.interceptors.request.use(request => {
    const token = getToken?.();
    if (token) {
      request.headers.Authorization = `Bearer ${token}`;
    }
    return request;
  });

  client.interceptors.response.use(
    response => response.data,
    failure => {
      if (!axios.isAxiosError(failure)) {
        throw failure;
      }
      const { response } = failure;
      const error = new ApiError(
        response?.status ?? 0,
        errorBody(response?.data),
      );
      if (error.status === 401 || error.code === 'no_org') {
        onAccessLost?.(error);
      }
      throw error;
    },
  );

  return client;
};
