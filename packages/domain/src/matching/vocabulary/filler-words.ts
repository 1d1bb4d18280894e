import type { VocabularyEntry } from './meaning.ts';

const GRAMMAR_WORDS = `der die das den dem des ein eine einer unser mein dein ihr je pro als wie so nur noch sehr
  etwas etwa ca circa ungefaehr mehr viel wenig einige paar bis bei nach vor ist sind wird werden es
  davon jeweils insgesamt weitere andere zb ua mind mindestens max maximal knapp reichlich gut
  bereits ordentlich grosszuegig additional all taeglich
  see_note see_notes favorite favourite estimated slightly bit minimum following
  a the our my your some few several any any_other each per about approx approximately around as at to by
  very more less much plenty only just then than is are it its other such total least up off out well`;

const AMOUNT_WORDS = `zwei drei vier fuenf sechs sieben acht neun zehn zwoelf halb viertel achtel drittel dutzend doppelt
  one two three four five six seven eight nine ten twelve half halves quarter third dozen double triple
  g gr gramm kg kilo kilogramm mg ml cl dl l liter milliliter el tl essloeffel teeloeffel loeffel msp
  messerspitze prise schuss spritzer tropfen klecks tasse portion stk st handvoll bund pfund cm mm x
  prozent grad vol kcal min minute stunde menge groesse nach_geschmack gehaeuft gestrichen
  gestr geh pk pr hauch
  gram gm tb kilogram litre oz ounce lb pound fl tbsp tsp tablespoon teaspoon spoon spoonful cup pint quart
  pinch dash splash drop dollop drizzle knob serving handful bunch inch percent hour amount size sized
  groesse_s groesse_m groesse_l size_s size_m size_l
  heaped heaping level packed to_taste divided`;

const DAY_WORDS = `heute gestern montag dienstag mittwoch donnerstag freitag samstag sonntag
  today yesterday monday tuesday wednesday thursday friday saturday sunday`;

const PACKAGING_WORDS = `dose glas glaeser flasche becher packung paeckchen pck pkg pkt paket beutel tuete tube
  karton netz schuessel schaelchen teller kanne kaennchen konserve tk tiefkuehl
  doeschen flaeschchen tuetchen kaestchen muehle handel prepackaged purchased store_bought
  can canned tin tinned jar jarred glass bottle bottled mug tub pack package packet packaged bag box carton
  container plate sachet`;

const SIZE_WORDS = `gross klein mittel mittler mittelgross riesig riesen mini maxi xl xxl dick duenn lang kurz breit rund flach
  fein grob baby large small big little jumbo giant tiny thick thin long short wide flat fine coarse
  finely coarsely roughly thinly thickly bite`;

const CONDITION_WORDS = `frisch warm lauwarm kalt eiskalt heiss kochend gekuehlt abgekuehlt tiefgekuehlt gefroren tiefgefroren
  aufgetaut zimmerwarm zimmertemperatur raumtemperatur reif vollreif ueberreif unreif jung mittelalt
  alte altbacken vortag hart fest zart saftig knackig mager mild leicht kraeftig stark locker
  festkochend mehligkochend mehlig vorwiegend still ungespritzt ungesalzen ungesuesst
  ungezuckert ungewuerzt unpaniert nicht_paniert
  nicht_scharf nicht_zu not_spicy not_too ungeroestet fettarm fettreduziert fettfrei vollfett
  salzarm salzfrei entrahmt teilentrahmt entoelt haltbar homogenisiert nativ raffiniert
  unraffiniert gehaertet ungehaertet jodiert naturtrueb loeslich geschmolzen zerlassen neutral
  handwarm siedend erwaermt glatt griffig glattblaettrig durchwachsen geschmacksneutral saeuerlich poliert
  unpoliert ungefuellt magerstufe halbfettstufe leafy chunky unroasted reconstituted part_skim low_calorie
  kraus sprudelnd vakuumiert vakuumverpackt unjodiert saeurearm essbar edible cloudy unfiltered soluble uncured
  fresh freshly lukewarm cold ice_cold iced hot boiling chilled cooled frozen thawed room_temperature room_temp overripe ripe unripe
  young mature stale softened hard firm liquid tender juicy crisp lean light lightly strong
  unsalted unsweetened unseasoned unbreaded unflavored skim skimmed semi low_fat nonfat fat_free full_fat
  reduced_fat fat_reduced low_sodium reduced_sodium salt_free low reduced virgin refined unrefined
  hydrogenated iodized enriched unenriched bleached unbleached melted leftover no_bake`;

const HANDLING_WORDS = `gehackt geschnitten gewuerfelt gerieben geraspelt gehobelt gemahlen geschrotet gestossen zerstossen
  zerkleinert zerdrueckt gepresst ausgepresst geschaelt ungeschaelt entkernt entsteint kernlos halbiert geviertelt
  gewaschen geputzt abgetropft abgespuelt eingeweicht gesiebt gezupft gestiftet gestiftelt zerbroeselt abgerieben
  geschlagen verquirlt getrennt passiert pueriert stueckig filetiert entgraetet gehaeutet ausgeloest kuechenfertig
  ausgekratzt gepult gerebelt gemoersert enthaeutet entrindet geruehrt gestuerzt abgeschlagen backblech arbeitsflaeche
  serviert servieren angerichtet bestreuen bestreichen bestaeuben betraeufeln einfetten garnieren verzieren abschmecken
  zum_braten zum_anbraten zum_backen zum_kochen zum_frittieren fuer_die_form
  chopped cut sliced diced cubed minced grated shredded shaved ground milled crushed cracked pressed squeezed
  peeled unpeeled pitted cored deseeded seedless halved quartered washed rinsed trimmed drained soaked sifted torn
  crumbled flaked slivered julienned beaten whisked whipped separated shelled hulled deveined boneless skinless
  rolled served sprinkled drizzled greasing dusting for_frying for_garnish serve
  juiced pureed lengthwise crosswise spooned leveled reserved shaped tri_color tricolore`;

const PROCESSING_WORDS = `konzentriert faerbend hydrolysiert aufgeschlossen extrahiert isoliert texturiert
  extrudiert gepufft gequetscht entfettet teilentfettet desodoriert rehydriert rehydratisiert waermebehandelt
  gefiltert mikrobiell inaktiv mono zweifach dreifach
  concentrated hydrolyzed hydrolysed extracted isolated extruded puffed popped defatted rehydrated
  homogenised homogenized filtered purified microbial modified powdered granulated parboiled
  alkalized processed_with_alkali expeller_pressed high_oleic interesterified`;

// "Frei von" is a retailer's product line here, and excludes nothing.
const RETAILER_WORDS = `rewe beste_wahl rewe_frei_von rewe_to_go edeka aldi lidl kaufland alnatura migros tesco`;

const SHAPE_WORDS = `scheibe wuerfel streifen stueck stueckchen spalte haelfte stifte raspel splitter blaettchen roeschen blatt
  blaetter zehe zweig zweiglein stiel staengel kopf kolben knolle schote spitze schale haut knochen graete stein rinde abrieb zeste julienne
  slice cube strip piece chunk segment wedge sliver shaving floret leaf leaves sprig stalk stem spear head bulb pod
  fragment peel zest rind skin bone`;

const MARKETING_WORDS = `bio oeko haus hausgemacht selbstgemacht handgemacht hausmacher original klassisch traditionell
  regional saisonal heimisch lecker koestlich edel edle feinst beste premium extra echt rein pur natur natuerlich einfach
  normal ganz bunt gemischt verschieden rustikal aromatisch nachhaltig fairtrade msc asc demeter bioland freiland
  bodenhaltung weide land garten sommer winter herbst fruehling saison speise grund hochwertig schoen selber gemacht home
  organic homemade house handmade classic traditional local seasonal delicious tasty finest best good quality real
  pure natural plain simple regular standard whole colorful colourful mixed assorted various rustic artisan
  sustainable free_range grass_fed wild_caught farmed farm garden summer autumn`;

const LABEL_WORDS = `zutaten_aus hergestellt herkunft anbau landwirtschaft kontrolliert biologisch oekologisch
  zertifiziert veraenderlich gewichtsanteil anteil gehalt haltig type typ sorte klasse einschliesslich daraus
  fett_i_tr fettgehalt fettstufe ohne_gentechnik zugesetzt zusatz
  gga gu dop igp rspo i_tr erzeugung ursprung gentechnikfrei freilandhaltung verpackt abtropfgewicht
  ingredients_from organic_ingredient made produced origin certified varying proportions content grade added`;

/** None of these words can stand for an ingredient. */
export const FILLER_WORDS: VocabularyEntry[] = [
  { kind: 'shape', words: SHAPE_WORDS },
  ...[
    GRAMMAR_WORDS,
    AMOUNT_WORDS,
    DAY_WORDS,
    PACKAGING_WORDS,
    SIZE_WORDS,
    CONDITION_WORDS,
    HANDLING_WORDS,
    PROCESSING_WORDS,
    RETAILER_WORDS,
    MARKETING_WORDS,
    LABEL_WORDS,
  ].map((words): VocabularyEntry => ({ kind: 'filler', words })),
];
