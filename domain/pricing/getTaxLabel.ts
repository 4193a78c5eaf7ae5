export function getTaxLabel(taxName: string): string {
  return taxName.trim() || 'Tax';
}
