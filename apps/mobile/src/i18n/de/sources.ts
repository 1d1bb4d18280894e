import type { sources as english } from '../en/sources.ts';

export const sources: typeof english = {
  nutrientsTitle: 'Nährwerte',
  nutrientsDescription:
    'Fotografierte Mahlzeiten schätzt ein KI-Modell. Eingetippte Mahlzeiten und fehlende Werte stammen aus diesen Tabellen, wenige sind eigene Schätzungen.',
  targetTitle: 'Kalorienziel',
  targetDescription:
    'Grundumsatz mal Aktivität, mit 7.700\u00a0kcal pro Kilogramm. Nie unter 1.200\u00a0kcal für Frauen und 1.500\u00a0kcal für Männer.',
  checksTitle: 'Checks',
  checksDescription:
    'Welche Lebensmittel welche Allergene und Auslöser enthalten, hat ein KI-Modell zugeordnet; ärztlich geprüft ist das nicht. Die Grenzen pro Portion sind Festlegungen der App, keine Leitlinienwerte.',
  recipesTitle: 'Rezepte',
  recipesDescription:
    'Die Rezepte der App hat ein KI-Modell geschrieben; probegekocht sind sie nicht. Nährwerte, Allergene und Ernährungsweisen werden aus den Zutaten berechnet. Prüfe immer selbst, ob Fleisch, Fisch und Eier durchgegart sind.',
  bls: {
    title: 'Bundeslebens\u00admittel\u00adschlüssel (BLS)\u00a04.0',
    credit:
      'Max Rubner-Institut (2025), DOI 10.25826/Data20251217-134202-0, CC BY 4.0. Werte gerundet.',
  },
  swiss: {
    title: 'Schweizer Nährwert\u00addatenbank V\u00a07.1',
    credit: 'Bundesamt für Lebensmittelsicherheit und Veterinärwesen (BLV), naehrwertdaten.ch',
  },
  usda: {
    title: 'FoodData Central: SR Legacy und FNDDS',
    credit: 'US-Landwirtschafts\u00administerium (USDA), gemeinfrei',
  },
  mifflin: {
    title: 'Formel von Mifflin und St Jeor',
    credit: 'American Journal of Clinical Nutrition, 1990',
  },
  allergens: {
    title: 'Die 14 Hauptallergene',
    credit: 'Verordnung (EU) Nr. 1169/2011, Anhang II',
  },
  lactose: {
    title: 'Laktose',
    credit: 'Europäische Behörde für Lebensmittelsicherheit (EFSA)',
  },
  histamine: {
    title: 'Histamin',
    credit: 'Deutsche Leitlinie zu oral aufgenommenem Histamin',
  },
  vitaminK: {
    title: 'Vitamin K und Blutverdünner',
    credit: 'Schurgers et al., Blood, 2004',
  },
  liquorice: {
    title: 'Lakritz und Blutdruck',
    credit: 'PubMed Central, PMC6836258',
  },
};
