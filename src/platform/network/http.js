const TIMEOUT_MS = 15_000;

export const http = {
  async request({method, url, headers, body}) {
    // React Native has no AbortSignal.timeout.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(url, {
        method,
        headers,
        body,
        credentials: 'omit',
        signal: controller.signal,
      });
      return {status: response.status, body: await response.text()};
    } finally {
      clearTimeout(timer);
    }
  },
};
