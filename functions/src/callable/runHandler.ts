import type { AccountStatus } from '@dayfern/core/domain/account';
import { CallError, type Callable, type CallableResponse } from '@dayfern/core/ports/callable';
import { readOrCreateAccount } from '../account/accountDocument';
import type { ServerServices } from '../serverServices';
import { parseRequest } from './parseRequest';

export type IncomingCall = {
  uid: string | undefined;
  ipAddress: string;
  data: unknown;
  byteCount: number;
};

export type CallContext<Services> = {
  uid: string;
  ipAddress: string;
  account: AccountStatus;
  services: Services;
};

/** `account` is set when the handler changed the account document. */
export type HandlerResult<Reply> = { reply: Reply; account?: AccountStatus };

export interface Handler<Services, Request = unknown, Reply = unknown> {
  callable: Callable<Request, Reply>;
  handleRequest(request: Request, context: CallContext<Services>): Promise<HandlerResult<Reply>>;
}

export function defineHandler<Services, Request, Reply>(
  callable: Callable<Request, Reply>,
  handleRequest: (
    request: Request,
    context: CallContext<Services>,
  ) => Promise<HandlerResult<NoInfer<Reply>>>,
): Handler<Services, Request, Reply> {
  return { callable, handleRequest };
}

/** The checks common to every callable: signed in, valid request, account not deleted. */
export async function runHandler<Services extends ServerServices, Request, Reply>(
  handler: Handler<Services, Request, Reply>,
  services: Services,
  { uid, ipAddress, data, byteCount }: IncomingCall,
): Promise<CallableResponse<Reply>> {
  if (uid === undefined) throw new CallError('unauthenticated', 'Request has no ID token');

  const request = parseRequest(handler.callable, data, byteCount);
  const account = await readOrCreateAccount(services.firestore, uid);
  try {
    const result = await handler.handleRequest(request, { uid, ipAddress, account, services });
    return {
      reply: result.reply,
      account: result.account ?? account,
      serverTime: services.getNow(),
    };
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
    throw new CallError<string>(error.code, error.message, {
      account,
      serverTime: services.getNow(),
      ...error.details,
    });
  }
}
