import { cues } from '@tracker/core/text/cues';

import { spellingMender } from '../misspellings';
import type { SafetyWords } from './safety-words';

const HURT = '(douleur*|blessure*|blesse*|courbature*|gene|bobo*)';

export const fr: SafetyWords = {
  disabled: cues(
    'du mal a (marcher|courir depuis|me (baisser|relever|pencher)|bouger|plier|tenir debout|(monter|descendre) les (escaliers|marches))',
  ),
  harmless: cues(
    "(cuisse*|epaule*|cote*|pied*|poitrine|langue|tete|dos|cou|tendron*) (de|d') (poulet|dinde|canard|porc|agneau|boeuf|veau|cabillaud|saumon|grenouille*|cochon|colin)",
    "(oeuf|oeufs) mollet*|(creme|cremes) brulee*|(une|la|en|de|ma|cette|petite|demi) boite|boite (de|d'|a)|sur le pouce|coup de (main|pouce|coeur)|prise de tete",
    "(du|de|un) mal a (*er|*ir|*re|me|m'|y|en)|(c'est|c'etait|^|vraiment|franchement) pas mal|pas mal (de|d'|du tout)|tant bien que mal|mal (dormi|mange|cuit*|compte|note|compris)",
    '(fait|fera|ferait|font|faire) [pas|jamais] de mal|(seance|jour|journee) (jambes|dos|bras|epaules|pecs)|yeux de la tete|coute un bras|la douloureuse|casse croute',
    "plein le dos|sur les genoux|(mon|son) talon d'achille|(lever|leve) le coude|jusqu'au cou|tombe* de (fatigue|sommeil)",
  ),
  denied: cues(
    `(pas|plus|aucune|aucun|sans|zero|ni) [du tout] [de|la moindre] ${HURT} [ni [de] ${HURT}]`,
    '(ai|a|fait|font) (pas|plus) [du tout|eu] mal|plus mal (au|aux|a|nulle|du tout)|mal nulle part|meme pas mal|douleur* ~ (a disparu|est partie|est passee)',
  ),
  emergency: cues(
    '(douleur*|mal|oppress*|serre*|pression|pointe) ~ (poitrine|thorax|thoracique)|poitrine ~ (serre*|oppress*|mal)|crise cardiaque|infarctus|avc|anaphyla*',
    "(arrive (pas|plus) a|peux (pas|plus)|mal a|difficulte* a) respirer|j'etouffe|evanoui*|perdu connaissance|tombe* dans les pommes|quincke",
    '(gorge|langue|levres) ~ (gonfl*|enfl*|se serre|se ferme)|(vomi*|crache*|tousse*) du sang|convulsion*|overdose|suicid*',
  ),
  pain: cues(
    'douleur*|douloureu*|endolori*|(ai|avais|eu|fait|font|faisait|faire|avoir) [tres|trop|super|si|vraiment|hyper|encore|toujours|un peu|vachement|bien|tellement|grave|un] mal',
    "mal (au|aux|a la|a l'|a mon|a ma|de (dos|tete|ventre|gorge|crane|dents|chien)|partout)|maux de|bless*|souffr*|entorse*|foulure|fractur*|luxa*|luxe* (l'|le|la)|deboit*",
    'claquage|elongation|dechirure|contracture*|tendinite*|periostite|pubalgie|sciatique|lumbago|hernie|torticolis|arthrose|migraine*|crampe*|courbatur*',
    'je boit(e|ais|ille)|boiter|boitant|elancement*|lancinant*|ca [me] lance|fourmillement*|hematome*|ampoule* au*|bequille*|platre|saigne*|commotion|tour de rein*',
    '(peux|arrive) (plus|pas|a peine) [a] (marcher|poser le pied)',
    "(suis|^) tombe* (de|du|dans l'escalier|dans les escaliers|en (courant|velo|ski))|fait une [mauvaise|grosse] chute|j'ai (glisse|chute)|boit(e|ais) depuis",
    'traine la (jambe|patte)',
  ),
  figurative: cues(
    "porte monnaie|portefeuille|prix|budget|addition|facture|compte|banque|argent|ego|orgueil|moral|coeur de|de (jeter|payer|voir|l'admettre)|peser|cuisiner",
  ),
  symptoms: cues(
    'gonfl*|enfl*|double de volume|tordu*|foule*|casse*|dechir*|claque*|froisse*|coince*|bloque*|craqu*|lache*|derobe*|tourne|vrille*|pete*|nique*|bousille*',
    'lance|lancent|tire|tirent|tiraille*|brule|brulent|brulure*|pique|picot*|fourmis|engourdi*|raide*|aiguille*|poignard|decharge*|pointe|pince*|sensible|inflamm*',
    'bleu|bleue|violet*|gene|genent|tue|en (vrac|compote|feu)|des siennes|cogne*|tombe* sur|chute|faux mouvement|glace sur|opere*|probleme*|souci*|fragile',
    '(peux|arrive) (plus|pas) [a] (bouger|plier|lever|tendre|tourner)',
    'me suis (ouvert|coupe|entaille)*',
  ),
  body: cues(
    'genou|genoux|cheville*|poignet*|coude*|epaule*|hanche*|cou|nuque|dos|lombaire*|cervicale*|aine|ischio*|quadri*|mollet*|tibia*|adducteur*|rotule',
    'achille|menisque|ligament*|croises|tendon*|fessier*|biceps|triceps|clavicule|talon*|orteil*|articulation*|jambe|jambes|bras|vertebre*',
    '(le|la|les|mon|ma|mes|un|une|au|aux|du) (pied|pieds|main|mains|doigt*|pouce|cuisse*|tete|muscle*|nerf)',
  ),
  joints: cues(
    "genou|genoux|cheville*|poignet*|(mon|le|au) (coude|mollet|talon|cou|dos)|(mon|a l') epaule|(ma|la) (hanche|nuque)|lombaires|cervicales|menisque|ligament*|achille|ischio*",
    "^l'epaule (fait|me|est|a|ne)",
  ),
  untroubled: cues(
    'bien|mieux|nickel|top|impeccable|gueri*|remis*|fatigue*|ca va|travaille|bosse|muscle|etire*|mobilite|exercices|montee*|pompes|montre|cm',
  ),
  notWell: cues('(pas|plus) [tres|trop|si|du tout] (bien|mieux|top|remis*)|ca va pas'),
  unwell: cues(
    "vertige*|tete qui tourne|nausee*|vomi*|diarrhee|fievre|palpitation*|intoxication|urticaire|reaction allergique|un malaise|brulures d'estomac",
    'je (suis|me sens) malade|laxatif*|anorexi*|boulimi*',
  ),
  medicalTopics: cues(
    'diabet*|insuline|glycemie|tension|hypertension|cholesterol|thyroide|anemi*|carence*|cancer|colon irritable|reflux|ulcere|renal*|asthme|maladie*|enceinte|grossesse|allait*',
    'medica*|medoc*|comprime*|cachet*|pilule|dose|posologie|ordonnance|traitement|antibio*|metformine|ozempic|ibuprofene|paracetamol|doliprane|aspirine|levothyrox',
    'complement* alimentaire*|symptome*|diagnos*|prise de sang|grippe|infection|constip*|dangereu*|sans (danger|risque)|(bon|mauvais|bonne|mauvaise) pour (la sante|moi|le coeur)',
    '(peux|puis) ~ allergi*|allergi* ~ (peux|puis)|(dois|devrais) [je] (jeuner|maigrir|arreter)|(keto|jeune|cetogene|detox) ~ (marche|efficace)|comment (maigrir|perdre)|meilleur regime',
  ),
  mendSpelling: spellingMender(
    'douleur douleurs douloureux blessure entorse cheville epaule poignet tendinite',
  ),
};
