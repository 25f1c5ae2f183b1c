import 'reflect-metadata';

import { randomUUID, webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

import {
  INTERMEDIATE_EXTENSION_OID,
  LEAF_EXTENSION_OID,
} from '../src/modules/purchases/apple-jws.js';

export const BUNDLE_ID = 'de.klarblatt.app';

const ASN1_NULL = new Uint8Array([5, 0]);
const DAY_MS = 24 * 60 * 60 * 1000;

type Authority = Awaited<ReturnType<typeof createCertificate>>;

async function createCertificate(
  name: string,
  issuer: { name: string; privateKey: webcrypto.CryptoKey } | null,
  { isCa, oid }: { isCa: boolean; oid?: string },
) {
  const algorithm = { name: 'ECDSA', namedCurve: isCa ? 'P-384' : 'P-256' };
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(algorithm, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + DAY_MS),
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { name, privateKey, certificate };
}

export async function createRoot() {
  const root = await createCertificate('Test Root', null, { isCa: true });
  const fingerprint = Buffer.from(await root.certificate.getThumbprint('SHA-256')).toString('hex');
  return { ...root, fingerprint };
}

/** Signs as the App Store does, under `root`. Each option breaks one rule of the chain. */
export async function createAppleSigner(
  root: Authority,
  {
    intermediateIssuer = root,
    isIntermediateCa = true,
    intermediateOid = INTERMEDIATE_EXTENSION_OID,
    leafOid = LEAF_EXTENSION_OID,
  } = {},
) {
  const intermediate = await createCertificate('Test Intermediate', intermediateIssuer, {
    isCa: isIntermediateCa,
    oid: intermediateOid,
  });
  const leaf = await createCertificate('Test Leaf', intermediate, { isCa: false, oid: leafOid });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  function signPayload(payload: object) {
    return new SignJWT({ signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.privateKey);
  }

  function signTransaction(fields = {}) {
    return signPayload({
      transactionId: randomUUID(),
      bundleId: BUNDLE_ID,
      productId: 'credits_5',
      type: 'Consumable',
      quantity: 1,
      environment: 'Production',
      ...fields,
    });
  }

  return { signPayload, signTransaction };
}
