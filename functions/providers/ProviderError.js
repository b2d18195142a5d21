/** An external service did not answer, or its answer is unusable. */
export class ProviderError extends Error {
  constructor(message) {
    super(message);
    this.name = 'ProviderError';
  }
}
