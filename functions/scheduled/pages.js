const PAGE_SIZE = 100;

/** The results of an ordered query, a page at a time, each as its record's address and fields. */
export async function* pagesOf(query) {
  for (let rest = query; rest;) {
    const { docs } = await rest.limit(PAGE_SIZE).get();
    yield docs.map((snapshot) => {
      const [, feedId, entity, id] = snapshot.ref.path.split('/');
      return { address: { feedId, entity, id }, record: snapshot.data() };
    });
    rest = docs.length === PAGE_SIZE && query.startAfter(docs.at(-1));
  }
}
