/** Serializers list what is logged, so tokens, client addresses and records stay out. */
export function createLoggerOptions(level) {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      res: (reply) => ({ statusCode: reply.statusCode }),
      // A PostgreSQL error's other properties can quote the failing row.
      err: (error) => ({ type: error.name, code: error.code, stack: error.stack }),
    },
  };
}
