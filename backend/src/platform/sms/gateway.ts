export interface SmsGateway {
  /** Rejects if the message was not accepted. */
  send(message: { to: string; text: string }): Promise<void>;
}

// Well inside the app's own timeout, so that it hears why the code did not come.
const WEBHOOK_TIMEOUT_MS = 8000;

export function webhookGateway(address: string): SmsGateway {
  const url = new URL(address);
  const headers = new Headers({ 'content-type': 'application/json' });
  // fetch refuses a URL that holds credentials.
  if (url.username || url.password) {
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = url.password = '';
  }
  return {
    async send(message) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify(message),
        // Following one would turn the POST into a GET, and a lost message into a success.
        redirect: 'error',
        signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}

/** For a try-out. It leaves the number out, since a terminal's output is often kept as a log. */
export const terminalGateway = (print: (line: string) => void): SmsGateway => ({
  send({ text }) {
    print(`SMS: ${text}`);
    return Promise.resolve();
  },
});
