import type { Recipe, RecipeTag } from '@photo-calorie/domain';
import Apple from 'lucide-react-native/icons/apple';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Carrot from 'lucide-react-native/icons/carrot';
import Cherry from 'lucide-react-native/icons/cherry';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Drumstick from 'lucide-react-native/icons/drumstick';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Fish from 'lucide-react-native/icons/fish';
import Hamburger from 'lucide-react-native/icons/hamburger';
import Pizza from 'lucide-react-native/icons/pizza';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Shell from 'lucide-react-native/icons/shell';
import Soup from 'lucide-react-native/icons/soup';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from '../../components/icon.tsx';
import { Column } from '../../components/layout.tsx';
import { RADIUS, useColors } from '../../theme/theme.ts';

/** The first rule that matches wins. The icon is decoration and states nothing. */
const ICON_RULES: { icon: IconSource; tags?: RecipeTag[]; pattern?: RegExp }[] = [
  { icon: CupSoda, tags: ['drink'] },
  { icon: Soup, tags: ['soup', 'porridge'] },
  { icon: Salad, tags: ['salad'] },
  { icon: Shell, tags: ['pasta'] },
  { icon: Pizza, pattern: /pizza|flammkuchen|quiche/i },
  { icon: Hamburger, pattern: /burger(?: mit|$)/i },
  { icon: Sandwich, tags: ['sandwich'] },
  { icon: Cherry, pattern: /müe?sli|granola|kompott|grütze|obst|melone|skyr|chia/i },
  { icon: CakeSlice, tags: ['sweet'] },
  { icon: Fish, pattern: /fisch|lachs|forelle|kabeljau|zander|barsch|dorade|hering|matjes/i },
  { icon: Drumstick, pattern: /hähnchen|huhn|hühner|chicken|pute/i },
  { icon: Beef, pattern: /rinder|rindfleisch|schweine|\blamm|kalb/i },
  { icon: EggFried, pattern: /\beier|\bei\b|rührei|spiegelei|omelett|frittata/i },
  { icon: CookingPot, tags: ['casserole', 'curry'], pattern: /topf|ragout|gulasch|risotto/i },
  { icon: Bean, pattern: /bohne|linse|erbse|tofu|tempeh/i },
  { icon: Carrot, pattern: /gemüse|möhre|karotte|kürbis|kohl|zucchini|aubergine|spinat/i },
];

const AT_LEAST_100_GRAMS = /^\d{3,} g /;
const RIM_RATIO = 0.11;
const ICON_RATIO = 0.46;

export function getRecipeIcon({ title, tags, mealSlots, ingredients }: Recipe): IconSource {
  const matchingRule = ICON_RULES.find(
    (rule) => tags.some((tag) => rule.tags?.includes(tag)) || rule.pattern?.test(title),
  );
  if (matchingRule) return matchingRule.icon;
  if (mealSlots[0] === 'breakfast') return Croissant;
  if (mealSlots[0] === 'snack') return Apple;

  const mainIngredients = ingredients.filter((line) => AT_LEAST_100_GRAMS.test(line)).join(' ');
  return ICON_RULES.find(({ pattern }) => pattern?.test(mainIngredients))?.icon ?? Utensils;
}

export function RecipePlate({ recipe, size = 56 }: { recipe: Recipe; size?: number }): ReactNode {
  const colors = useColors();
  const plateStyle = {
    width: size,
    height: size,
    borderRadius: RADIUS.pill,
    borderWidth: Math.round(size * RIM_RATIO),
    borderColor: colors.accentSoft,
    backgroundColor: colors.surface,
  };
  return (
    <Column align="center" justify="center" style={plateStyle}>
      <Icon source={getRecipeIcon(recipe)} color="accent" size={Math.round(size * ICON_RATIO)} />
    </Column>
  );
}
