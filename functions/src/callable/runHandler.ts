import type { AccountStatus } from '@dayfern/core/domain/account';
import { CallError, type Callable, type CallableResponse } from '@dayfern/core/ports/callable';
import { readOrCreateAccount } from '../account/accountDocument';
import type { Caller } from '../account/caller';
import type { ServerServices } from '../serverServices';
import { addErrorDetails } from './addErrorDetails';
import { parseRequest } from './parseRequest';

export type IncomingCall = {
  caller: Caller | undefined;
  ipAddress: string;
  data: unknown;
  byteCount: number;
};

type SignedInCall<Services> = Caller & { ipAddress: string; services: Services };

export type CallContext<Services> = SignedInCall<Services> & { account: AccountStatus };

export interface Handler<Services, Request = unknown, Reply = unknown> {
  callable: Callable<Request, Reply>;
  /** Must refuse a deleted account and a revoked session, as `defineHandler` does. */
  handleRequest(request: Request, call: SignedInCall<Services>): Promise<CallableResponse<Reply>>;
}

/** Reads the account first. `createReply` returns `account` only if it changed the document. */
export function defineHandler<Services extends ServerServices, Request, Reply>(
  callable: Callable<Request, Reply>,
  createReply: (
    request: Request,
    context: CallContext<Services>,
  ) => Promise<{ reply: NoInfer<Reply>; account?: AccountStatus }>,
): Handler<Services, Request, Reply> {
  return {
    callable,
    async handleRequest(request, call) {
      const { firestore, getNow } = call.services;
      const state = { account: await readOrCreateAccount(firestore, call), serverTime: getNow() };
      try {
        const { reply, account } = await createReply(request, { ...call, account: state.account });
        return account ? { reply, account, serverTime: getNow() } : { reply, ...state };
      } catch (error) {
        throw addErrorDetails(error, state);
      }
    },
  };
}

/** The entry of every callable. Refuses a caller that is not signed in, and an invalid request. */
export async function runHandler<Services extends ServerServices, Request, Reply>(
  handler: Handler<Services, Request, Reply>,
  services: Services,
  { caller, ipAddress, data, byteCount }: IncomingCall,
): Promise<CallableResponse<Reply>> {
  if (!caller) throw new CallError('unauthenticated', 'Request has no valid ID token');

  const request = parseRequest(handler.callable, data, byteCount);
  return handler.handleRequest(request, { ...caller, ipAddress, services });
}
