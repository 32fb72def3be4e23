import type { Phrases } from '../../wording/phrasebook';
import type { SentenceKey } from './keys';

export const fr: Phrases<SentenceKey> = {
  estimate: {
    warm: [
      'Voici ma meilleure estimation.',
      'Ça donne à peu près ça.',
      "Je n'y étais pas, mais j'arrive à ceci.",
      'À peu près ça, pour des portions ordinaires.',
    ],
    soft: [
      "Merci de me l'avoir dit. Voici mon estimation.",
      "Voilà ce que j'ai. On peut tout modifier.",
      "J'espère que c'était bon. Est-ce que ça vous semble juste ?",
    ],
    sharp: [
      'Estimation ci-dessous. Vérifiez.',
      'Les chiffres, sans garniture.',
      'Voilà. Confirmez ou corrigez.',
    ],
  },
  known: {
    warm: ['Voilà, sans rien deviner.', 'Ces chiffres-là, je les connais.'],
    soft: ['Le voici, quand vous voulez.', "Merci, c'est plus simple ainsi. Jetez-y un œil."],
    sharp: ['Rien à deviner. Confirmez.', 'Chiffres connus. À vous.'],
  },
  usual: {
    warm: ["Comme d'habitude.", 'Une vieille connaissance.', "Un classique. Confirmez si c'est bon."],
    soft: [
      'Voici votre repas habituel. Confirmez quand vous voulez.',
      "Un de vos favoris. J'espère qu'il vous a plu.",
    ],
    sharp: ["Comme d'habitude. Quelle surprise.", 'De la constance, au moins. Confirmez.'],
  },
  updated: {
    warm: ['Entendu. Le revoici.', "C'est corrigé."],
    soft: ['Aucun souci. Voici la nouvelle version.', "Merci de la précision. C'est mieux ainsi ?"],
    sharp: ['Corrigé.', 'Deuxième prise. Vérifiez.'],
  },
  change: {
    warm: 'Voici la modification. Confirmez pour mettre le journal à jour.',
    soft: 'Bien sûr. Confirmez quand vous voulez et le journal changera.',
    sharp: 'Avant, après. Confirmez pour modifier.',
  },
  deletion: {
    warm: 'Confirmez et ça sort du journal.',
    soft: 'Bien sûr. Si vous confirmez, je le retire du journal.',
    sharp: 'Confirmez pour supprimer.',
  },
  dropped: {
    warm: ['Abandonné. Le journal reste tel quel.', "Oublié. On n'en a jamais parlé."],
    soft: "Très bien, je le mets de côté. Le journal n'a pas changé.",
    sharp: 'À la corbeille. Journal intact.',
  },
  unchanged: "C'est déjà le cas.",
  greeting: {
    warm: ["Bonjour. Qu'avez-vous mangé ?", "Bonjour. Racontez-moi un repas, ou demandez ce qu'il reste."],
    soft: 'Bonjour, quel plaisir de vous voir. Racontez-moi un repas quand vous voulez.',
    sharp: "Bonjour. Qu'avez-vous avalé ?",
  },
  thanks: {
    warm: ['Quand vous voulez.', 'Je suis là pour ça.'],
    soft: 'Avec grand plaisir.',
    sharp: 'Je ne fais que les additions.',
  },
  farewell: {
    warm: 'Au prochain repas.',
    soft: 'Prenez soin de vous. Je reste là.',
    sharp: 'À plus. Le journal attendra.',
  },
  okay: { warm: ['Très bien.', 'Parfait.'], soft: "D'accord. Je suis là si besoin.", sharp: 'Bien.' },
  noMeal: {
    warm: 'Rien à ajouter, alors. Dites-moi quand vous mangez quelque chose.',
    soft: "Merci de me l'avoir dit. Je n'ai rien ajouté ; dites-moi quand vous aurez mangé.",
    sharp: 'Pas mangé, pas compté.',
  },
  doubt: 'Ce n’est qu’une estimation. Donnez-moi la quantité, ou les kcal selon vous, et je les reprends.',
  offTopic:
    'Je n’ai pas de réponse à cela. Je peux noter un repas, dire ce qu’il reste ou proposer quoi manger.',
  nothingToChange:
    "Je ne trouve rien de tel à modifier. Dites-moi le repas, ou touchez son entrée dans Aujourd'hui.",
  which: { warm: 'Lequel de ceux-ci ?', soft: 'Auquel pensiez-vous ?', sharp: 'Lequel ?' },
  unknownUsual:
    "Je n'ai pas de repas habituel nommé « {name} ». Dites-moi ce qu'il contenait, puis « enregistre ça comme… ».",
  noUsuals:
    "Vous n'avez pas encore de repas habituel. Dites-moi ce que vous avez mangé, puis « enregistre ça comme… ».",
  noHistory: 'Je ne trouve pas ce repas dans le dernier mois du journal. Que contenait-il ?',
  notInMeal: "Je n'ai pas pu retirer « {name} », car je ne l'y vois pas.",
  cannotScale:
    'Je ne connais pas le poids de « {name} », la quantité ne change donc pas. Donnez-moi des portions ou des kcal.',
  notCounted:
    'Non compté, car je ne reconnais pas : {names}. Donnez-moi un chiffre approximatif en kcal et je le prendrai.',
  overKcal:
    'Cela fait {value} kcal, et une entrée en contient au plus {limit}. Corrigez la quantité, ou faites-en plusieurs repas.',
  overMacro:
    "Cela fait {value} g d'un macronutriment, et une entrée en contient au plus {limit} g. Corrigez la quantité, ou faites-en plusieurs repas.",
  tooManyItems: 'Cela fait plus de {limit} aliments. Envoyez-les en plusieurs messages.',
  saved: {
    warm: 'Gardé sous le nom « {name} ». Le nom suffira désormais.',
    soft: "Je l'ai gardé sous le nom « {name} ». La prochaine fois, dites simplement son nom.",
    sharp: '« {name} » gardé. Moins à taper.',
  },
  nameTaken:
    'Vous avez déjà un repas habituel nommé « {name} ». Dites « remplacer », ou choisissez un autre nom avec « appelle-le… ».',
  replaceChoice: 'Remplacer',
  nothingToSave: "Racontez-moi d'abord un repas, et je pourrai le garder comme habituel.",
  failed: 'Lecture impossible, réessayez ou écrivez-le',
};
