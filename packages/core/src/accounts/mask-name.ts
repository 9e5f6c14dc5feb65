/** A member's name as strangers see it: 김온샵 becomes 김*샵, and 이준 becomes 이*. */
export function maskName(name: string): string {
  const [first = '', ...others] = Array.from(name);
  const last = others.length > 1 ? others.at(-1) : undefined;
  return `${first}*${last ?? ''}`;
}
