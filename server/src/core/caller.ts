/** The signed-in user who made a request. */
export interface Caller {
  userId: string;
  /** Identifies the session. */
  tokenHash: string;
  idempotency?: { key: string; requestHash: string; isRefusalFinal: boolean };
}

declare module "fastify" {
  interface FastifyRequest {
    /** Set on signed-in routes. */
    caller: Caller;
  }
}
