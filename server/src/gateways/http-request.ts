// Shorter than the app's 10 s timeout, so that a courier who asks for a code learns that SMS is unavailable.
const REQUEST_TIMEOUT_MS = 8_000;

/** Rejects unless the response is a 2xx. The error names `peerName`, because `url` can contain credentials. */
export async function sendHttpRequest(peerName: string, url: string | URL, options?: RequestInit): Promise<void> {
  const response = await fetch(url, {...options, redirect: 'manual', signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`${peerName} responded with status ${response.status}`);
  }
}
