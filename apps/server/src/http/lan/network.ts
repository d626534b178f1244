import { networkInterfaces } from 'node:os';
import type { FastifyBaseLogger } from 'fastify';
import multicastDns from 'multicast-dns';
import { addressMatcher } from '../../runtime/addresses';

export interface Network {
  address: string;
  /** Such as `192.168.1.20/24`. */
  range: string;
}

/** Containers, virtual machines and VPNs, which a phone is unlikely to share. */
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|utun|tun|wg|tailscale|zt)/i;
const MDNS_PORT = 5353;
const CHECK_EVERY_MS = 2000;
const NAME_LIFE_SECONDS = 60;
/** The most that RFC 6762 allows for a resolver that does not listen for changes. */
const ONE_SHOT_LIFE_SECONDS = 10;

/** The IPv4 networks that a server listening on `host` is on, the likeliest to hold a phone first. */
export function networksOf(host: string): Network[] {
  const onAll = host === '0.0.0.0' || host === '::';
  return Object.entries(networkInterfaces())
    .sort(([one], [other]) => Number(VIRTUAL.test(one)) - Number(VIRTUAL.test(other)))
    .flatMap(([, entries = []]) => entries)
    .filter(({ family, internal, address }) => family === 'IPv4' && !internal && (onAll || address === host))
    .map(({ address, cidr }) => ({ address, range: cidr ?? address }));
}

function answerOn({ address, range }: Network, name: string, log: FastifyBaseLogger): () => void {
  const isNeighbour = addressMatcher(range);
  const responder = multicastDns({ interface: address, bind: '0.0.0.0' });
  const records = (ttl: number, flush: boolean): multicastDns.ResponseOutgoingPacket => ({
    answers: [{ name, type: 'A', ttl, flush, data: address }],
    // Says that there is no IPv6 address, for which a phone would otherwise wait some seconds.
    additionals: [{ name, type: 'NSEC', ttl, flush, data: { nextDomain: name, rrtypes: ['A'] } }],
  });
  const announce = (): void => responder.respond(records(NAME_LIFE_SECONDS, true));
  responder.on('ready', announce);
  responder.on('error', (err) => log.warn({ err }, `${name} cannot be announced on ${address}`));
  responder.on('query', ({ id, questions }, asker) => {
    const ours = questions.filter((question) => question.name.toLowerCase() === name);
    if (ours.length === 0 || !isNeighbour(asker.address)) return;
    if (asker.port === MDNS_PORT) return announce();
    // Android asks as it would ask a DNS server, and hears only a direct answer.
    responder.respond({ id, questions: ours, ...records(ONE_SHOT_LIFE_SECONDS, false) }, asker);
  });
  return () => responder.destroy();
}

/** Answers for a `.local` name by multicast DNS, on networks as they come and go, until the result is called. */
export function announceName(name: string, host: string, log: FastifyBaseLogger): () => void {
  const answering = new Map<string, () => void>();
  function follow(networks: Network[]): void {
    for (const [range, stop] of answering) {
      if (networks.some((network) => network.range === range)) continue;
      stop();
      answering.delete(range);
    }
    for (const network of networks) {
      if (!answering.has(network.range)) answering.set(network.range, answerOn(network, name, log));
    }
  }
  follow(networksOf(host));
  const timer = setInterval(() => follow(networksOf(host)), CHECK_EVERY_MS);
  return () => {
    clearInterval(timer);
    follow([]);
  };
}
