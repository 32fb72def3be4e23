import type { Phrases } from '../../wording/phrasebook';
import type { SentenceKey } from './keys';

export const es: Phrases<SentenceKey> = {
  estimate: {
    warm: [
      'Esta es mi mejor estimación.',
      'Sale más o menos esto.',
      'No estaba allí, pero calculo esto.',
      'Más o menos esto, con raciones normales.',
    ],
    soft: [
      'Gracias por contármelo. Esta es mi estimación.',
      'Esto es lo que tengo. Podemos cambiar lo que quieras.',
      'Espero que estuviera rico. ¿Te parece bien así?',
    ],
    sharp: [
      'Ahí va la estimación. Revísala.',
      'Los números, sin adornos.',
      'Ahí lo tienes. Confirma o corrige.',
    ],
  },
  known: {
    warm: ['Aquí está, sin adivinar nada.', 'Estos números me los sé.'],
    soft: ['Aquí lo tienes, cuando quieras.', 'Gracias, así es más fácil. Échale un vistazo.'],
    sharp: ['Sin conjeturas. Confirma.', 'Números conocidos. Te toca.'],
  },
  usual: {
    warm: ['Lo de siempre.', 'Un viejo conocido.', 'Un clásico. Confirma si está bien.'],
    soft: [
      'Aquí está tu habitual. Confirma cuando quieras.',
      'Uno de tus favoritos. Espero que lo disfrutaras.',
    ],
    sharp: ['Lo de siempre. Qué sorpresa.', 'Constancia no te falta. Confirma.'],
  },
  updated: {
    warm: ['De acuerdo. Aquí va otra vez.', 'Corregido.'],
    soft: ['No pasa nada. Esta es la nueva versión.', 'Gracias por avisar. ¿Mejor así?'],
    sharp: ['Arreglado.', 'Segunda toma. Revísala.'],
  },
  change: {
    warm: 'Este es el cambio. Confirma para actualizar tu diario.',
    soft: 'Claro. Confirma cuando quieras y tu diario cambiará.',
    sharp: 'Antes y después. Confirma para cambiarlo.',
  },
  deletion: {
    warm: 'Confirma y sale de tu diario.',
    soft: 'Claro. Si confirmas, lo quito de tu diario.',
    sharp: 'Confirma para borrarlo.',
  },
  dropped: {
    warm: ['Descartado. Tu diario sigue igual.', 'Fuera. Aquí no ha pasado nada.'],
    soft: 'Está bien, lo dejamos. Tu diario no ha cambiado.',
    sharp: 'A la papelera. Diario intacto.',
  },
  unchanged: 'Ya está así.',
  greeting: {
    warm: ['Hola. ¿Qué has comido?', 'Hola. Cuéntame una comida o pregunta cuánto te queda.'],
    soft: 'Hola, qué gusto verte. Cuéntame una comida cuando quieras.',
    sharp: 'Hola. ¿Qué comiste?',
  },
  thanks: {
    warm: ['Cuando quieras.', 'Para eso estoy.'],
    soft: 'De nada, un placer ayudarte.',
    sharp: 'Solo hago las cuentas.',
  },
  farewell: {
    warm: 'Hasta la próxima comida.',
    soft: 'Cuídate. Aquí estaré cuando me necesites.',
    sharp: 'Hasta luego. El diario espera.',
  },
  okay: {
    warm: ['Muy bien.', 'Perfecto.'],
    soft: 'De acuerdo. Aquí estoy si necesitas algo.',
    sharp: 'Bien.',
  },
  noMeal: {
    warm: 'Entonces no hay nada que añadir. Avísame cuando comas algo.',
    soft: 'Gracias por contármelo. No he añadido nada; avísame cuando comas.',
    sharp: 'Lo que no se come no se cuenta.',
  },
  doubt: 'Es solo una estimación. Dime la cantidad, o las kcal que le pondrías, y uso eso.',
  offTopic:
    'Con eso no puedo ayudarte. Puedo apuntar una comida, decirte cuánto queda o sugerirte qué comer.',
  nothingToChange: 'No encuentro nada así que cambiar. Dime la comida o toca su entrada en Hoy.',
  which: { warm: '¿Cuál de estos?', soft: '¿A cuál te refieres?', sharp: '¿Cuál?' },
  unknownUsual: 'No tengo ningún habitual llamado «{name}». Dime qué llevaba y luego di «guárdalo como…».',
  noUsuals: 'Aún no tienes habituales. Dime qué has comido y luego di «guárdalo como…».',
  noHistory: 'No encuentro esa comida en el último mes de tu diario. ¿Qué llevaba?',
  notInMeal: 'No he podido quitar «{name}», porque no lo veo ahí.',
  cannotScale: 'No sé cuánto pesa «{name}», así que la cantidad no cambia. Dímelo en raciones o en kcal.',
  notCounted: 'Sin contar, porque no lo reconozco: {names}. Dame una cifra aproximada en kcal y la usaré.',
  overKcal:
    'Salen {value} kcal, y una entrada admite como mucho {limit}. Corrige la cantidad o cuéntamelo en varias comidas.',
  overMacro:
    'Salen {value} g de un macronutriente, y una entrada admite como mucho {limit} g. Corrige la cantidad o cuéntamelo en varias comidas.',
  tooManyItems: 'Son más de {limit} alimentos. Envíalo en varios mensajes más cortos.',
  saved: {
    warm: 'Guardado como «{name}». Desde ahora basta con el nombre.',
    soft: 'Lo he guardado como «{name}». La próxima vez, solo di su nombre.',
    sharp: '«{name}» guardado. Menos que teclear.',
  },
  nameTaken: 'Ya tienes un habitual llamado «{name}». Di «reemplazar», o elige otro nombre con «llámalo…».',
  replaceChoice: 'Reemplazar',
  nothingToSave: 'Cuéntame primero una comida y podré guardarla como habitual.',
  failed: 'No he podido leerlo, inténtalo de nuevo o escríbelo',
};
