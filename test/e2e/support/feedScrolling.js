/** Runs in the page: scrolls the last mounted card into view and returns the text of every mounted card. */
async function scrollToLastCard(cards) {
  const texts = cards.map((card) => card.textContent);
  cards.at(-1)?.scrollIntoView();
  await new Promise(globalThis.requestAnimationFrame);
  return texts;
}

const STALL_TIMEOUT_MS = 30_000;

/**
 * Scrolls the feed until `cardCount` distinct cards have been mounted. Returns their
 * `cardTexts` in order, and `mountedCounts`: the number mounted as each one appeared.
 */
export async function scrollFeedToEnd(page, cardCount) {
  const mountedCountByText = new Map();
  let lastProgressTime = Date.now();
  while (mountedCountByText.size < cardCount) {
    const texts = await page
      .getByTestId("deal-card")
      .evaluateAll(scrollToLastCard);
    for (const text of texts) {
      if (mountedCountByText.has(text)) continue;
      mountedCountByText.set(text, texts.length);
      lastProgressTime = Date.now();
    }
    if (Date.now() - lastProgressTime > STALL_TIMEOUT_MS)
      throw new Error(
        `The feed stalled after ${mountedCountByText.size} of ${cardCount} cards.`,
      );
  }
  return {
    cardTexts: [...mountedCountByText.keys()],
    mountedCounts: [...mountedCountByText.values()],
  };
}
