export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Returns text such as "1 stamp" or "1,200 stamps". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}
