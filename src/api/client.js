import axios from 'axios';
import { timeouts } from '../config/index.js';
import { describeServerError } from '../domain/errors/index.js';
import { t } from '../domain/language/index.js';

// `status` is 0 when the server gave no answer.
export class ApiError extends Error {
  constructor(status, body) {
    super();
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.code ?? (status === 0 ? 'offline' : 'server_error');
    this.body = body;
  }

  // In the form of a rejected change's result.
  get rejection() {
    const { problem, message, ...parameters } = this.body ?? {};
    return {
      status: this.status,
      code: this.code,
      problem,
      parameters,
      message: message ?? this.message,
    };
  }

  // Worded when it is read, as sync's last error outlasts a change of language.
  get message() {
    const { status, body } = this;
    if (typeof body?.message === 'string') {
      return describeServerError(this.rejection);
    }
    return status === 0
      ? t('The server cannot be reached. Try again when you have a signal.')
      : t('The server answered with error {status}. Try again later.', {
          status,
        });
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
