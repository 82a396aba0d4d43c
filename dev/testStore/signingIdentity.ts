import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign, exportPKCS8, generateKeyPair, importPKCS8 } from 'jose';
import { X509Certificate as NodeCertificate } from 'node:crypto';

const JWS_ALGORITHM = 'ES256';
const ASN1_NULL = new Uint8Array([5, 0]);

export const CA_EXTENSION = new BasicConstraintsExtension(true, undefined, true);
export const INTERMEDIATE_EXTENSION = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const RECEIPT_SIGNING_EXTENSION = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

export type SigningIdentity = {
  /** Leaf, intermediate and root, as base64 DER. */
  certificateChain: string[];
  leafPrivateKey: string;
  rootFingerprint: string;
};

type CertifiedKey = { certificate: X509Certificate; privateKey: CryptoKey };

async function issueCertificate(
  commonName: string,
  extensions: Extension[],
  issuer?: CertifiedKey,
): Promise<CertifiedKey> {
  const { publicKey, privateKey } = await generateKeyPair(JWS_ALGORITHM, { extractable: true });
  const subject = `CN=Dayfern test store ${commonName}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2120-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions,
  });
  return { certificate, privateKey };
}

/** A chain with the structure of the App Store's, under a new root. */
export async function createSigningIdentity({
  intermediateExtensions = [CA_EXTENSION, INTERMEDIATE_EXTENSION],
  leafExtensions = [RECEIPT_SIGNING_EXTENSION],
} = {}): Promise<SigningIdentity> {
  const root = await issueCertificate('root', [CA_EXTENSION]);
  const intermediate = await issueCertificate('intermediate', intermediateExtensions, root);
  const leaf = await issueCertificate('leaf', leafExtensions, intermediate);
  return {
    certificateChain: [leaf, intermediate, root].map((key) => key.certificate.toString('base64')),
    leafPrivateKey: await exportPKCS8(leaf.privateKey),
    rootFingerprint: new NodeCertificate(root.certificate.toString('pem')).fingerprint256,
  };
}

export async function signTransaction(
  identity: SigningIdentity,
  transaction: object,
): Promise<string> {
  return new CompactSign(Buffer.from(JSON.stringify(transaction)))
    .setProtectedHeader({ alg: JWS_ALGORITHM, x5c: identity.certificateChain })
    .sign(await importPKCS8(identity.leafPrivateKey, JWS_ALGORITHM));
}
