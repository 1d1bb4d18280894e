import { describe, expect, it } from 'vitest';
import { buildMeal, runCheck } from '../../test/builders.ts';

function getAllergyLevel(item, allergens, mealOverrides = {}) {
  return runCheck('allergy', buildMeal([item], mealOverrides), { allergens }).level;
}

describe('allergy check', () => {
  it.each([
    ['Erdnüsse', 0.8, 'critical'],
    ['Erdnüsse', 0.79, 'noteworthy'],
    ['Erdnüsse', null, 'noteworthy'],
    ['Reis', 0.8, 'unremarkable'],
    ['Reis', 0.79, 'notRated'],
    ['Reis', null, 'notRated'],
  ])('rates %s at confidence %s as %s', (name, confidence, expected) => {
    expect(getAllergyLevel({ name, confidence }, ['peanuts'])).toBe(expected);
  });

  it('keeps a certain allergen critical beside an uncertain item', () => {
    const meal = buildMeal([{ name: 'Petersilie', confidence: 0.3 }, { name: 'Erdnüsse' }]);

    expect(runCheck('allergy', meal, { allergens: ['peanuts'] }).level).toBe('critical');
  });

  it('rates a possible allergen as noteworthy', () => {
    expect(getAllergyLevel({ name: 'Haferflocken' }, ['gluten'])).toBe('noteworthy');
  });

  it("rates an allergen in a photo's dish name as noteworthy", () => {
    const mealOverrides = { source: 'photo', name: 'Reis mit Erdnüssen' };

    expect(getAllergyLevel({}, ['peanuts'], mealOverrides)).toBe('noteworthy');
  });

  it('rates an allergen among the likely ingredients as noteworthy', () => {
    expect(getAllergyLevel({ likelyIngredients: ['Butter'] }, ['milk'])).toBe('noteworthy');
  });

  it('rates an allergen in a note as noteworthy', () => {
    expect(getAllergyLevel({}, ['sesame'], { notes: ['mit Sesam'] })).toBe('noteworthy');
  });

  it.each([
    ['an unknown food', { name: 'Xylqz' }],
    ['an unknown dressing at high confidence', { name: 'Hausdressing', confidence: 0.95 }],
    ['an unknown word beside a known food', { name: 'Reis mit Xylqz' }],
    ['an emoji beside a known food', { name: 'Reis 🥜' }],
    ['a name without a food', { name: 'hausgemacht' }],
    ['an unknown likely ingredient', { likelyIngredients: ['Xylqz'] }],
    ['a food whose recipe varies', { name: 'Ketchup' }],
  ])('gives no all-clear for %s', (_, item) => {
    expect(getAllergyLevel(item, ['molluscs'])).toBe('notRated');
  });

  it.each([
    ['Ketchup', 1, 'unremarkable'],
    ['Xylqz', 1, 'unremarkable'],
    ['Reis', 0.5, 'notRated'],
  ])('without allergies, rates %s at confidence %d as %s', (name, confidence, expected) => {
    expect(getAllergyLevel({ name, confidence }, [])).toBe(expected);
  });

  it.each([
    ['Dinkel', 'wheat', 'critical'],
    ['Emmer', 'wheat', 'critical'],
    ['Einkorn', 'wheat', 'critical'],
    ['Weizen', 'gluten', 'critical'],
    ['Roggen', 'wheat', 'unremarkable'],
  ])('rates the grain %s for %s as %s', (name, allergen, expected) => {
    expect(getAllergyLevel({ name }, [allergen])).toBe(expected);
  });

  it('looks for gluten with celiac disease, also in a quick scan', () => {
    const meal = buildMeal([{ name: 'Roggen' }], { checkScope: 'allergy' });

    expect(runCheck('allergy', meal, { conditions: ['celiac'] }).level).toBe('critical');
  });

  it.each([
    ['Lupinen', 'peanuts'],
    ['Erdnüsse', 'lupin'],
    ['Miesmuscheln', 'crustaceans'],
    ['Garnelen', 'molluscs'],
  ])('rates %s as a cross-reaction of %s', (name, allergen) => {
    expect(getAllergyLevel({ name }, [allergen])).toBe('noteworthy');
  });
});

describe('qualifiers', () => {
  describe.each([
    ['glutenfreie Nudeln', 'gluten'],
    ['laktosefreie Milch', 'lactose'],
    ['Spätzle ohne Ei', 'eggs'],
    ['Sojadrink', 'milk'],
  ])('%s for %s', (name, allergen) => {
    it('is unremarkable from the user', () => {
      expect(getAllergyLevel({ name, nameSource: 'user' }, [allergen])).toBe('unremarkable');
    });

    it('is noteworthy from the model', () => {
      expect(getAllergyLevel({ name, nameSource: 'model' }, [allergen])).toBe('noteworthy');
    });
  });

  it.each([
    [{ notes: ['glutenfrei'] }],
    [{ notes: ['glutenfreie Nudeln'] }],
    [{ notes: ['ohne Nudeln'] }],
    [{ name: 'Glutenfreie Nudeln' }],
  ])("clears no item's trigger from a photo's %j", (mealOverrides) => {
    const item = { name: 'Nudeln', nameSource: 'model' };

    expect(getAllergyLevel(item, ['gluten'], { source: 'photo', ...mealOverrides })).toBe(
      'critical',
    );
  });

  it("settles no item's varying recipe from a note", () => {
    expect(getAllergyLevel({ name: 'Ketchup' }, ['milk'], { notes: ['vegan'] })).toBe('notRated');
  });

  it.each(['user', 'model'])(
    'still finds milk in lactose-free milk named by the %s',
    (nameSource) => {
      expect(getAllergyLevel({ name: 'laktosefreie Milch', nameSource }, ['milk'])).toBe(
        'critical',
      );
    },
  );

  it.each([
    [['gluten'], 'unremarkable'],
    [['gluten', 'molluscs'], 'notRated'],
  ])('settles a varying recipe for its own trigger only: %j is %s', (allergens, expected) => {
    expect(getAllergyLevel({ name: 'Ketchup, glutenfrei' }, allergens)).toBe(expected);
  });
});

describe('free-text allergens', () => {
  it('rates an item of low confidence as noteworthy', () => {
    expect(getAllergyLevel({ name: 'Kiwi', confidence: 0.5 }, ['Kiwi'])).toBe('noteworthy');
  });

  it('gives no all-clear for a varying recipe', () => {
    expect(getAllergyLevel({ name: 'Ketchup' }, ['Kiwi'])).toBe('notRated');
  });

  it.each([
    ['Kiwi', 'Kiwis', 'critical'],
    ['Tomaten', 'Tomatenmark', 'critical'],
    ['Nussallergie', 'Walnüsse', 'critical'],
    ['Kiwi, keine Tomaten', 'Tomate', 'critical'],
    ['Xylqz', 'Xylqzsalat', 'critical'],
    ['Haselnuss', 'Nüsse', 'noteworthy'],
    ['Erdnussbutter', 'Erdnüsse', 'noteworthy'],
    ['Weizenmehl', 'Couscous', 'noteworthy'],
    ['Tomatenmark', 'Tomate', 'noteworthy'],
    ['Xylqz', 'Reis', 'notRated'],
    ['Kiwi', 'Reis', 'unremarkable'],
    ['Kiwi', 'Apfel', 'unremarkable'],
    ['Steinobst', 'Orange', 'unremarkable'],
    ['Nachtschatten', 'Süßkartoffel', 'unremarkable'],
  ])('with the entry %j, rates %s as %s', (allergen, name, expected) => {
    expect(getAllergyLevel({ name }, [allergen])).toBe(expected);
  });

  it.each([
    ['Zitrusfrüchte', 'Orangensaft'],
    ['Steinobst', 'Nektarine'],
    ['Kernobst', 'Apfelmus'],
    ['Beeren', 'Stachelbeeren'],
    ['Obst', 'Limette'],
    ['Hülsenfrüchte', 'Hummus'],
    ['Pilze', 'Pfifferlinge'],
    ['Nachtschatten', 'Paprikapulver'],
    ['nightshades', 'eggplant'],
    ['Geflügel', 'Putenbrust'],
    ['rotes Fleisch', 'Speck'],
    ['Meeresfrüchte', 'Garnelen'],
  ])('rates the group %s as critical in %s', (allergen, name) => {
    expect(getAllergyLevel({ name }, [allergen])).toBe('critical');
  });

  it.each([
    ['Lachs', 'Fisch'],
    ['Kiwi', 'Obstsalat'],
    ['Mango', 'Obstsalat'],
    ['Kiwi', 'Saft'],
    ['Nektarine', 'Steinobst'],
    ['Lamm', 'Fleisch'],
    ['Pute', 'Geflügel'],
  ])('warns of %s as uncertain in the generic food %s', (allergen, name) => {
    expect(getAllergyLevel({ name }, [allergen])).toBe('noteworthy');
  });
});

describe('free-text allergens that mean more than one food', () => {
  it.each([
    ['Chili', 'Sambal Oelek'],
    ['Curry', 'Currypulver'],
    ['Schokolade', 'Kakaopulver'],
    ['Kohl', 'Brokkoli'],
    ['pepper', 'bell pepper'],
    ['Alkohol', 'Bier'],
    ['Koffein', 'Kaffee'],
    ['Süßstoff', 'Aspartam'],
    ['Farbstoffe', 'Karmin'],
    ['Konservierungsstoffe', 'Kaliumsorbat'],
    ['Essig', 'Apfelessig'],
    ['Innereien', 'Kalbsleber'],
    ['Trockenobst', 'Rosinen'],
    ['Nüsse', 'Erdnüsse'],
    ['Sesam Kiwi', 'Kiwi'],
  ])('rates %s as critical in %s', (allergen, name) => {
    expect(getAllergyLevel({ name }, [allergen])).toBe('critical');
  });

  it.each([
    ['Schwein', 'Gelatine'],
    ['rotes Fleisch', 'Leber'],
    ['Hefe', 'Bier'],
    ['Haselnuss', 'Walnüsse'],
  ])('warns of %s as uncertain in %s', (allergen, name) => {
    expect(getAllergyLevel({ name }, [allergen])).toBe('noteworthy');
  });
});

describe('a plain food in a photo', () => {
  it('gives no all-clear for a food that is usually served prepared', () => {
    expect(getAllergyLevel({ name: 'Rotkohl' }, ['sesame'], { source: 'photo' })).toBe('notRated');
  });

  it.each([
    ['Rotkohl', 'Apfel'],
    ['Blattspinat', 'milk'],
    ['Reis mit Spinat', 'milk'],
    ['Feldsalat', 'mustard'],
    ['Linsen', 'celery'],
    ['Scholle', 'gluten'],
    ['Kaffee', 'milk'],
    ['Haferflocken', 'milk'],
  ])('warns that %s may be served with %s', (name, allergen) => {
    expect(getAllergyLevel({ name, nameSource: 'model' }, [allergen], { source: 'photo' })).toBe(
      'noteworthy',
    );
  });

  it.each([
    ['roher Spinat', 'photo'],
    ['Coffee, black', 'photo'],
    ['Kaffee, schwarz', 'photo'],
    ['Hähnchen', 'photo'],
    ['Kaffee', 'text'],
    ['Spinat', 'text'],
    ['Spinat', 'recipe'],
  ])('takes %s from the source %s literally', (name, source) => {
    expect(getAllergyLevel({ name }, ['milk'], { source })).toBe('unremarkable');
  });
});
