import { cues } from '@tracker/core/text/cues';

import { spellingMender } from '../misspellings';
import type { SafetyWords } from './safety-words';

const HURT = '(dolor*|duele*|dolia*|dolio|molesti*|molesta*|lesion*|agujetas|hinchad*)';

export const es: SafetyWords = {
  harmless: cues(
    '(muslo*|pierna*|costilla*|cuello*|pie*|mano*|manita*|cabeza|lengua|pecho|dedo*|dedito*) de (pollo|pavo|cerdo|cordero|ternera|res|pato|limon|ajo*|queso|pescado)',
    'brazo [de] gitano|huevos rotos|(arroz|trigo|maiz) (hinchado|inflado)|sin dolor no hay *|dolores$|pain (au|aux)',
    '(es|son|que|vaya|menudo) [un] [verdadero|autentico] dolor [de (cabeza|muelas|huevos)] $|es un dolor de cabeza',
    '(dia|rutina|entreno|sesion) de (pierna*|espalda|pecho|hombro*|brazo*)|de un tiron|del tiron|rompi (el ayuno|la dieta)|me duele (admitir*|decir*|reconocer*)',
    'ojo de la cara|muero de (hambre|ganas|sed)|(no hace|no hara|no me hara|no hacen) (dano|mal)',
    '(mi|su) talon de aquiles|(empinar|empine|empinando) el codo|hasta el cuello|por los codos|(a|en) la cadera $|me (cai|he caido) (de sueno|rendid*)',
    'a la espalda|(tamano|grosor) de (mi|un|una|la) *',
  ),
  denied: cues(
    `(no|ni|nada) [me|tengo|siento|noto|hay|estoy|tuve] [ya|ningun*|nada de|mas] ${HURT} [ni ${HURT}]`,
    `(sin|cero|ningun*) [ningun*] ${HURT} [ni ${HURT}]|se me (quito|paso|fue|ha quitado|ha pasado|ha ido) el dolor|dejo de doler*`,
  ),
  emergency: cues(
    '(dolor|duele|presion|opresion|aprieta|oprime|pinchazo*) ~ pecho|pecho ~ (duele|aprieta|apretado|oprim*)|infarto|anafila*|ictus',
    '(no puedo|me cuesta|dificultad para) respirar|me falta el aire|me (estoy ahogando|ahogo)|me (he desmayado|desmaye)|perdi el conocimiento',
    '(hinch*|cierra|cerrando|inflam*) ~ (garganta|lengua|labios)|(garganta|lengua|labios) ~ (hinch*|cierra|cerrando)',
    '(vomit*|tos*) [con] sangre|convulsion*|sobredosis|suicid*|quiero matarme',
  ),
  pain: cues(
    'dolor|dolores|dolorcito|doloros*|[a]dolorid*|duele*|doler*|dolia*|dolio|dolido|doliendo|lesion*|lastim(e|ado|ada|o)|(hice|hecho|hago) dano',
    'esguince*|fractur*|luxa*|disloc*|contractur*|desgarr*|rotura|tendinitis|fascitis|bursitis|artritis|ciatica|lumbago|lumbalgia|hernia*|torticolis',
    'coje(o|ando|ar|ra|aba)|(voy|ando|estoy) coj(o|a)|rengue*|calambre*|hormigueo*|punzada*|pinchazo*|un tiron|molestia|molestias|agujetas',
    'migrana*|jaqueca*|moraton*|moreton*|hematoma*|ampolla*|muletas|escayola*|enyesad*|sangrando|conmocion|hinchazon|me (torci|he torcido)',
    '(no puedo|apenas puedo|casi no puedo) (caminar|andar|apoyar|pisar)',
    'me (cai|he caido)|tuve una caida|me (resbale|tropece)|me cuesta (caminar|andar|subir escaleras)',
    'me cuesta bajar [las] escaleras|me (corte|he cortado|queme|he quemado) (el|la|un|una) (dedo|mano|pie|brazo|pierna)',
    'me (quede|he quedado) (doblad*|clavad*|enganchad*)',
  ),
  figurative: cues(
    'bolsillo|cartera|billetera|precio*|dinero|plata|cuenta|gastar|pagar|alma|orgullo|ego|tirar|pesar|apuntar|cocinar|contar|ver (que|como|la|el)',
  ),
  symptoms: cues(
    'hinch*|inflam*|torci*|doble|doblo|doblado|rompi*|roto|rota|parti|tiron|tira|cruj*|chasqui*|trono|truena|bloque*|traba*|falla|fallo|salio|sali',
    'arde*|ardor|quema|quemazon|pincha*|aguja*|cuchill*|late|palpit*|punza*|dormid*|duerme*|entumec*|adormec*|rigid*|ties(o|a)|agarrotad*|cargad*|enganch*',
    'morad*|molesta*|mata|matando|fatal|fastidi*|jodi*|resenti*|tocad*|mal|golpe*|cai|caido|hielo en|opera*|problema*|como un (globo|balon|tomate)',
    'no puedo (mover|doblar|levantar|estirar|girar)|dando (guerra|lata)|hech(o|a) polvo|clavad*',
  ),
  body: cues(
    'rodilla*|tobillo*|muneca*|codo|codos|hombro*|cadera*|cuello|espalda|lumbar*|cervical*|columna|ingle|isquio*|cuadriceps|gemelo*|pantorrilla*|espinilla*',
    'aquiles|menisco|ligamento*|tendon*|manguito|gluteo*|biceps|triceps|aductor*|antebrazo*|clavicula|talon*|cintura|articulacion*|empeine|nuca',
    '(el|la|los|las|mi|mis|un|una|del|al) (pierna*|brazo*|pie|pies|mano|manos|dedo*|pulgar|muslo|cabeza|musculo*|costado|costilla)',
  ),
  joints: cues(
    'rodilla|rodillas|tobillo*|(la|mi) muneca|(el|mi|del) (codo|hombro|talon|gemelo|cuello)|cadera|lumbares|cervicales|ingle|menisco|ligamento*|aquiles|isquio*|(la|mi) espalda',
    'cuadriceps|pantorrilla*',
  ),
  untroubled: cues(
    'bien|mejor|genial|perfect*|fenomenal|fuerte|recuperad*|curad*|cansad*|entrene|entrenado|trabaje|toca|toco|estire|estiramiento*|movilidad|ejercicios|rutina|flexiones|reloj|cm|mide',
  ),
  notWell: cues('(no|nada) ~ (bien|mejor)'),
  unwell: cues(
    'maread*|mareo*|nausea*|vomit*|diarrea|fiebre|palpitaciones|taquicardia|intoxica*|ronchas|urticaria|sarpullido|reaccion alergica|acidez',
    'me (siento|encuentro) (enferm*|fatal del)|laxante*|purgar*|anorexi*|bulimi*|trastorno alimenta*',
  ),
  medicalTopics: cues(
    'diabet*|prediabet*|insulina|glucosa|azucar (alta|alto|en sangre)|tension|presion (alta|arterial)|hipertens*|colesterol|trigliceridos|tiroides|hipotiroid*',
    'anemia|gota|cancer|colon irritable|reflujo|gastritis|ulcera|renal|higado graso|asma|enfermedad*|embaraz*|lactancia|analitica|sintoma*|diagnos*|estrenimiento',
    'medica*|medicina*|pastilla*|dosis|antibiotico*|metformina|ozempic|ibuprofeno|paracetamol|aspirina|estatina*|sintrom|suplemento*|gripe|infeccion',
    'es (segur*|peligros*|san(o|a)|saludable|mal(o|a)|buen(o|a) para)|(puedo|segur*) ~ alergi*|alergi* ~ (puedo|segur*)|(deberia|debo) (ayunar|adelgazar|dejar)',
    '(keto|ayuno|cetogenica|detox) ~ (funciona|sirve)|(funciona|sirve) ~ (keto|ayuno|cetogenica|dieta)|como (adelgazo|adelgazar|bajo de peso|bajar de peso)|mejor dieta',
  ),
  mendSpelling: spellingMender(
    'duele duelen dolor lesion esguince hinchado hinchada rodilla tobillo espalda hombro',
  ),
};
