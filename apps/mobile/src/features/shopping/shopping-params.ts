export type ShoppingParamList = {
  ShoppingList: undefined;
  Delivery: undefined;
};
