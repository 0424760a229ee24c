// React Native's FormData and XMLHttpRequest, over Node's real HTTP.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { currentPhone } from './state';

export class PhoneFormData extends FormData {
  append(name, value) {
    if (typeof value !== 'object') {
      super.append(name, value);
    } else if (value.uri && value.type) {
      const bytes = readFileSync(fileURLToPath(value.uri));
      super.append(name, new File([bytes], value.name, { type: value.type }));
    } else {
      throw new Error('A phone uploads a file only as { uri, type, name }.');
    }
  }

  // axios recognises React Native's FormData by this method.
  getParts() {
    return [...this];
  }
}

export class PhoneXMLHttpRequest extends EventTarget {
  upload = new EventTarget();
  status = 0;
  timeout = 0;
  responseType = '';
  onloadend = null;
  headers = new Headers();
  responseHeaders = [];
  stopper = new AbortController();

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers.set(name, value);
  }

  getAllResponseHeaders() {
    return this.responseHeaders.map(pair => pair.join(': ')).join('\r\n');
  }

  abort() {
    this.stopper.abort('abort');
  }

  async send(body) {
    const timer =
      this.timeout &&
      setTimeout(() => this.stopper.abort('timeout'), this.timeout);
    try {
      await this.exchange(body);
    } catch (error) {
      const ending = this.stopper.signal.reason ?? 'error';
      this[`on${ending}`]?.({ message: error.message });
    }
    clearTimeout(timer);
    this.onloadend?.();
  }

  async exchange(body) {
    const { method, url, headers, stopper } = this;
    if (!currentPhone().online) {
      throw new Error('Network Error');
    }
    if (body instanceof FormData) {
      const type = headers.get('content-type') ?? 'multipart/';
      if (!type.startsWith('multipart/')) {
        throw new Error(`multipart != ${type}`);
      }
      headers.delete('content-type');
    }
    // Android compresses only text, and drops the header from any other body.
    const compresses =
      headers.has('content-encoding') && typeof body === 'string';
    if (!compresses) {
      headers.delete('content-encoding');
    }
    const reply = await fetch(url, {
      method,
      headers,
      body: compresses ? gzipSync(body) : body,
      signal: stopper.signal,
    });
    if (this.responseType === 'arraybuffer') {
      this.response = Uint8Array.from(
        new Uint8Array(await reply.arrayBuffer()),
      ).buffer;
    } else {
      this.response = this.responseText = await reply.text();
    }
    this.status = reply.status;
    this.responseHeaders = [...reply.headers];
  }
}
