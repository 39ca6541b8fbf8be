import { isIPv4, isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';
import { MINUTE } from './time';

const MAX_SENDERS = 100_000;

/** Counts senders a minute at a time, in memory only. A crowd too large to count starts the next minute early. */
export class FloodLimit {
  private readonly counts = new Map<string, number>();

  constructor(private readonly perMinute: number) {
    setInterval(() => this.counts.clear(), MINUTE).unref();
  }

  admits(sender: string): boolean {
    if (this.counts.size >= MAX_SENDERS) this.counts.clear();
    const count = (this.counts.get(sender) ?? 0) + 1;
    this.counts.set(sender, count);
    return count <= this.perMinute;
  }
}

/**
 * Whom a request counts against. Only what our own proxies appended to X-Forwarded-For is believed, since the sender
 * writes the rest. One subscriber holds a whole IPv6 /64.
 */
export function senderOf(peer: string, forwardedFor: string | undefined, proxies: number): string {
  const forwarded = proxies > 0 ? forwardedFor?.split(',').at(-proxies)?.trim() : undefined;
  // Some proxies add the port, and brackets with it.
  const address = forwarded?.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2') ?? peer;
  if (isIPv4(address)) return address;
  if (!isIPv6(address)) return peer;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}
