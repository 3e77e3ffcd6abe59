/** Gives UUIDs that count up. Sources with different `series` never give the same one. */
export function countingIds(series = 0): () => string {
  let count = 0;
  return () => {
    count += 1;
    return `${String(series).padStart(8, '0')}-0000-4000-8000-${String(count).padStart(12, '0')}`;
  };
}
