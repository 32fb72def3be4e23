import { cues } from '@tracker/core/text/cues';

import type { TalkWords } from './talk-words';

const KIN =
  'mujer|marido|espos(o|a)|novi(o|a)|pareja|hij(o|a|os|as)|niñ(o|a|os|as)|peque*|bebé|madre|padre*|mamá|papá|herman*|abuel*|tí(o|a)|prim(o|a)|sobrin*|cuñad*|suegr*';
const OTHERS = 'amig*|compañer*|colega*|jef(e|a)|vecin*|invitados|familia|chic(o|a|os|as)|perr*|gat(o|a)';
const PERSON = `((mi|mis|el|la|los|las|un|una|su) (${KIN}|${OTHERS})|ella|ellos|ellas|todos|los demás|alguien|mamá|papá)`;
const TOOK =
  '(comió|comieron|come|comen|tomó|tomaron|toma|bebió|bebieron|cenó|cenaron|desayunó|almorzó|merendó|pidió|pidieron|zampó|robó|acabó|terminó|devoró|llevó|(ha|han|está|están) (comido|tomado|bebido|cenado|pedido|zampado|robado|comiendo|tomando|cenando))';
const EAT =
  '(comer*|tomar*|beber*|cenar|desayunar|almorzar|merendar|pedir*|hacer*|cocinar|preparar*|probar|comprar*)';
const EATEN =
  '(comí|comido|como|tomé|tomado|tomo|bebí|bebido|cené|cenado|desayuné|desayunado|almorcé|almorzado|merendé|merendado|probé|probado|pedí|pedido|toqué|tocado)';

export const es: TalkWords = {
  eating: {
    opening: cues(
      'pero|porque|aunque|mientras|así que|salvo|excepto|sino',
      `y (yo|luego|después|me|no|mañana|al final|ahora|${PERSON})|yo|(solo|sólo) (un|una|he|me|comí|tomé)`,
      'cuánt(o|a|os|as)',
    ),
    closing: cues(),
    verbComesLast: false,
    ate: cues(
      'comí|comido|comimos|tomé|tomado|tomamos|bebí|bebido|cené|cenado|cenamos|desayuné|desayunado',
      'almorcé|almorzado|merendé|merendado|piqué|picado|zampé|zampado|pedí|probé|me eché|caí',
      'acabo de|estoy (comiendo|tomando|cenando|desayunando)|apunta*|anota*|registra|añade|agrega',
    ),
    harmless: cues(
      'no [me] (pude|he podido) (resistir*|evitar*|aguantar*)|no ~ más que|nada más que',
      'no [me] (lo|la) (terminé|acabé)|(quiero|quería|voy a|olvidé) (apuntar|anotar|registrar|añadir)',
      '(esta|la|media|de|ayer|hoy) mañana|casi (tod(o|a)|medi(o|a)|un|una|#)',
    ),
    request: cues(
      '(puedes|podrías|me) (apuntar*|anotar*|registrar|añadir|apuntas|anotas)|creo que|más o menos',
    ),
    skipped: cues(
      `(no|ni|nunca|tampoco) [me] [lo|la|los|las] [he|había|pude|he podido|llegué a|voy a|quise] (${EATEN}|${EAT})`,
      'sin (comer|cenar|desayunar|almorzar|probar)',
      'salté|he saltado|hemos saltado|salto|en ayunas|ayunando|resistí|rechacé|dije que no|pasé de|paso de',
      'casi [me] (como|pido|caigo|compro|tomo)|(estuve|estado) a punto|tiré|tirado',
      'se me (cayó|olvidó|quemó)|olvidé (el|la|mi)',
      'me dejé ~ en casa|no (queda*|había|hay)|^[hoy] nada de|no (apuntes|anotes|registres|cuentes)',
      'no (hubo|tocó|me dio tiempo a|me entró)|hart(o|a) de|me quedé sin',
      'dejé ~ en (la nevera|el refri*|el plato|casa)',
      'pasé de largo|sigue en (la nevera|el refri*)|ni (lo|la) (toqué|probé)',
    ),
    planned: cues(
      `(voy|vamos|iba|iré) a [ir a] ${EAT}`,
      `(quiero|quería|quisiera|pienso|planeo|debería|podría|tengo que|necesito|espero|pensando en|gustaría|encantaría|solía) [ir a] ${EAT}`,
      '(comer|tomar|cenar|desayunar|almorzar|pedir|har|preparar|cocinar|beber)(emos|ía)|comeré|cenaré',
      'tomaré|pediré|haré|prepararé|desayunaré|almorzaré',
      '(apetec*|antoja*|antojo|ganas de|muero por|mataría por|ojalá|soñé|quiero (un|una)|si (como|me como|tomo|ceno|comiera))',
      'mañana|más tarde|para (luego|después)|(semana|finde|mes) que viene|próxim(o|a)|a lo mejor',
      'quizá* (cene|coma|pida|haga)|recuérdame',
      'igual (pido|ceno|como|hago|tomo)|(ceno|como|pido|hago|tomo) ~ luego',
      'estoy (haciendo|cocinando|preparando)|el finde|(tengo|hay) que comprar|toca comprar',
      'será|serán|va a ser|pensando (si|en)|no sé si|dudo entre|dudando|(quería|iba a pedir) (un|una)',
      '^(luego|después|ahora) me (tomo|como|hago|pido)',
    ),
    others: cues(
      `${PERSON} ~ ${TOOK}`,
      `${PERSON} ~ (alérgi*|alergia|intoleran*|odia*|vegan*|vegetarian*|celíac*|no (come|puede|toma|bebe)|(gusta|encanta)[n]|prefiere|dejado|dejó)`,
      `se [me] [lo|la|los|las] ${TOOK}|(le|les|se lo|se la) (di|he dado|regalé|preparé|hice|compré|puse)`,
      `(hice|preparé|compré|cociné) ~ para ${PERSON}`,
      'comió|comieron|bebió|bebieron|pidió|pidieron',
      'se [me] [lo|la] (tomó|tomaron|zampó|zamparon|cenó|está comiendo|ha comido|ha bebido)|me ofrecieron',
    ),
    shared: cues('y yo|conmigo|para mí|nos|me (pidió|trajo|invitó)|compartí*|a medias'),
    aside: cues(
      'precio*|(está|están|es|son|qué) [muy|tan] car(o|a|os|as|ísim*)|receta de|lista de la compra',
      'hacer la compra|para la semana|(es|son) [muy] (san|buen|mal)(o|a|os|as) para|engorda*|huele a',
      'tengo ~ en (la nevera|el refri*|casa)',
      '^calorías (de|en|del)|qué (buena pinta|bien huele)',
      '(compré|he comprado) ~ (súper|supermercado|mercado)|^(me (encanta|gusta)[n]|odio)',
      'se (acabó|ha acabado|terminó)|caducad*',
      'quem(é|ado) [unas] #|(objetivo|meta|límite) (es|de|a)',
    ),
    contrast: cues('^(pero|así que|solo|yo|y yo|sino|salvo|excepto|mientras|al final)|en su lugar|en cambio'),
    insteadOf: cues('(en (vez|lugar) (de|del)|sin) [la|el]$'),
    retracted: cues(
      '(pero|al final) [al final] no [lo hice|caí|pude]$|me (resistí|aguanté|contuve)$',
      `no [me] (lo|la|los|las) [he] ${EATEN}$|es broma|^[es] para (mañana|luego)$`,
      `no [me] [he] ${EATEN} (ningun(o|a)|nada de eso|ni un(o|a))$`,
      'dije que no$',
    ),
    gaveIn: cues(
      '(comí|tomé|pedí|comido|tomado|compré|probé) (uno|una|unos|unas|lo mismo|un (poco|trozo|pedazo)) [también]$',
      '(caí|yo también|no me pude resistir)$|me (lo|la) (comí|tomé)$',
    ),
  },
  correction: {
    cancel: cues(
      'déjalo|olvída(lo|te)|olvida eso|(cancela|anula|descarta|deshaz)[lo|la|r] [eso|todo]',
      '(bórra|elimína|quíta)(lo|la)',
      '(borra|elimina|quita) (eso|esto|todo|lo último|la última [entrada]|esa (comida|entrada))',
      '^(borra|borrar|eliminar)$',
      'no [lo|la] (apuntes|anotes|registres|cuentes|guardes|pongas) [nada|eso]|da igual|no importa',
      'mejor no$|no [me] (lo|la) (comí|tomé|he comido)',
    ),
    fix: cues(
      '^[ah|ay|uy|y|no|bueno] (perdón|perdona|espera|en realidad|realmente|mejor|bueno|ups|uy|corrijo|corrección|error|de hecho|la verdad|al final|miento)',
      '^no$|en realidad$|me (equivoqué|he equivocado|confundí)',
      '(quise|quería) decir|que sean',
      '(pon|ponle|ponlo|ponla|corrige|corrígelo|cámbialo a|cámbiala a|muévelo|muévela|pásalo|pásala|hazlo)',
      'más bien',
      '[la|el] (etiqueta|paquete|envase|carta|menú) (dice|decía|pone|ponía|marca|indica)',
      'según (la|el) (etiqueta|paquete|carta|menú)|(lo|la) (pesé|he pesado)',
      'solo [me] [he] (comí|tomé|bebí|comido|tomado)|^solo',
      '[la] fecha',
    ),
    itWas: cues(
      '^[y|pero|no|perdón|en realidad] [eso|esto] (era|eran|fue|fueron|son|es|han sido|ha sido|tenía)',
    ),
    is: cues('era|eran|fue|fueron|es|son|tenía*|tiene*|llevaba'),
    swap: cues(
      'en (vez|lugar) del|en (vez|lugar) de|en su lugar|(cambia|sustituye|reemplaza)*',
      'no (era|eran|fue|fueron|es|son)|sino|^no (un|una|el|la|de|#|dos|tres|hoy|ayer)',
    ),
    swapSides: cues(),
    remove: cues(
      '^[y|pero|ah|perdón] [era|iba|mejor] (sin|menos|nada de)|no (llevaba|tenía|había)',
      'no [me] [he] (comí|tomé|bebí|comido|tomado|probé)|olvida|^no',
    ),
    erase: cues('(quita|borra|elimina|saca|tacha|cancela)[le|me|r]|no (cuentes|apuntes|pongas)|^fuera'),
    leftOver: cues('[me] (dejé|he dejado|sobró|sobraron)'),
    denied: cues('no$|no era (mí(o|a)|para mí)'),
    only: cues('solo|nada más'),
    each: cues('cada (un(o|a)|unidad)|por (unidad|pieza)'),
    rather: cues('^(mejor dicho|digo|no espera)|^[perdón] (quise|quería) decir'),
    also: cues(
      '^pero con',
      '^[ah|ay|uy|oh] (y|e|más|también|además|con) [también|además]|(añade|agrega|suma)[le|me]|también',
    ),
    withIt: cues(
      'se me (olvidó|olvidaba|ha olvidado|pasó) [decir|poner]',
      '(olvidé|olvidaba|faltó|falta|faltaba) [decir|poner]|con (eso|ello)|para acompañar',
      'de (postre|guarnición|acompañamiento)',
    ),
    more: cues('^[y] [me] [comí|tomé] otr(o|a|os|as)|(un|una|uno|dos|tres|#) [~] más$'),
    multiple: cues('doble|triple|veces|x'),
    fresh: cues('acabo de|ahora|más tarde|^(luego|después)'),
  },
  reply: {
    beforeName: cues(
      '[y] (guarda|guárda|recuerda|recuérda)[me][lo|la|r] [eso|esto|esta comida] (como|con el nombre [de]) [habitual llamado]',
      '[y] (lláma|nómbra)(lo|la|le)|ponle de nombre',
    ),
    afterName: cues('[por favor|porfa|gracias]$'),
    save: cues(
      '[y] (guarda|guárda|añade|añáde)[lo|la] [eso|esto] (como|en|a) [un|mis|mi|los] (habitual*|favorit*)$',
      '^(guárdalo|guarda (eso|esto))$',
    ),
    yes: cues('^(sí|vale|ok|okay|claro|bueno|bien|genial|perfecto|de acuerdo|dale|listo|entendido|jaja*|no)'),
    replace: cues('reempl*|sustit*|sobrescrib*|actualíza*|^(sí|vale|ok|dale|claro)'),
    ordinals: [
      cues('primer(o|a)|primer'),
      cues('segund(o|a)'),
      cues('tercer(o|a)|tercer'),
      cues('cuart(o|a)'),
    ],
    last: cues('últim(o|a)'),
    all: cues('^((los|las) (dos|tres)|amb(o|a)s|tod(o|a)s|un(o|a) de cada)$'),
    picking: cues(
      'me quedo con|voy (con|a por)|elijo|prefiero|quiero|opción|número|suena bien|me apetece',
      '(ese|esa|eso) [mismo]|^(sí|dale|venga)',
    ),
    doubt: cues('(parece*|es|son) (mucho|poco|demasiad*|much(as|isimo))$|no puede ser|^seguro'),
    greeting: cues('hola*|buenas [tardes]|buenos días|buen día|qué tal|cómo estás|hey|saludos'),
    thanks: cues('gracias|te lo agradezco'),
    farewell: cues('adiós|buenas noches|hasta (luego|mañana|pronto)|chao|chau|nos vemos'),
  },
};
