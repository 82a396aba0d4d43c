import { memoizeLatest } from '@dayfern/core/logic/memoize';
import { CallError } from '@dayfern/core/ports/callable';
import {
  onCall,
  type CallableOptions,
  type CallableRequest,
  type HttpsFunction,
} from 'firebase-functions/https';
import { toCaller } from '../account/caller';
import type { ServerServices } from '../serverServices';
import { getCallerAddress } from './callerAddress';
import { isDecodable } from './isDecodable';
import { runHandler, type Handler, type IncomingCall } from './runHandler';
import { toHttpsError } from './toHttpsError';

// Well above the model timeout: a function killed at this limit cannot refund the use.
const FUNCTION_TIMEOUT_SECONDS = 120;

const LARGE_REQUEST_BYTES = 2 ** 20;
// By default one instance serves 80 requests in 256 MiB, which a few recordings would exhaust.
const LARGE_REQUEST_OPTIONS: CallableOptions = { memory: '1GiB', concurrency: 10 };

function toIncomingCall({ auth, data, rawRequest }: CallableRequest): IncomingCall {
  return {
    caller: auth && toCaller(auth.token),
    ipAddress: getCallerAddress(rawRequest.get('x-forwarded-for'), rawRequest.ip),
    data,
    byteCount: rawRequest.rawBody.length,
  };
}

function refuseUndecodableRequests(
  functionName: string,
  httpsFunction: HttpsFunction,
): HttpsFunction {
  function handleRequest(...[request, response]: Parameters<HttpsFunction>): void | Promise<void> {
    if (isDecodable(request.body)) return httpsFunction(request, response);
    const error = toHttpsError(
      functionName,
      new CallError('invalidRequest', 'Request is nested too deeply or has an @type key'),
    );
    response.status(error.httpErrorCode.status).json({ error });
  }
  // Deployment reads the trigger and the options from the function's properties.
  return Object.assign(handleRequest, httpsFunction);
}

/** Function name to function. `createServices` runs on the first call, not during deployment. */
export function createCallableFunctions<Services extends ServerServices>(
  handlers: readonly Handler<Services>[],
  createServices: () => Services,
): Record<string, HttpsFunction> {
  const getServices = memoizeLatest(createServices);

  function createFunction(handler: Handler<Services>): HttpsFunction {
    const { name, maxRequestBytes } = handler.callable;
    const options = {
      timeoutSeconds: FUNCTION_TIMEOUT_SECONDS,
      ...(maxRequestBytes > LARGE_REQUEST_BYTES && LARGE_REQUEST_OPTIONS),
    };
    const callableFunction = onCall(options, async (request) => {
      try {
        return await runHandler(handler, getServices(), toIncomingCall(request));
      } catch (error) {
        throw toHttpsError(name, error);
      }
    });
    return refuseUndecodableRequests(name, callableFunction);
  }

  return Object.fromEntries(
    handlers.map((handler) => [handler.callable.name, createFunction(handler)]),
  );
}
