import {
  type FoodCatalog,
  type Language,
  type Substitution,
  toFoodReference,
} from '@photo-calorie/domain';

interface SubstitutionNames {
  food: string;
  replacedFood: string;
}

export function getSubstitutionNames(
  { foodId, replacedFoodId }: Substitution,
  language: Language,
  catalog: FoodCatalog,
): SubstitutionNames {
  function getName(id: string): string {
    const food = catalog.findFood(id);
    return food ? toFoodReference(food).name[language] : id;
  }
  return { food: getName(foodId), replacedFood: getName(replacedFoodId) };
}
