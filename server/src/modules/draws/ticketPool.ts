/**
 * The tickets still in a draw, laid out in the order of `ticketCounts`. A Fenwick tree
 * finds and removes a holder in O(log n), where a scan would make the whole draw O(n²).
 */
export function createTicketPool(ticketCounts: readonly number[]) {
  const size = ticketCounts.length;
  // Sums stay below 2^53, so these doubles are exact integers.
  const partialSums = new Float64Array(size + 1);
  const largestStep = 2 ** (31 - Math.clz32(size));
  let ticketCount = 0;

  function addTickets(holderIndex: number, amount: number): void {
    ticketCount += amount;
    for (let node = holderIndex + 1; node <= size; node += node & -node) {
      partialSums[node] = (partialSums[node] ?? 0) + amount;
    }
  }

  /** Removes every ticket of the holder of `ticketIndex`, and returns that holder's index. */
  function removeHolder(ticketIndex: number): number {
    let holderIndex = 0;
    let offset = ticketIndex;
    for (let step = largestStep; step >= 1; step /= 2) {
      const sum = partialSums[holderIndex + step] ?? Infinity;
      if (sum <= offset) {
        holderIndex += step;
        offset -= sum;
      }
    }
    addTickets(holderIndex, -(ticketCounts[holderIndex] ?? 0));
    return holderIndex;
  }

  ticketCounts.forEach((tickets, index) => addTickets(index, tickets));
  return {countTickets: () => ticketCount, removeHolder};
}
