/** The ids of the Firestore listeners that the page has open, going by what it has told the emulator. */
export function trackListeners(page) {
  const targetIds = new Set();
  page.on('domcontentloaded', () => targetIds.clear());
  page.on('response', (response) => {
    if (!response.url().includes('/Listen/channel')) return;
    for (const [name, message] of new URLSearchParams(response.request().postData() ?? '')) {
      if (!name.endsWith('__data__')) continue;
      const { addTarget, removeTarget } = JSON.parse(message);
      if (addTarget) targetIds.add(addTarget.targetId);
      else targetIds.delete(removeTarget);
    }
  });
  return targetIds;
}
