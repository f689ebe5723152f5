/** Returns `[{ publisher, titles }]`, in the order of each publisher's first source. */
export function groupSourcesByPublisher(sources) {
  const publishers = new Set(sources.map((source) => source.publisher));
  return [...publishers].map((publisher) => ({
    publisher,
    titles: sources
      .filter((source) => source.publisher === publisher)
      .map((source) => source.title),
  }));
}
