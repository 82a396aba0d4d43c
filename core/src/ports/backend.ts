import type { CallableResponse } from './callable';

export interface Backend {
  /**
   * Signs in anonymously if no user is signed in, then invokes the function. Rejects only with
   * CallError: `offline` when the server does not answer, `timeout` after `timeoutMs`.
   */
  callFunction(
    functionName: string,
    request: unknown,
    timeoutMs: number,
  ): Promise<CallableResponse<unknown>>;

  /** Whether the Dayfern server answers. It sends no user data and does not sign in. */
  checkConnection(): Promise<boolean>;
}
