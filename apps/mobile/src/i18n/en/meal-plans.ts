export const mealPlans = {};
