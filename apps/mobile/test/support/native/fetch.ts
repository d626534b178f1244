import http from 'node:http';
import { Platform } from 'react-native';

interface RequestOptions {
  method: string;
  headers: [string, string][];
  redirect: string;
}

const messages = new WeakMap<object, http.IncomingMessage>();

class NativeResponse {
  get status() {
    return messages.get(this)!.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(messages.get(this)!.headers).map(([name, value]) => [name, String(value)]);
  }

  async arrayBuffer() {
    const pieces: Buffer[] = [];
    try {
      for await (const piece of messages.get(this)!) pieces.push(piece);
    } catch (error) {
      // Kotlin marks the body as complete even after an error.
      if (Platform.OS === 'ios') throw error;
    }
    return new Uint8Array(Buffer.concat(pieces)).buffer;
  }

  addListener() {}
}

class NativeRequest {
  private request?: http.ClientRequest;

  constructor(private readonly response: NativeResponse) {}

  start(url: string, { method, headers, redirect }: RequestOptions, body: Uint8Array | null) {
    return new Promise<void>((resolve, reject) => {
      this.request = http.request(url, { method, headers: Object.fromEntries(headers), agent: false }, (message) => {
        messages.set(this.response, message);
        const { location } = message.headers;
        if (!location || redirect === 'manual') resolve();
        else if (redirect === 'error') reject(new Error("Redirect is not allowed when redirect mode is 'error'"));
        else resolve(this.start(new URL(location, url).href, { method, headers, redirect }, body));
      });
      this.request.on('error', (error) => reject(new Error(error.message))).end(body ? Buffer.from(body) : undefined);
    });
  }

  cancel() {
    this.request?.destroy(new Error('Fetch request has been canceled'));
  }
}

export const fetchModule = { NativeRequest, NativeResponse };
