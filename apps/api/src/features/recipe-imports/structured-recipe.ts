import { type } from 'arktype';
import type { ParsedRecipe } from '../../adapters/vision-model/parse-recipe.ts';
import { convertHtmlToText } from './clean-text.ts';
import { parseJson } from './parse-json.ts';
import { listStatedServings } from './stated-servings.ts';

const MAX_BLOCK_COUNT = 3;
const MAX_BLOCK_LENGTH = 300_000;
const MAX_NESTING_DEPTH = 8;
const MAX_PROPERTY_LENGTH = 20_000;
const JSON_LD_START_TAG = /<script\b[^<>]{0,300}ld(?:\+|&#x2B;)json[^<>]{0,300}>/i;
const INGREDIENTS_KEY = /"(?:recipeIngredient|ingredients)"/;
const ISO_DURATION = /^P(?:(\d)D)?T(?:(\d{1,2})H)?(?:(\d{1,4})M)?/;
const RECIPE_TYPE = /(?:^|[/:])Recipe$/;

const nodeSchema = type('Record<string, unknown>');
type JsonLdNode = typeof nodeSchema.infer;

export interface StructuredRecipe extends ParsedRecipe {
  durationMinutes: number | null;
}

/** Builds no DOM: any host can serve this page, and deep nesting takes a parser quadratic time. */
function listJsonLdBlocks(html: string): unknown[] {
  const blocks = html
    .split(/<\/script>/i)
    .map((part) => part.split(JSON_LD_START_TAG, 2)[1] ?? '')
    .filter((json) => json.length <= MAX_BLOCK_LENGTH && INGREDIENTS_KEY.test(json))
    .slice(0, MAX_BLOCK_COUNT);
  // Templates often leave raw line breaks in strings, which JSON forbids.
  return blocks.map((json) => parseJson(json.replace(/[\n\r\t]+/g, ' ')));
}

function listNodes(value: unknown, depth = 0): JsonLdNode[] {
  if (depth > MAX_NESTING_DEPTH) return [];
  if (Array.isArray(value)) return value.flatMap((member) => listNodes(member, depth + 1));
  if (!nodeSchema.allows(value)) return [];
  return [value, ...listNodes(value['@graph'] ?? value.mainEntity, depth + 1)];
}

/** Flattens a property's many forms: text, list, step, section, or an object keyed by index. */
function listTexts(value: unknown, depth = 0): string[] {
  if (typeof value === 'number') return [String(value)];
  if (typeof value === 'string') {
    const encodedList = value.startsWith('[') ? parseJson(value) : undefined;
    return encodedList ? listTexts(encodedList, depth + 1) : [value];
  }
  if (depth > MAX_NESTING_DEPTH || !nodeSchema.allows(value)) return [];

  if ('value' in value) {
    return [listTexts([value.value, value.unitText, value.name], depth + 1).join(' ')];
  }
  const content =
    value.itemListElement ?? value.item ?? value.text ?? value.textValue ?? value.name;
  const children = content === undefined && !('@type' in value) ? Object.values(value) : [content];
  return children.flatMap((child) => listTexts(child, depth + 1));
}

/** A yield such as "1 loaf" or "24 cookies" is no number of servings, even beside a bare "24". */
function readServings(yields: string[]): number | null {
  const bareNumbers = yields.every((text) => /^\d+$/.test(text)) ? yields.map(Number) : [];
  return listStatedServings(yields.join('\n'))[0] ?? bareNumbers[0] ?? null;
}

function readDurationMinutes(isoDuration = ''): number | null {
  const [, days = 0, hours = 0, minutes = 0] = ISO_DURATION.exec(isoDuration) ?? [];
  return (Number(days) * 24 + Number(hours)) * 60 + Number(minutes) || null;
}

/** Returns null for a property that is too long to read completely. */
function readLines(property: unknown): string[] | null {
  const texts = listTexts(property);
  if (texts.join('\n').length > MAX_PROPERTY_LENGTH) return null;
  return texts.flatMap((text) => convertHtmlToText(text).trim().split('\n'));
}

function readRecipe(node: JsonLdNode): StructuredRecipe | null {
  const titleLines = readLines(node.name);
  const ingredients = readLines(node.recipeIngredient ?? node.ingredients);
  const steps = readLines(node.recipeInstructions);
  if (!titleLines || !ingredients || !steps) return null;

  return {
    title: titleLines.join(' '),
    servings: readServings(readLines(node.recipeYield) ?? []),
    durationMinutes: readDurationMinutes(listTexts(node.totalTime)[0]),
    ingredients,
    steps,
  };
}

/** Returns the first schema.org recipe with ingredients in the page's JSON-LD. */
export function findStructuredRecipe(html: string): StructuredRecipe | null {
  const recipeNode = listNodes(listJsonLdBlocks(html))
    .filter((node) => listTexts(node['@type']).some((typeName) => RECIPE_TYPE.test(typeName)))
    .find((node) => listTexts(node.recipeIngredient ?? node.ingredients).length > 0);
  return recipeNode ? readRecipe(recipeNode) : null;
}
