/** Formats a share from 0 to 1. Only exactly none reads `0%`, and only exactly all reads `100%`. */
export function formatShare(share: number): string {
  const percent = Math.round(share * 100);
  if (percent === 0 && share > 0) return "<1%";
  return `${percent === 100 && share < 1 ? 99 : percent}%`;
}
