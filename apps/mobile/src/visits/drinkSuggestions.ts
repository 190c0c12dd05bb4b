import { foldText } from '@/lib/text';

const COMMON_DRINKS = [
  'Flat white',
  'Espresso',
  'Filter',
  'Cortado',
  'Latte',
  'Cappuccino',
  'Americano',
  'Cold brew',
  'Matcha',
  'Tea',
];

/** Returns `ownDrinks`, then the common drinks that are not among them. */
export function listDrinkSuggestions(ownDrinks: readonly string[]): string[] {
  const ownKeys = new Set(ownDrinks.map(foldText));
  return [...ownDrinks, ...COMMON_DRINKS.filter((drink) => !ownKeys.has(foldText(drink)))];
}
