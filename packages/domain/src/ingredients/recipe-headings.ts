const HEADINGS = [
  '(?:(?:zutaten|ingredients) )?(?:für|for) \\d{1,3} (?:personen|portionen|stück|people|servings)',
  'für (?:den|die|das) \\p{L}[\\p{L}-]*',
  'for the \\p{L}+',
  'for the [\\p{L} -]{1,30}(?=:$)',
  'zum \\p{L}+en|to (?:serve|garnish|finish)|for (?:serving|garnish|topping)',
  'zutaten|ingredients|außerdem|ausserdem|optional',
  // Without a colon, these are foods.
  '(?:teig|boden|füllung|belag|guss|deko|sauce|soße|dressing|marinade|toppings?|dough|filling|garnish)(?=:$)',
].join('|');

const HEADING = new RegExp(`^[#* ]{0,6}(?:${HEADINGS})(?::\\**|\\**$)`, 'iu');

/** Removes a heading such as "Für den Teig:", which is the whole line or precedes an ingredient. */
export function removeHeading(line: string): string {
  return line.replace(HEADING, '').trim();
}
