const LEADING_PHRASES = [
  'etwas|ein wenig|wenig|ein bisschen|ein paar|einige|reichlich|evtl\\.?|eventuell|ggf\\.?',
  'some|a little|a bit of|a few|few|a couple of|plenty of',
].join('|');

const PURPOSES_DE = [
  '(?:an|aus)?braten|(?:aus)?backen|fritt?ieren|kochen|(?:ein|aus)?fetten|ausrollen|wenden',
  'bestreuen|bestäuben|bestreichen|beträufeln|garnieren|verzieren|dekorieren|servieren',
  'anrichten|abschmecken|würzen|binden|ablöschen',
].join('|');

const PURPOSES_EN = [
  '(?:deep[ -]|shallow[ -]|pan[ -])?frying|cooking|greasing|brushing|drizzling|dusting',
  'sprinkling|rolling|serving|garnish(?:ing)?|topping|decoration|the (?:pan|tin)',
].join('|');

const PHRASES = [
  'n\\. ?b\\.?|nach (?:belieben|bedarf|geschmack|wunsch)|optional|als deko',
  `zum (?:${PURPOSES_DE})|zur (?:deko|dekoration|garnitur)`,
  'für (?:die (?:form|pfanne|arbeitsfläche|deko)|das (?:back)?blech)',
  '(?:or |or more |plus more |plus extra )?(?:to taste|as needed|as required|if needed|if desired)',
  `(?:plus more |plus extra )?(?:to (?:serve|garnish|decorate)|for (?:${PURPOSES_EN}))`,
].join('|');

const CONDITIONS =
  'evtl\\.?|eventuell|ggf\\.?|optional|n\\. ?b\\.?|nach \\p{L}+|(?:as|if) (?:needed|required|desired)';
const QUALIFIERS =
  'frei|free|vegan|vegetari(?:sch|an)|pflanzlich|plant-based|decaf|(?:ohne|without) \\p{L}{1,20}';

/** Beside a qualifier, "optional" is no amount, and must stay: "pasta (gluten-free if needed)". */
const QUALIFIER_CONDITION = [
  `(?:${CONDITIONS}) (?:\\p{L}{1,20}[ -]?)?(?:${QUALIFIERS})`,
  `(?:${CONDITIONS}): [\\p{L}-]{0,20}(?:${QUALIFIERS})(?:\\)|$)`,
  `(?<=(?:${QUALIFIERS})\\p{L}{0,2},? \\(?)(?:${CONDITIONS})`,
].join('|');

const VAGUE_AMOUNT = new RegExp(
  `(?<![\\p{L}-])(?!${QUALIFIER_CONDITION})(?:^(?:${LEADING_PHRASES})|${PHRASES})(?![\\p{L}-]):?`,
  'giu',
);

/** Lists the phrases that stand in for an amount, such as "etwas", "to taste" and "zum Braten". */
export function listVagueAmounts(text: string): string[] {
  return text.match(VAGUE_AMOUNT) ?? [];
}

export function removeVagueAmounts(text: string): string {
  return text.replace(VAGUE_AMOUNT, '');
}

/** Returns the vague amount with which `text` starts, or an empty string. */
export function getLeadingVagueAmount(text: string): string {
  const [phrase = ''] = listVagueAmounts(text);
  return text.startsWith(phrase) ? phrase : '';
}
