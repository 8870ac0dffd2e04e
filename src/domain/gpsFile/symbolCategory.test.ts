import { POINT_CATEGORIES } from '../point';
import { EXPORT_SYMBOLS, getSymbolCategory } from './symbolCategory';

test.each([
  ['TREE STAND', 'stand'],
  ['ground-blind.png', 'stand'],
  ['Food Plot', 'feeder'],
  ['car-24', 'parking'],
  ['Truck Stop', 'other'],
  ['Trail Camera', 'other'],
  ['Game Trail', 'trail'],
  ['tourism_camp_site', 'camp'],
])('the symbol %s is the category %s', (symbol, category) => {
  expect(getSymbolCategory([symbol])).toBe(category);
});

test.each(POINT_CATEGORIES)('the exported symbol of %s maps back to it', category => {
  expect(getSymbolCategory([EXPORT_SYMBOLS[category]])).toBe(category);
});
