/** Resolves to `granted` or to the code of the refusal. */
export function getOutcome(response) {
  return response.then(
    () => 'granted',
    (error) => error.code ?? error,
  );
}
