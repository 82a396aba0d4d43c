import type { Timestamp } from '@dayfern/core/domain/time';
import type { BillingErrorCode } from '@dayfern/core/ports/accountCallables';
import { CallError } from '@dayfern/core/ports/callable';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { X509Certificate } from 'node:crypto';
import * as v from 'valibot';
import {
  assertReceipt,
  type ProductSettings,
  type VerifiedPurchase,
} from '../billing/verifiedPurchase';

/** `rootFingerprint` is the SHA-256 of the only trusted root, as colon-separated hexadecimal. */
export type AppStoreSettings = ProductSettings & { rootFingerprint: string };

// X509Certificate does not list extensions, so the OIDs are matched by their DER encoding.
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_OID = Buffer.from('060a2a864886f76364060201', 'hex');
/** 1.2.840.113635.100.6.11.1 */
const RECEIPT_SIGNING_OID = Buffer.from('060a2a864886f76364060b01', 'hex');

const certificateSchema = v.pipe(
  v.string(),
  v.transform((base64) => new X509Certificate(Buffer.from(base64, 'base64'))),
);
const chainSchema = v.strictTuple([certificateSchema, certificateSchema, certificateSchema]);
type CertificateChain = v.InferOutput<typeof chainSchema>;

const transactionSchema = v.object({
  originalTransactionId: v.string(),
  bundleId: v.string(),
  productId: v.string(),
  environment: v.picklist(['Production', 'Sandbox']),
  signedDate: v.number(),
  purchaseDate: v.number(),
  expiresDate: v.number(),
  revocationDate: v.optional(v.number()),
});
type SignedTransaction = v.InferOutput<typeof transactionSchema>;

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, instant: Timestamp): boolean {
  return Date.parse(validFrom) <= instant && instant <= Date.parse(validTo);
}

function verifyChain([leaf, intermediate, root]: CertificateChain, rootFingerprint: string): void {
  assertReceipt(root.fingerprint256 === rootFingerprint, 'x5c does not end in the trusted root');
  assertReceipt(
    isIssuedBy(intermediate, root) &&
      intermediate.ca &&
      intermediate.raw.includes(INTERMEDIATE_OID),
    'x5c has an invalid intermediate certificate',
  );
  assertReceipt(
    isIssuedBy(leaf, intermediate) && leaf.raw.includes(RECEIPT_SIGNING_OID),
    'x5c has an invalid leaf certificate',
  );
}

async function readSignedTransaction(
  token: string,
  rootFingerprint: string,
): Promise<SignedTransaction> {
  try {
    const chain = v.parse(chainSchema, decodeProtectedHeader(token).x5c);
    verifyChain(chain, rootFingerprint);

    const { payload } = await compactVerify(token, chain[0].publicKey, { algorithms: ['ES256'] });
    const transaction = v.parse(transactionSchema, JSON.parse(Buffer.from(payload).toString()));
    assertReceipt(
      chain.every((certificate) => isValidAt(certificate, transaction.signedDate)),
      'x5c has a certificate that is not valid at signedDate',
    );
    return transaction;
  } catch (error) {
    if (error instanceof CallError) throw error;
    throw new CallError<BillingErrorCode>(
      'invalidReceipt',
      'Token is malformed or has an invalid signature',
    );
  }
}

/** Verifies a StoreKit 2 signed transaction without contacting Apple. */
export async function verifyAppStoreReceipt(
  token: string,
  settings: AppStoreSettings,
): Promise<VerifiedPurchase> {
  const transaction = await readSignedTransaction(token, settings.rootFingerprint);
  const { bundleId, productId, environment, expiresDate, revocationDate } = transaction;
  assertReceipt(bundleId === settings.applicationId, `Unexpected bundleId "${bundleId}"`);
  assertReceipt(productId === settings.productId, `Unexpected productId "${productId}"`);
  assertReceipt(
    environment === 'Production' || settings.acceptsSandbox,
    `Unexpected environment "${environment}"`,
  );

  return {
    storeId: transaction.originalTransactionId,
    expiresAt: Math.min(expiresDate, revocationDate ?? expiresDate),
    effectiveAt: transaction.purchaseDate,
    attestedAt: transaction.signedDate,
  };
}
