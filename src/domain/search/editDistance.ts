/** The number of insertions, deletions, substitutions and swaps of adjacent letters between two words. */
export const getEditDistance = (source: string, target: string): number => {
  let secondLastRow: number[] = [];
  let lastRow = Array.from({length: target.length + 1}, (_, column) => column);
  for (let row = 1; row <= source.length; row += 1) {
    const currentRow = [row];
    for (let column = 1; column <= target.length; column += 1) {
      const isSwap = source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      currentRow[column] = Math.min(
        (lastRow[column] ?? Infinity) + 1,
        (currentRow[column - 1] ?? Infinity) + 1,
        (lastRow[column - 1] ?? Infinity) + Number(source[row - 1] !== target[column - 1]),
        isSwap ? (secondLastRow[column - 2] ?? Infinity) + 1 : Infinity,
      );
    }
    secondLastRow = lastRow;
    lastRow = currentRow;
  }
  return lastRow[target.length] ?? 0;
};
