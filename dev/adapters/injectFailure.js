const STATEMENT_PATTERNS = {
  database: /^PRAGMA/,
  // The app does not start without its settings.
  query: /^SELECT(?!.*settings)/,
  save: /^(INSERT|UPDATE|DELETE)/,
};

function throwSimulatedError(operationName) {
  throw new Error(`Simulated failure of ${operationName}`);
}

function createFailingConnection(connection, statementPattern) {
  function wrapMethod(methodName) {
    return async (statement, parameters) =>
      statementPattern.test(statement)
        ? throwSimulatedError(statement)
        : connection[methodName](statement, parameters);
  }

  return {
    execAsync: wrapMethod('execAsync'),
    getAllAsync: wrapMethod('getAllAsync'),
    runAsync: wrapMethod('runAsync'),
    closeAsync: () => connection.closeAsync(),
  };
}

/**
 * Returns a copy of `adapters` that puts the app in an error state. `failureName` is 'render' or a key
 * of STATEMENT_PATTERNS. With any other value, it returns `adapters`.
 */
export function injectFailure(adapters, failureName) {
  if (failureName === 'render') {
    // The tab bar reads this property while it renders.
    return Object.defineProperty({ ...adapters }, 'haptics', {
      get: () => throwSimulatedError('render'),
    });
  }

  const statementPattern = STATEMENT_PATTERNS[failureName];
  if (!statementPattern) {
    return adapters;
  }
  const openConnection = async () =>
    createFailingConnection(await adapters.sqlite.openConnection(), statementPattern);
  return { ...adapters, sqlite: { openConnection } };
}
