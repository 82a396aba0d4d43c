import type { GenericSchema } from 'valibot';
import type { AccountStatus } from '../domain/account';
import type { Timestamp } from '../domain/time';

/** The contract of one callable function, shared by the app and the server. */
export interface Callable<Request, Reply> {
  /** Firebase deploys the function as `${group}-${name}`. */
  group: 'companion' | 'account';
  name: string;
  /** Built from strict objects, so that unknown keys are refused. */
  requestSchema: GenericSchema<unknown, Request>;
  replySchema: GenericSchema<unknown, Reply>;
  maxRequestBytes: number;
}

/** Infers `Request` and `Reply` from the schemas. */
export function defineCallable<Request, Reply>(
  callable: Callable<Request, Reply>,
): Callable<Request, Reply> {
  return callable;
}

/** Sent with every reply and refusal, so the app needs no request to keep its copy current. */
export type ServerState = {
  account: AccountStatus;
  /** When `account` was read, which can be long before the reply. */
  serverTime: Timestamp;
};

export type CallableResponse<Reply> = ServerState & { reply: Reply };

/** Failures of any callable. A contract file declares the codes particular to its callables. */
export type CommonErrorCode =
  | 'offline'
  | 'timeout'
  | 'notConfigured'
  | 'unauthenticated'
  | 'accountDeleted'
  | 'sessionRevoked'
  | 'invalidRequest'
  | 'requestTooLarge'
  | 'rateLimited'
  | 'internal';

export type CallErrorDetails = Partial<ServerState> & {
  retryAfterSeconds?: number;
  remainingAttempts?: number;
};

/** A typed refusal. A handler throws it, and the app's backend adapter rethrows it. */
export class CallError<Code extends string = CommonErrorCode> extends Error {
  override readonly name = 'CallError';
  readonly code: Code;
  readonly details: CallErrorDetails;

  constructor(code: NoInfer<Code>, message: string, details: CallErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
