import type { BrowserContext } from '@playwright/test';

const NETWORK_URL = /^(?:http|ws)s?:/;

/** Notes what no page may do: reach for a host that is not the test's, or throw. */
export class PageGuard {
  private readonly allowedHosts = new Set<string>();
  private readonly requested = new Set<string>();
  private readonly faults: string[] = [];

  /** Lets pages request a server that the test set up itself, such as a proxy. */
  allow(url: string) {
    this.allowedHosts.add(new URL(url).host);
  }

  async watch(context: BrowserContext) {
    context.on('request', (request) => this.noteRequest(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => this.noteRequest(socket.url())));
    context.on('weberror', (event) => this.faults.push(`Uncaught: ${event.error().stack}`));
    // The content policy stops some requests before they are made. A phone has no such policy.
    await context.exposeFunction('noteBlockedRequest', (url: string) => this.noteRequest(url));
    await context.addInitScript(
      `addEventListener('securitypolicyviolation', (event) => noteBlockedRequest(event.blockedURI))`,
    );
  }

  /** What went wrong since the last call. */
  takeProblems() {
    const strangers = [...this.requested].filter((host) => !this.allowedHosts.has(host));
    this.requested.clear();
    return [...strangers.map((host) => `Request to ${host}`), ...this.faults.splice(0)];
  }

  private noteRequest(url: string) {
    if (NETWORK_URL.test(url)) this.requested.add(new URL(url).host);
  }
}
