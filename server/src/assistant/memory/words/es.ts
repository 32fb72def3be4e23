import { cues } from '@tracker/core/text/cues';

import { cueTable, frames, type MemoryWords } from './memory-words';

const WEIGHT = '(peso|kilo*|kg|libras|grasa|barriga|tripa|panza)';

export const es: MemoryWords = {
  openers: cues(
    '^(y|pero|ademas|tambien|oye|hola|bueno|pues|ah|ojo|por cierto|por favor|porfa|porque|ya que|asi que|aunque|es que|la verdad [es que]|en realidad|resulta que)',
    '^(para que (lo sepas|sepas)|que sepas que|te (aviso|cuento) [de] que|aviso|a partir de ahora|de ahora en adelante|puedes|podrias|yo)',
  ),
  closers: cues('(por favor|porfa|gracias|por cierto|la verdad|eh|vale|jaja*)$'),
  remember: cues(
    '^(recuerda*|recordar|acuerdate de|no olvides|ten en cuenta|toma nota de) [que]|^(apunta|anota) que',
  ),
  self: cues('yo|me|mi|soy|tengo|vivo|trabajo|cocino|quiero|odio|prefiero|evito|no como'),
  others: cues(
    '(mi|mis|su|un|una|el|la|los) [mejor] (herman*|madre|padre*|mama|papa|mujer|marido|espos*|novi*|pareja|amig*|hij*|nin*|cunad*|suegr*|prim(o|a)|jef*|companer*)',
    '(mi|mis) (ti(o|a)|abuel*|sobrin*|vecin*|familia|bebe|perr*|gat*)|ella|ellos|ellas|la gente|le (gusta*|encanta*)',
  ),
  passing: cues(
    'hoy|ayer|anoche|^manana|para manana|esta (noche|manana|tarde|semana|vez)|este (finde|fin de semana)|por ahora|ahora mismo|de momento no',
    'si|quiza*|tal vez|a lo mejor|ojala|antes (era|no|comia|me)|de (pequen*|nin*)|pensando en|planteando|casi|broma',
  ),
  lasting: cues(
    '(desde|a partir de) (hoy|manana|ayer)|si (puedo|es posible)|casi (nunca|siempre)|si (como|puedo|me gusta*)',
  ),
  forGood: cues('^(nunca [mas]|jamas|para siempre)$'),
  reported: cues(
    'comi|cene|desayune|almorce|merende|tome|bebi|he (comido|cenado|desayunado|tomado|bebido)|acabo de|estoy (comiendo|cenando)|kcal',
  ),

  pronouns: cues('eso'),
  beforeSubject: cues(
    '^(el|la|los|las|lo|un|una|al|a|de|del|nada (de|con|que lleve)|ningun* [tipo de]|ni|mucho|muchisimo|nada|mas|comer|beber|tomar|ser|dieta|solo|nunca|bastante|sabor)',
  ),
  afterSubject: cues(
    'desde|hace|por (motivos|razones|religion|salud|completo|mi|etica|conviccion)|para (nada|siempre)|en absoluto|nunca|jamas|otra vez|de nuevo|ahora|ya|tampoco|tambien',
    'estrict*|sever*|grave|con (locura|diferencia)|de (toda la vida|nacimiento|ningun|mi dieta)|a partir de|cuando|en (general|mi)|un monton|muchisimo|mucho',
  ),
  listSeparators: cues('y|e|o|ni|/'),
  notSubjects: cues(
    'esto|eso|este|esta|ese|esa|estos|estas|esos|esas|que|como|cuando|tu|mi|mis|idea|app|aplicacion|vida|lunes|todo|nada|mas|menos|suficiente|tanto|bien|tarde|fuera|despues|antes|#|pesar|contar|apuntar',
  ),
  foodWords: cues(
    'comida*|cocina|plato*|picante*|dulce*|salad(o|os)|azucar*|sal|carbohidrato*|hidratos|harina*|frit*|procesad*|ultraprocesad*|verdura*|fruta*|legumbre*|casqueria|cilantro|crud*|bebida*|postre*',
  ),
  groups: cueTable({
    redMeat: 'carne* roja*',
    pork: '[carne de] (cerdo|puerco|chancho)',
    beef: '[carne de] (ternera|res|vacuno|vaca)',
    poultry: 'pollo|aves',
    meat: 'carne|carnes',
    shellfish: 'marisco*|crustaceo*|molusco*',
    seafood: '(productos|frutos) del mar',
    fish: 'pescado*',
    egg: 'huevo*',
    dairy: '[productos] lacteo*|lactosa|[proteina de [la]] leche [de vaca]',
    gluten: 'gluten|trigo',
    peanut: 'cacahu(e|a)te*|mani',
    treeNut: 'frutos de cascara',
    nuts: 'frutos secos|nueces',
    soy: 'soja|soya',
    sesame: 'sesamo|ajonjoli',
    alcohol: 'alcohol',
    honey: 'miel',
    caffeine: 'cafeina',
  }),
  diets: cueTable({
    vegan: 'vegan(o|a|os|as)',
    vegetarian: '[ovo] [lacto] vegetarian(o|a|os|as)',
    pescatarian: 'pesc(e|a)tarian(o|a)',
    halal: '[comida|carne] halal',
    kosher: '[comida] (kosher|casher)',
    coeliac: 'celiac(o|a)|celiaquia',
    teetotal: 'abstemi(o|a)',
    lowCarb: 'keto|cetogenica|baja en (carbohidratos|hidratos)',
  }),

  forget: frames(
    '^(olvida|olvidar|olvidate de) [que|lo de|lo del|lo que [te] dije [de|del|sobre]] _',
    '^(borra|quita|elimina) _ de (tu|la|mis) (memoria|restricciones|preferencias)',
  ),
  lastLesson: cues('^[eso|esto|lo ultimo|lo anterior]$'),
  everything: cues('^todo ~ (de mi|sobre mi|sabes|aprendido)'),
  retract: frames(
    'no (soy (alergic*|intolerante)|tengo (alergia|intolerancia)) _',
    'no soy|(deje|he dejado) de ser|ya no (evito|odio|sigo|hago|quiero) _',
  ),
  resume: frames(
    '(vuelvo|volvi|he vuelto) a (comer|tomar|beber)|(^ya|^ahora|^si) [si] (como|tomo|bebo|puedo (comer|tomar|beber)) _',
    '^(como|tomo|bebo) _ otra vez|de nuevo',
  ),
  follows: frames(
    'soy|somos|(me hice|me he hecho|me volvi)|siendo|sigo|hago|llevo|estoy (a|en|haciendo)|como|tengo _',
    'siendo _',
  ),
  stances: {
    allergy: frames(
      '(soy|somos|^) [muy|super] alergic*|(tengo|^) [una] [fuerte] alergia* [grave|severa|fuerte] _',
      '_ me (da|dan|produce*|causa*) alergia',
      'me (da|dan) alergia _',
      'me (salen|sale) (ronchas|urticaria|sarpullido) con _',
      '_ me (da|dan|saca*) (ronchas|urticaria)',
    ),
    intolerance: frames(
      '(soy|^) intolerante|(tengo|^) [una] (intolerancia|sensibilidad)|no (tolero|digiero)|^me (sienta|sientan|cae|caen) (mal|fatal) _',
      '_ [no] me (sienta|sientan|cae|caen) (mal|fatal)|no me (sienta|sientan) bien',
      '_ me (cae|caen) pesad*|me (hincha*|inflama*|da gases|dan gases|destroza* el estomago)',
    ),
    avoid: frames(
      '(no|nunca|jamas|tampoco) (como|comemos|bebo|consumo|(puedo|debo) (comer|beber|consumir))|(deje|he dejado) de (comer|beber|tomar|consumir)|llevo ~ (anos|meses) sin (comer|beber|probar) _',
    ),
    dislike: frames(
      'no me (gusta|gustan|agrada*|va|van)|odio|detesto|aborrezco|no (soporto|aguanto|puedo con)|me (da|dan) asco|no soy [muy] (fan|amante) de _',
      '_ no me (gusta|gustan|va|van)|me (da|dan) asco|no (lo|la|los|las) (soporto|aguanto)',
      '_ (lo|la|los|las) (odio|detesto)|no (es|son) lo mio|no (lo|la|los|las) puedo ni ver',
      'no puedo [ni] ver|le tengo (asco|mania) _',
    ),
    like: frames(
      'me (gusta|gustan|encanta|encantan|fascina|fascinan|chifla|chiflan|flipa|flipan|apasiona|vuelve* loc*)|adoro|^amo|soy [muy] (fan|amante|fanatic*) (de|del) _',
      'mi * (favorit*|preferid*) (es|son) _',
      '_ (es|son) mi [*] (favorit*|preferid*|debilidad|perdicion)|me (encanta|encantan|fascina|chifla)',
      'me (pirra*|pierde*|priva*) _',
    ),
  },
  givesUp: frames(
    'evito|(intento|procuro|trato de|tengo que|debo) evitar|(no|nunca) (tomo|pruebo|puedo (tomar|probar))|deje|he (dejado|eliminado|quitado)|elimine|tengo prohibid* _',
    '(como|dieta|vivo) sin|(no|nunca) me (sugieras|recomiendes|propongas) _',
    '_ ni (lo|la|los|las) pruebo|no (lo|la|los|las) (como|tomo|pruebo|puedo)|(esta|estan) prohibid*|(lo|la|los|las) tengo prohibid*',
    '^(nada de|no mas|cero) _ [para mi] (nunca|jamas|para siempre)',
    '_ (lo|la|los|las) (evito|deje|he dejado)',
  ),
  prefers: cues('prefiero|soy mas de|me (gusta|gustan) mas|soy [muy] golos*|siempre tomo el'),
  aims: cues(
    '(mi|el|^) (objetivo|meta|proposito) ~ (es|de|:)|^objetivo|me he propuesto|estoy (entrenando|preparando*) (para|un|una|el|la)|me preparo para|estoy en (volumen|definicion)',
  ),
  wants: cues(
    'quiero|quisiera|me gustaria|necesito|intento|busco|pretendo|espero|tengo que|voy a|estoy (intentando|tratando|buscando)|he decidido',
  ),
  goals: cueTable({
    loseWeight: `(perder|bajar|quitarme|quemar|reducir) ~ ${WEIGHT}|adelgazar|definir|definicion`,
    muscle: 'muscul*|fuerza|mas fuerte|volumen|tonificar',
    gainWeight: `(ganar|subir|coger|aumentar) ~ ${WEIGHT}|engordar`,
    keepWeight: `mantener* ~ ${WEIGHT}`,
    event: 'maraton|triatlon|carrera|# (k|km)|en forma|dominada*|llegar a [los] #',
    habit:
      '(comer|beber|tomar|dormir|caminar|entrenar|cocinar) (mas|menos|mejor|sano)|reducir|mejorar|(al|por|cada) dia|diari*|(a la|por) semana',
  }),
  facts: cueTable({
    work: '^trabajo (de|en|como|a|por|desde|para|los|turno*|hasta)|teletrabajo|(hago|tengo) turno*|soy (enfermer*|medic*|profesor*|maestr*|estudiante|camioner*|ingenier*|cociner*|camarer*|programador*)|estoy jubilad*',
    home: '^vivo (en|con|sol*)|me (mude|he mudado)',
    age: '^tengo (#|*|* y *) anos',
    height: '^mido (#|un|uno)',
    family: '^tengo * (hij*|nin*|bebe)|^cocino para|^soy (madre|padre|mama|papa)',
    routine:
      '^(juego|entreno|corro|nado|voy|hago|practico|salgo) ~ (los (lunes|martes|miercoles|jueves|viernes|sabados|domingos|fines)|todos los|todas las|cada|(a la|por) semana)|^juego (al|a)|^(nunca|no) desayuno|^suelo|^no tengo (horno|cocina|microondas|gimnasio)|^no se cocinar|^hago ayuno|^viajo mucho',
    health: '^(soy (diabetic*|hipertens*)|tengo (diabetes|hipertension|[el] colesterol)|estoy embarazada)',
  }),
};
