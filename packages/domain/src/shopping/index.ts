export * from './create-shopping-lines.ts';
export * from './merge-shopping-lines.ts';
export { listProductAllergens } from './packaged-product.ts';
export * from './planned-shopping-lines.ts';
export {
  parseShoppingAmounts,
  replaceShoppingAmounts,
  type ShoppingAmount,
} from './shopping-amounts.ts';
export * from './shopping-line.ts';
export { createProductResolver } from './shopping-product.ts';
