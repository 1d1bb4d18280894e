export type ShoppingParamList = {
  ShoppingList: undefined;
};
