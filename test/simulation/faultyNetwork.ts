import type { SeededRandom } from '@/test/support/seededRandom';
import type { Journal } from './journal';

const FAULT_PROBABILITY = 0.12;
const FAULTS = ['request lost', 'request delayed', 'request repeated', 'reply lost'] as const;

/** The path from the devices to the test server. It records every reply in `journal`, even one that it then drops. */
export class FaultyNetwork {
  isReliable = false;
  private readonly delayedRequests: { url: string; options: RequestInit }[] = [];

  constructor(
    readonly serverUrl: string,
    private readonly random: SeededRandom,
    private readonly journal: Journal
  ) {}

  async sendRequest(url: string, options: RequestInit): Promise<Response> {
    if (this.isReliable || !this.random.nextBoolean(FAULT_PROBABILITY)) return this.deliverRequest(url, options);

    const fault = this.random.pickItem(FAULTS);
    this.journal.countEvent(fault);
    if (fault === 'request repeated') {
      await this.deliverRequest(url, options);
      return this.deliverRequest(url, options);
    }
    if (fault === 'request delayed') this.delayedRequests.push({ url, options });
    if (fault === 'reply lost') await this.deliverRequest(url, options);
    throw new TypeError(fault);
  }

  /** Delivers the requests whose senders have timed out and may have sent the same mutations again. */
  async deliverDelayedRequests() {
    for (const { url, options } of this.delayedRequests.splice(0)) await this.deliverRequest(url, options);
  }

  private async deliverRequest(url: string, { method, headers, body }: RequestInit): Promise<Response> {
    const response = await fetch(url, { method, headers, body });
    const text = await response.text();
    const { pathname } = new URL(url);
    this.journal.countEvent('request delivered');
    if (response.status >= 500) this.journal.failures.push(`${method} ${pathname} returned status ${response.status}`);
    if (pathname === '/mutations' && response.ok)
      this.journal.recordResults(JSON.parse(String(body)).mutations, JSON.parse(text).results);
    return new Response(text, { status: response.status });
  }
}
