export function isGermany(country: string): boolean {
  return /^(d|de|deu|deutschland|germany)$/i.test(country);
}
