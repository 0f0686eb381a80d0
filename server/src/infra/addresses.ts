const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The origins that this server answers to. They are known once it listens. */
export class Addresses {
  private readonly origins: URL[] = [];

  constructor(private readonly publicUrl?: string) {
    if (publicUrl) this.add(publicUrl);
  }

  add(origin: string): void {
    this.origins.push(new URL(origin));
  }

  /** A foreign name that resolves to us is how a web page would reach a home server (DNS rebinding). */
  isOurs(hostname: string): boolean {
    const name = hostname.toLowerCase();
    return LOOPBACK_NAMES.includes(name) || this.origins.some(origin => origin.hostname === name);
  }

  /** Where links in mail to other people lead: as far out as the server can be reached. */
  get outermost(): string {
    return this.publicUrl ?? (this.origins[1] ?? this.origins[0]).origin;
  }

  /** Where links for this caller lead: always an origin of ours, never the Host header as it was sent. */
  originFor(host: string): string {
    const known = this.origins.find(origin => origin.host === host.toLowerCase());
    return this.publicUrl ?? (known ?? this.origins[0]).origin;
  }
}
