interface SerialRunner {
  /** Starts `operation` once every earlier one has settled. */
  run(operation: () => Promise<void>): Promise<void>;
}

export function createSerialRunner(): SerialRunner {
  let lastOperation = Promise.resolve();
  return {
    run(operation) {
      lastOperation = lastOperation.then(operation, operation);
      return lastOperation;
    },
  };
}
