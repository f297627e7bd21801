// A set of callbacks that hear the same news.

export class Listeners<News = void> {
  readonly #listeners = new Set<(news: News) => unknown>();

  /** Returns how to stop listening. */
  add(listener: (news: News) => unknown): () => void {
    this.#listeners.add(listener);
    return () => {
      this.#listeners.delete(listener);
    };
  }

  call(news: News): void {
    [...this.#listeners].forEach(listener => listener(news));
  }

  clear(): void {
    this.#listeners.clear();
  }
}
