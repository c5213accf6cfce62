/** Counts uses per key in fixed windows, and forgets every key when a window ends. */
export const createQuota = (limit: number, windowMs: number): ((key?: string) => boolean) => {
  const uses = new Map<string, number>();
  let current = 0;
  return (key = '') => {
    const window = Math.floor(Date.now() / windowMs);
    if (window !== current) uses.clear();
    current = window;
    const used = (uses.get(key) ?? 0) + 1;
    uses.set(key, used);
    return used <= limit;
  };
};
