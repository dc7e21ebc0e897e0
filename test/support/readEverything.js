/** Every document under the database or under a document, by path. */
export async function readEverything(parent) {
  const found = {};
  for (const collection of await parent.listCollections()) {
    for (const snapshot of (await collection.get()).docs) found[snapshot.ref.path] = snapshot.data();
    // This also names documents that are gone, but have left subcollections behind.
    const refs = await collection.listDocuments();
    Object.assign(found, ...(await Promise.all(refs.map(readEverything))));
  }
  return found;
}
