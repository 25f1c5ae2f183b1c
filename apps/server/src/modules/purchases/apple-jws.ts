// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../common/errors.js';

/** The SHA-256 fingerprint of Apple Root CA - G3. */
export const APPLE_ROOT_FINGERPRINT =
  '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

const CLOCK_SKEW_MS = 60_000;

const certificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);

type CertificateChain = z.infer<typeof chainSchema>;

/** Verifies a JWS of the App Store offline, and returns its payload parsed by `payloadSchema`. */
export async function verifyAppleJws<TPayload extends { signedDate: number }>(
  jws: string,
  payloadSchema: z.ZodType<TPayload>,
  rootFingerprint: string,
): Promise<TPayload> {
  try {
    const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    const payload = payloadSchema.parse(decodeJwt(jws));
    await verifyChain(chain, rootFingerprint, payload.signedDate);
    const leafKey = await importX509(chain[0].toString('pem'), 'ES256');
    await compactVerify(jws, leafKey, { algorithms: ['ES256'] });
    return payload;
  } catch (cause) {
    throw new ApiError('invalid_receipt', 'The JWS is malformed or not signed by Apple', { cause });
  }
}

async function verifyChain(
  chain: CertificateChain,
  rootFingerprint: string,
  signedDate: number,
): Promise<void> {
  const [leaf, intermediate, root] = chain;
  const isTrusted =
    Buffer.from(await root.getThumbprint('SHA-256')).toString('hex') === rootFingerprint &&
    (await isIssuedBy(intermediate, root)) &&
    (await isIssuedBy(leaf, intermediate)) &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
    intermediate.getExtension(INTERMEDIATE_EXTENSION_OID) !== null &&
    leaf.getExtension(LEAF_EXTENSION_OID) !== null &&
    chain.every((certificate) => isValidAt(certificate, signedDate));
  if (!isTrusted) throw new Error('x5c is not a valid App Store certificate chain');
}

async function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true })
  );
}

function isValidAt({ notBefore, notAfter }: X509Certificate, time: number): boolean {
  return notBefore.getTime() - CLOCK_SKEW_MS <= time && time <= notAfter.getTime() + CLOCK_SKEW_MS;
}
