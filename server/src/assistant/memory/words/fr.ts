import { cues } from '@tracker/core/text/cues';

import { cueTable, frames, type MemoryWords } from './memory-words';

const I_AM = "(je suis|j'suis|chuis|on est|nous sommes|^suis|^)";
const I_NOT = "(je|j'|on|^) [ne|n']";
const WEIGHT = '(poids|kilo*|kg|gras|graisse|ventre|livres)';

export const fr: MemoryWords = {
  openers: cues(
    "^(et|mais|aussi|alors|bon|ah|oh|salut|donc|car|parce (que|qu')|du coup|par contre|au fait|en fait|pour (info|rappel)|attention|franchement|moi|perso|stp|svp)",
    "^(sache (que|qu')|je (te previens|precise) [que]|au passage|desormais|dorenavant|a partir de maintenant|(peux|pourrais) tu|tu peux|petite precision|c'est (de|d'))",
  ),
  closers: cues("(stp|svp|s'il (te|vous) plait|merci|au fait|pour info|hein|mdr)$"),
  remember: cues(
    "^(retiens|retenir|retenez|souviens toi|rappelle toi|n'oublie pas|garde en tete) [bien] [que|qu']|^note [bien] (que|qu')",
  ),
  self: cues("je|j'|moi|me|mon|ma|mes"),
  others: cues(
    '(mon|ma|mes|son|sa|un|une|les) [meilleur*|petit*|belle|beau] (soeur*|frere*|mere|pere|maman|papa|femme|mari|conjoint*|copain*|copine*|compagn*|ami|amie|amis|fils|fille*|enfant*)',
    '(mon|ma|mes) (parents|collegue*|coloc*|voisin*|cousin*|tante|oncle|grand*|famille|bebe|chien*|chat|pote*|chef|cheri*)|elle|elles|ils|il (est|ne|adore|aime|deteste|veut)|les gens',
  ),
  passing: cues(
    "aujourd'hui|hier|demain|ce (soir|matin|midi|week end)|cette (semaine|fois|nuit)|cet apres|pour (l'instant|une fois)|la tout de suite",
    "si|peut etre|j'etais|avant je|quand j'etais|j'hesite|j'envisage|je (pense|songe) a|presque|blague",
  ),
  lasting: cues(
    "(a partir (de|d')|des|depuis) (aujourd'hui|demain|hier)|si possible|presque (jamais|toujours)",
  ),
  forGood: cues('^([plus] jamais|pour toujours|definitivement)$'),
  reported: cues("j'ai (mange|pris|bu|dejeune|dine|grignote|fini)|je viens (de|d')|kcal"),

  pronouns: cues('ca|cela'),
  beforeSubject: cues(
    '^(le|la|les|un|une|du|de|des|au|aux|a|ni|tout ce qui (est|contient)|du tout|trop|vraiment|beaucoup|bien|jamais|plus|aucun*|manger|boire|etre|regime|que|uniquement|gout|l|d)',
  ),
  afterSubject: cues(
    'depuis|il y a|pour (moi|des raisons|raison*|ma|de bon|toujours)|par (conviction|choix|principe)|a cause|du tout|(a|de) nouveau|maintenant|desormais|non plus|aussi',
    'strict*|severe|grave|plus que tout|en general|de (naissance|mon alimentation|loin)|a partir|quand|sous toutes|completement|definitivement',
  ),
  listSeparators: cues('et|ou|ni|/'),
  notSubjects: cues(
    'ca|ce|cet|cette|ces|cela|que|quand|comment|toi|te|ton|ta|mon|ma|mes|idee|appli*|vie|lundi*|tout|rien|assez|plus|moins|tard|apres|avant|dehors|pas|#|peser|compter|noter',
  ),
  foodWords: cues(
    'cuisine|plat*|nourriture|aliment*|epice*|piquant|sucre*|sale|sel|glucide*|feculent*|frit*|transforme*|legume*|fruit*|abats|coriandre|cru*|boisson*|dessert*|charcuterie',
  ),
  groups: cueTable({
    redMeat: 'viande* rouge*',
    pork: '[viande de] (porc|cochon)',
    beef: '[viande de] boeuf',
    poultry: 'volaille*|poulet',
    meat: 'viande*',
    shellfish: 'fruits de mer|crustace*|coquillage*|mollusque*',
    seafood: 'produits de la mer',
    fish: 'poisson*',
    egg: 'oeuf*',
    dairy: 'produit* laitier*|laitage*|lactose|[proteines de] lait [de vache]',
    gluten: 'gluten|ble',
    peanut: 'arachide*|cacahu(e|a)te*|cacahouete*',
    treeNut: 'fruits a coque*',
    nuts: 'noix|oleagineux',
    soy: 'soja',
    sesame: 'sesame',
    alcohol: 'alcool',
    honey: 'miel',
    caffeine: 'cafeine',
  }),
  diets: cueTable({
    vegan: 'vegan|vegane|vegetalien*',
    vegetarian: 'vegetarien*|vege',
    pescatarian: 'pesc(e|a)tarien*|pesco vegetarien*',
    halal: 'hal(l|)al',
    kosher: '(c|k)a(s|c)her|kosher',
    coeliac: '[maladie] c(o|)eliaque',
    teetotal: 'sobre|abstinent*|[ne] bois (pas|jamais)',
    lowCarb: 'keto|cetogene|low carb|pauvre en glucides',
  }),

  forget: frames(
    "^(oublie|oubliez|oublier) [que|qu'|ce que (j'ai|je t'ai) dit [sur]] _",
    '^(supprime|efface|enleve|retire) _ de (ta|la|mes) (memoire|restrictions|preferences)',
  ),
  lastLesson: cues('^[ca|cela]$'),
  everything: cues('^tout ~ (sur moi|de moi|tu sais|appris)'),
  retract: frames(
    `${I_NOT} (suis (plus|pas) (allergique|intolerant*)|ai (plus|pas) d'(allergie|intolerance)) _`,
    `${I_NOT} (suis (plus|pas)|(evite|deteste|veux|cherche) plus [a])|j'ai arrete d'etre _`,
  ),
  resume: frames(
    "je (remange|rebois|reprends)|je (mange|bois|peux) (a|de) nouveau|j'ai (recommence a (manger|boire)|reintroduit)|je peux (remanger|manger) _",
    'je (mange|bois) _ (a|de) nouveau|maintenant',
  ),
  follows: frames(
    "je suis [devenu*|passe*]|j'suis|chuis|on est|nous sommes|^etant|je [ne] mange|je fais|j'ai _",
    '_ depuis',
    '^je _',
  ),
  stances: {
    allergy: frames(
      `${I_AM} [tres|hyper|gravement|aussi] allergique|(j'ai|je fais|^) [une] [grosse|forte] allergie* [severe|grave] _`,
      'je fais (une|des) [grosse*] (reaction*|urticaire|boutons) [avec] _',
      "_ me (donne|donnent) (de l'urticaire|des boutons)",
    ),
    intolerance: frames(
      `${I_AM} [tres|aussi] intolerant*|(j'ai|^) [une] intolerance|${I_NOT} (digere|tolere) (pas|plus|mal) _`,
      '_ [ne] me (reussit|reussissent) pas|me (rend|rendent) malade',
      '_ me (ballonne*|(donne|donnent) des (gaz|ballonnements))|ne (passe|passent) pas chez moi',
    ),
    avoid: frames(
      `${I_NOT} (mange|bois|consomme) (pas|plus|jamais|ni|aucun*)|${I_NOT} (peux|dois) (pas|plus) (manger|boire|consommer)|j'ai arrete de (manger|boire) _`,
    ),
    dislike: frames(
      `${I_NOT} (aime|supporte|apprecie|raffole) [vraiment] (pas|plus)|(je|^) (deteste|hais)|j'ai horreur|${I_NOT} suis pas [tres|trop] fan|^pas [tres|trop] fan _`,
      "_ (me degoute*|c'est pas mon truc|ce n'est pas mon truc|tres peu pour moi)",
      "_ (c'est|ce n'est) pas (trop|vraiment|du tout) mon truc|(c'est|ce n'est) pas ma tasse de the|(me degoute*|m'ecoeure*)",
      "j'ai (une sainte|vraiment) horreur _",
    ),
    like: frames(
      `j'(adore|aime)|je (raffole|kiffe)|${I_AM} [un|une] [tres|grand*] (fan|dingue|accro|friand*)|j'ai un faible pour _`,
      "(mon|ma|mes) * (prefere*|favori*) (est|sont|c'est) _",
      "_ (est|sont|c'est) (mon|ma|mes) [*] (prefere*|favori*|peche mignon)",
    ),
  },
  givesUp: frames(
    `j'evite|(je dois|j'essaie d') eviter|j'ai (arrete|supprime|banni|elimine)|${I_NOT} (prends|touche) (jamais|plus)|${I_NOT} ai pas (le droit|droit) _`,
    'je (mange|suis un regime|vis) sans|^[ne] me propose (pas|plus|jamais)|^(jamais|plus jamais) _',
    "_ (m'est|me sont|c'est) (interdit*|fini)",
    '^(pas|plus) _ pour moi',
    "_ je [n'] (en (mange|bois|prends)|y touche) (pas|plus|jamais)",
    '^zero _ [pour moi] (definitivement|pour toujours)',
    "_ j'(evite|ai arrete)$",
  ),
  prefers: cues(
    "je prefere|j'aime mieux|je suis (plutot|plus) (sale|sucre|the|cafe)|j'ai une preference|bec sucre",
  ),
  aims: cues(
    "(mon|l'|^) (objectif|but) ~ (est|de|d')|^objectif|je (m'entraine|me prepare) pour|je prepare (un|le|mon) [premier] (marathon|semi|triathlon|trail|#)|je suis en (seche|prise de masse)|je vise",
  ),
  wants: cues(
    "je (veux|voudrais|souhaite*|dois|compte|cherche a|vais)|j'(aimerais|essaie|essaye|espere|ai decide|ai envie)|^(perdre|prendre|maigrir|courir|manger|boire)",
  ),
  goals: cueTable({
    loseWeight: `(perdre|eliminer) ~ ${WEIGHT}|maigrir|mincir|seche|secher|m'affiner`,
    muscle: 'muscl*|masse|force|plus fort*',
    gainWeight: `(prendre|gagner|reprendre) ~ ${WEIGHT}|grossir`,
    keepWeight: `(maintenir|garder|stabiliser) ~ ${WEIGHT}`,
    event: 'marathon|semi|triathlon|trail|# (k|km)|en forme|traction*|descendre a #',
    habit:
      '(manger|boire|dormir|marcher|bouger|cuisiner) (plus|moins|mieux|sain*|equilibre)|mieux manger|reduire|diminuer|ameliorer|par (jour|semaine)',
  }),
  facts: cueTable({
    work: 'je (travaille|bosse) (de|en|a|au|dans|comme|chez|la|le|les|pour|tard)|je suis (infirmi*|medecin|prof*|enseignant*|etudiant*|ingenieur*|routier|cuisini*|developpeu*|aide soignant*|retraite*|en teletravail)',
    home: "j'habite|je vis (a|en|au|avec|seul*)|j'ai demenage",
    age: "j'ai (#|*|* *) ans",
    height: 'je mesure|je fais # (m|cm)',
    family: "j'ai * (enfant*|bebe|fils|fille*|ados)|je cuisine pour|je suis (maman|papa|mere|pere)",
    routine:
      "je (joue|cours|nage|vais|fais|m'entraine|pratique) ~ (le (lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche|week end)|tous les|chaque|par semaine)|je joue au|(jamais|pas) de petit dej* $|je saute toujours|j'ai l'habitude|ai pas de (four|cuisine|micro ondes)|sais pas cuisiner|jeune intermittent|je voyage beaucoup",
    health: "je suis (diabetique|enceinte|hypertendu*)|j'ai (du diabete|du cholesterol|de l'hypertension)",
  }),
};
