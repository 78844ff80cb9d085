import type { Random } from './Random';

const FAULT_PERCENT = 15;
const FAULT_TYPES = ['dropRequest', 'dropResponse', 'repeatRequest', 'delayRequest', 'repeatRequestLater'] as const;
const DELAYED_DELIVERY_PERCENT = 20;

/** Drops, repeats and reorders the requests of all devices. */
export class FaultyNetwork {
  hasFaults = false;
  readonly faultCounts = new Map(FAULT_TYPES.map(type => [type, 0]));
  /** One line for each response with a 5xx status, whether or not a device received it. */
  readonly serverErrors: string[] = [];
  private readonly delayedRequests: Request[] = [];

  constructor(private readonly random: Random) {}

  async sendRequest(request: Request): Promise<Response> {
    if (!this.hasFaults) return this.deliverRequest(request);
    if (this.random.drawBoolean(DELAYED_DELIVERY_PERCENT)) await this.deliverDelayedRequests();
    if (!this.random.drawBoolean(FAULT_PERCENT)) return this.deliverRequest(request);
    const type = this.random.drawItem(FAULT_TYPES);
    this.faultCounts.set(type, (this.faultCounts.get(type) ?? 0) + 1);
    return this.injectFault(type, request);
  }

  async deliverDelayedRequests(): Promise<void> {
    await Promise.allSettled(this.delayedRequests.splice(0).map(request => this.deliverRequest(request)));
  }

  private async injectFault(type: (typeof FAULT_TYPES)[number], request: Request): Promise<Response> {
    switch (type) {
      case 'dropRequest':
        throw new TypeError('The request was dropped');
      case 'dropResponse':
        await this.deliverRequest(request);
        throw new TypeError('The response was dropped');
      case 'delayRequest':
        this.delayedRequests.push(request);
        throw new TypeError('The request was delayed past its timeout');
      case 'repeatRequestLater':
        this.delayedRequests.push(request.clone());
        return this.deliverRequest(request);
      case 'repeatRequest':
        return (await Promise.all([this.deliverRequest(request.clone()), this.deliverRequest(request)]))[1];
    }
  }

  /** Reads the whole body, so that a discarded response releases its connection. */
  private async deliverRequest(request: Request): Promise<Response> {
    const response = await fetch(request);
    const body = await response.text();
    if (response.status >= 500) this.serverErrors.push(`${request.url} answered ${response.status}: ${body}`);
    return new Response(body || null, response);
  }
}
