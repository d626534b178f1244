import 'reflect-metadata';
import { createECDH, createHash, webcrypto } from 'node:crypto';
import { DAY_MS } from '@clinic-photos/domain';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import type { Storage } from '../../storage';
import { deriveKey } from '../../storage/crypto/keyring';
import { addressMatcher } from '../../runtime/addresses';
import type { TlsPair } from '../tls';

const P256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const NOTE = 'lan-authority';
const PRIVATE_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '100.64.0.0/10', '127.0.0.0/8'];
const isPrivate = addressMatcher(PRIVATE_RANGES.join());
// Fixed, so that a clock that was wrong at the first start does no lasting harm.
const AUTHORITY_LIFE = { notBefore: new Date('2025-01-01'), notAfter: new Date('2049-12-31') };
/** Each way from the time of issue, for a phone whose clock is off. iOS allows 825 days in all. */
const LEAF_MARGIN_MS = 190 * DAY_MS;
const FOR_SERVERS = new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

/** The clinic's own certificate authority, which can vouch for this server's name and for private addresses alone. */
export interface Authority {
  hostname: string;
  title: string;
  pem: string;
  /** SHA-256, as pairs of hexadecimal digits. */
  fingerprint: string[];
  issue(addresses: string[], now: number): Promise<TlsPair>;
}

async function keyPairFrom(secret: Buffer): Promise<webcrypto.CryptoKeyPair> {
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(secret);
  const point = curve.getPublicKey();
  const [x, y, d] = [point.subarray(1, 33), point.subarray(33), secret].map((part) => part.toString('base64url'));
  const jwk = { kty: 'EC', crv: 'P-256', x, y };
  return {
    publicKey: await webcrypto.subtle.importKey('jwk', jwk, P256, true, ['verify']),
    privateKey: await webcrypto.subtle.importKey('jwk', { ...jwk, d }, P256, false, ['sign']),
  };
}

/** Both kinds of name are listed, since a kind that is left out is not limited at all. */
function constraintsFor(hostnames: string[]): x509.Extension {
  const names = [...hostnames.map((dNSName) => ({ dNSName })), ...PRIVATE_RANGES.map((iPAddress) => ({ iPAddress }))];
  const permittedSubtrees = new GeneralSubtrees(
    names.map((name) => new GeneralSubtree({ base: new GeneralName(name) })),
  );
  return new x509.Extension(
    id_ce_nameConstraints,
    true,
    AsnConvert.serialize(new NameConstraints({ permittedSubtrees })),
  );
}

/**
 * The name and the key follow from the master key, and the key is never written down. A server that is restored on
 * another machine is therefore the one that the phones, and the unsent photos on them, already know.
 */
export async function openAuthority({ blobs, keys: { lan } }: Pick<Storage, 'blobs' | 'keys'>): Promise<Authority> {
  const id = deriveKey(lan, 'name').toString('hex', 0, 3);
  const hostname = `clinic-${id}.local`;
  const hostnames = [hostname, 'localhost'];
  const title = `Clinic Photo Records ${id}`;
  const keys = await keyPairFrom(deriveKey(lan, 'authority'));

  // No two signatures are alike, so the certificate is kept for the sake of its fingerprint.
  async function kept(): Promise<x509.X509Certificate | null> {
    const note = await blobs.getNote(NOTE);
    try {
      const certificate = new x509.X509Certificate(String(note));
      return (await certificate.verify({ publicKey: keys.publicKey, signatureOnly: true })) ? certificate : null;
    } catch {
      return null;
    }
  }

  async function create(): Promise<x509.X509Certificate> {
    const certificate = await x509.X509CertificateGenerator.createSelfSigned({
      name: `CN=${title}`,
      keys,
      signingAlgorithm: P256,
      ...AUTHORITY_LIFE,
      extensions: [
        new x509.BasicConstraintsExtension(true, 0, true),
        new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
        FOR_SERVERS,
        constraintsFor(hostnames),
        await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      ],
    });
    await blobs.putNote(NOTE, Buffer.from(certificate.toString('pem')));
    return certificate;
  }

  const root = (await kept()) ?? (await create());
  return {
    hostname,
    title,
    pem: `${root.toString('pem')}\n`,
    fingerprint: createHash('sha256').update(Buffer.from(root.rawData)).digest('hex').toUpperCase().match(/../g) ?? [],
    async issue(addresses, now) {
      const leafKeys = await webcrypto.subtle.generateKey(P256, true, ['sign', 'verify']);
      const leaf = await x509.X509CertificateGenerator.create({
        subject: `CN=${hostname}`,
        issuer: root.subject,
        publicKey: leafKeys.publicKey,
        signingKey: keys.privateKey,
        signingAlgorithm: P256,
        notBefore: new Date(now - LEAF_MARGIN_MS),
        notAfter: new Date(now + LEAF_MARGIN_MS),
        extensions: [
          new x509.BasicConstraintsExtension(false, undefined, true),
          new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
          FOR_SERVERS,
          await x509.AuthorityKeyIdentifierExtension.create(keys.publicKey),
          new x509.SubjectAlternativeNameExtension([
            ...hostnames.map((value) => ({ type: 'dns' as const, value })),
            // One address outside the constraints would void the whole certificate.
            ...['127.0.0.1', ...addresses.filter(isPrivate)].map((value) => ({ type: 'ip' as const, value })),
          ]),
        ],
      });
      const key = x509.PemConverter.encode(
        await webcrypto.subtle.exportKey('pkcs8', leafKeys.privateKey),
        'PRIVATE KEY',
      );
      return { cert: leaf.toString('pem'), key };
    },
  };
}
