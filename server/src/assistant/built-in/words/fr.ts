import { cues } from '@tracker/core/text/cues';

import type { TalkWords } from './talk-words';

const KIN =
  'femme|mari|conjoint*|copain*|copine*|compagn*|chéri*|fils|fille*|enfant*|gosses|bébé|petit|petite|mère|père|parents|maman|papa|frère*|soeur*|grand (mère|père)|tante|oncle|cousin*|neveu|nièce|belle (mère|soeur)';
const OTHERS = 'ami*|pote*|collègue*|coloc*|patron*|chef|voisin*|invités|famille|chien*|chat|chatte';
const PERSON = `((mon|ma|mes|le|la|les|un|une|son|sa|notre) (${KIN}|${OTHERS})|il|elle|ils|elles|tout le monde|les autres|quelqu'un|maman|papa)`;
const TOOK =
  '((a|ont|est|sont|avait|avaient) [tout|déjà] (mangé|pris|bu|commandé|fini|volé|piqué|dévoré|englouti|avalé|enfilé|tapé|chipé|goûté)|mange|mangent|prend|prennent|boit|boivent)';
const EAT = '(manger|prendre|boire|commander|faire|cuisiner|préparer|goûter|dîner|déjeuner|acheter|tester)';
const EATEN = '(mangé|pris|bu|avalé|touché|déjeuné|dîné|goûté|commandé|grignoté|eu|mange|prends|bois)';

export const fr: TalkWords = {
  eating: {
    opening: cues(
      "mais|parce que|parce qu'|car|alors que|pendant que|tandis que|donc|du coup|sauf|à part",
      `et (moi|je|j'|on|demain|puis j'|${PERSON})|moi (je|j')|(juste|seulement) (un|une|des|du)|combien`,
    ),
    closing: cues(),
    verbComesLast: false,
    ate: cues(
      '(ai|a|avons|suis|est) [juste|déjà|aussi|bien|seulement|quand même] (mangé|pris|bu|avalé|grignoté|déjeuné|dîné|fini|craqué|commandé|goûté|fait|enfilé|dévoré|englouti)',
      '^(mangé|bu|pris)',
      'viens de|je (mange|bois)|note|ajoute|enregistre',
    ),
    harmless: cues(
      "(pas pu|pas su|pas) (résister|résisté|m'empêcher)",
      "n'ai [rien] (mangé|pris|bu|avalé|eu) [d'autre] (que|qu')|rien (que|qu'|d'autre que)",
      'pas [tout] fini|(oublié de|voudrais|veux|vais) (noter|dire|ajouter|enregistrer)|pas mal',
      'presque (tout*|la moitié|un|une|#)',
    ),
    request: cues(
      '(peux|pourrais|pouvez) [tu|vous] [me] (noter|ajouter|enregistrer)|je (crois|pense) que|environ',
      'à peu près',
    ),
    skipped: cues(
      `(pas|rien|jamais|plus) [encore|du tout|vraiment|pu|eu le temps de] (${EATEN}|${EAT})`,
      '(mange|prends|bois|prendrai|mangerai) (pas|rien|plus)|sans (manger|déjeuner|dîner)',
      '(ai|a) (sauté|zappé|résisté|refusé|jeté|renversé|raté|évité)|je saute|^(sauté|zappé)|à jeun',
      "je jeûne|failli|fait l'impasse|dit non|oublié (de (manger|prendre|boire)|mon|ma|mes)",
      'laissé ~ (à la maison|au frigo)|(a|avait) plus de',
      "^pas (de|d') ~ (aujourd'hui|ce (matin|midi|soir)|pour moi)$|note pas",
      'marre (de|du|des)',
      '(est|sont) (encore|toujours|resté*) (au|dans le) frigo|fait sans',
    ),
    planned: cues(
      `(vais|va|ira|irai|irons|allons|allais|veux|voudrais|voulais|aimerais|compte|pense|prévois de|prévu de|devrais|pourrais|dois|hésite à|envisage de) [aller|peut être|sûrement|bien] [me|se] ${EAT}`,
      '(manger|prendr|boir|fer|commander|cuisiner|dîner|préparer|taper)(ai|ais|a|ons)|envie|rêve*|tente',
      'tenterait|hâte|si je|et si|tuerais|je (veux|voudrais) (un|une|du|des)',
      "demain|plus tard|pour (après|tout à l'heure)|prochain*|au four$|rappelle moi|ce sera|prévu",
      "faut [que je|que j'] (achète|acheter|rachète|mange|prenne|fasse)|je (prépare|cuisine|fais cuire)",
      'ce week end|on se fait',
      'hésite|me tâte|sera|ça va être|(voulais|pensais prendre) (un|une|du|des)|au menu (ce soir|demain)',
    ),
    others: cues(
      `${PERSON} [m'|me|s'|se|l'|en|lui|les] [l'] ${TOOK}|${PERSON} ~ ${TOOK}`,
      `${PERSON} ~ (allergi*|intoléran*|déteste*|adore*|aime*|végé*|vegan*|supporte*|préfère*|arrêté)`,
      '(donné|offert|filé|servi) ~ (à|au|aux)|(lui|leur) ai (donné|fait|préparé|acheté)',
      `(fait|préparé|acheté|cuisiné) ~ pour ${PERSON}`,
      "(a|ont) [tout] (mangé|bu|dévoré|englouti|volé|piqué)|(m'a|m'ont) proposé",
    ),
    shared: cues("et moi|avec moi|pour (moi|nous)|on a|nous (a|avons)|partagé|m'a (pris|commandé)|il y"),
    aside: cues(
      'prix|(est|sont|trop|devenu*) [trop|très|si] ch(er|ère|ers|ères)|coûte*|recette (de|du|des)',
      'liste de courses|(fait|faire) (les|des) courses|pour la semaine|(bon|bonne|mauvais*) pour (la|le)',
      "fait grossir|ça sent|j'ai ~ (dans le|au) frigo",
      "^calories (dans|de|d')|(a|ont) l'air|acheté ~ (supermarché|marché|magasin)",
      "^(j'adore|j'aime|je déteste)|périmé*|plus de ~ (dans le|au) frigo",
      '(brûlé|dépensé) [environ] #|(objectif|limite) (est|de|à)',
    ),
    contrast: cues('^(mais|donc|du coup|juste|seulement|moi|et moi|sauf|à part|alors|finalement)|à la place'),
    insteadOf: cues("((au lieu|à la place|pas) (de|du|des|d')|sans) [la|le|l']$"),
    retracted: cues(
      "(mais|finalement) (non|j'ai (résisté|tenu [bon]))$|j'ai résisté$",
      `(l'ai|les ai|en ai|y ai) pas ${EATEN}$|je (rigole|plaisante)|^[c'est] pour (demain|plus tard)$`,
      '(en ai|ai) (pas|pris|mangé) (aucun|aucune)$',
      "j'ai (dit non|refusé)$",
    ),
    gaveIn: cues(
      "j'en ai (mangé|pris|bu|goûté|commandé)|(j'ai craqué|moi aussi|pareil pour moi)$",
      "(l'ai|les ai) (mangé|bu|pris)*",
    ),
  },
  correction: {
    cancel: cues(
      'laisse[z] tomber|oublie[z] [ça|tout]$|annule[r|z] [ça|tout]',
      '(supprime|efface|enlève|retire)[z|r] (ça|tout|ce repas|cette entrée|le dernier [repas]|la dernière [entrée]|le$|la$)',
      '^(supprime|efface)[r|z]$',
      "[ne] [le|la|l'] (note|compte|enregistre) (pas|rien) [ça]|tant pis|c'est pas grave|pas la peine",
      "[ne] l'ai pas (mangé|bu|pris)*",
    ),
    fix: cues(
      '^[ah|oh|euh|et|non|bon] (en fait|pardon|désolé*|oups|attends|correction|erreur|finalement|enfin|plutôt|en vrai|en réalité|non non)',
      '^non|en fait$|je me suis trompé*|faute de frappe|plutôt',
      '(je voulais|je veux) dire|(mets|met|corrige|déplace|passe|compte) [le|la|ça|en] [à|sur]',
      "j'en ai [seulement|juste] (mangé|pris|bu|eu)|il y en avait",
      "[l'|le|la] (étiquette|paquet|emballage|menu|carte|boîte) (dit|disait|indique|indiquait|affiche)",
      "(d'après|selon) [l'|le|la] (étiquette|paquet|emballage|menu)|(je l'ai|j'ai) (pesé|vérifié)*",
      "[je] n'[en] ai (mangé|pris|bu) (que|qu')|^(seulement|juste)",
      '[la] date',
    ),
    itWas: cues(
      "^[et|mais|non|pardon|en fait] (c'était|c'étaient|c'est|ça faisait|ça fait|il faisait|elle faisait)",
      "^ça (date|remonte) [de|d'|à]",
    ),
    is: cues("c'était|c'est|était|étaient|est|faisait|faisaient|fait|font"),
    swap: cues(
      "au lieu (de|du|des|d')|à la place [de|du|des|d']|plutôt (que|qu')|remplace*|change*|échange*",
      "[ce] (n'était|c'était|c'est) pas",
      "^[et|non] pas (un|une|le|la|l'|du|des|au|#|deux|trois|aujourd'hui|hier|ce)",
    ),
    swapSides: cues(),
    remove: cues(
      "^[et|mais|ah|en fait] [c'était] (sans|moins|pas (de|d'))|[il] [n'] y avait pas [de|d']",
      "[je|j'] [n'] ai pas (mangé|pris|bu|touché)|oublie",
    ),
    erase: cues(
      '(enlève|retire|supprime|efface|vire|annule|ôte|enlev|retir)[z|r|er|ez]|[ne] (compte|note) pas',
    ),
    leftOver: cues("j'[en] ai laissé"),
    denied: cues('non$|pas (à|pour) moi'),
    only: cues('juste|seulement|que'),
    each: cues("chacun*|pièce|l'unité"),
    rather: cues('^(non attends|ou plutôt)|^[pardon] je (veux|voulais) dire'),
    also: cues(
      '^mais avec',
      '^[ah|oh|oups] (et|plus|aussi|avec) [aussi]|(ajoute|rajoute)[z|r]|aussi|en plus',
    ),
    withIt: cues(
      "[j'ai] (oublié|oubliais) [de (dire|noter|préciser)]|avec (ça|cela)|avec$",
      'en (dessert|accompagnement)|à côté|il manque',
    ),
    more: cues("^[et] ((un|une) (autre|deuxième)|encore)|de plus$|j'en ai repris"),
    multiple: cues('double|triple|fois|x'),
    fresh: cues('viens de|maintenant|plus tard|^(ensuite|puis)'),
  },
  reply: {
    beforeName: cues(
      '[et] (enregistre|sauvegarde|garde|retiens|mémorise)[z|r] [ça|le|la|cela|ce repas] (comme|sous [le nom] [de]|en tant que)',
      '[et] (appelle|nomme)[z] (le|la|ça)',
    ),
    afterName: cues("[stp|svp|s'il (te|vous) plaît|merci]$"),
    save: cues(
      '[et] (enregistre|sauvegarde|garde|ajoute|mets)[z] [ça|le|la|ce repas] (comme|dans|à|en|aux) [un|mes|les] [repas] (habituel*|favori*)$',
      '^sauvegarde (ça|le|la)$',
    ),
    yes: cues(
      "^(oui|ouais|ok|okay|d'accord|dac|super|parfait|bien|très bien|génial|cool|top|entendu|ça marche|mdr|non)",
    ),
    replace: cues("remplac*|écrase*|mets à jour|^(oui|ouais|ok|d'accord|vas y)"),
    ordinals: [
      cues('premi(er|ère)|1(er|re|ère)'),
      cues('deuxième|second|seconde|2(e|ème)'),
      cues('troisième|3(e|ème)'),
      cues('quatrième|4(e|ème)'),
    ],
    last: cues('derni(er|ère)'),
    all: cues('^([tous|toutes] les (deux|trois)|un de chaque)$'),
    picking: cues(
      'je (prends|choisis|vais prendre|pars sur|veux)|va pour|option|numéro|ça me (va|tente)|celui|celle',
      '^(oui|ouais|vas y)',
    ),
    doubt: cues(
      "(parait|semble|fait|c'est) (beaucoup|trop|peu|enorme|eleve)$|pas possible|(tu es|t'es|vous etes) sur*",
    ),
    greeting: cues('bonjour|bonsoir|salut|coucou|hello|hey|ça va|yo'),
    thanks: cues('merci|je te remercie'),
    farewell: cues('au revoir|bonne (nuit|soirée|journée)|à (demain|plus|bientôt)|bye|ciao'),
  },
};
