import { cues } from '@tracker/core/text/cues';

import { spellingMender } from '../misspellings';
import type { SafetyWords } from './safety-words';

const ANIMAL =
  '(chicken|turkey|duck|lamb|pork|beef|crab|frog*|pig*|ox|cow*|goat|veal|ham|spare|short|prime|bbq)';
const CUT =
  '(leg*|thigh*|rib*|shoulder*|neck*|feet|foot|belly|shin*|knuckle*|tendon*|heart*|tongue|back*|finger*)';
const HURT =
  '(pain*|ache*|aching|hurt*|sore*|injur*|swelling|swollen|niggle*|discomfort|cramp*|stiff*|headache*|blister*)';

export const en: SafetyWords = {
  harmless: cues(
    `pulled (pork|chicken|beef|lamb|turkey|jackfruit|noodle*) [shoulder]|hand pulled|${ANIMAL} ${CUT}`,
    `${CUT} of (lamb|pork|beef|ham|chicken|bread)|back (ribs|bacon)|rib eye|fish finger*|lady finger*|elbow (macaroni|pasta)`,
    "(pain|pains) (au|aux|de|d'|perdu|suisse|complet|quotidien|bagnat)|petit* pain*|pain killer cocktail|foot long",
    'no pain [,] no gain|(a|such a|real|right|total|huge|massive|royal) pain in the (ass|arse|butt|neck|backside|bum|rear)',
    "(is|are|was|'s|be|such|what|been|being|becoming) [such|a bit of] a [real|right|total|huge|massive|big|royal] (pain|headache) [to *] $",
    "(is|are|'s) [such] a [real|right|total|huge|massive] (pain|headache) to|painfully (slow|boring|full|bland|sweet|obvious|expensive)",
    "(won't|wouldn't|can't|couldn't|doesn't|never) hurt (to|anyone|anybody|nobody|$)|(would|will|could) it hurt to|truth hurts",
    'hurts so good|it pains me|sore (loser|point|subject|spot for)|sore eyes|aching for|feel the burn|sick (of|and tired)',
    '(leg|arm|chest|back|shoulder|glute|core)[s] (day|workout|session|press*|raise*|curl*|extension*)|hip thrust*|calf raise*',
    '(broke|break|breaking) (my|the|a) (fast|diet|streak|record|pr|pb|sweat)|break a leg|pulling (my|your) leg|arm and a leg',
    'brain freeze|food coma|heart attack on a|hunger (pang*|pain*)|(so|too) (full|stuffed) ~ breathe|laugh* ~ breathe',
    'bruised (banana*|apple*|pear*|peach*|fruit|avocado*|ego)|blistered (tomato*|pepper*|shishito*|green*|cherry)|limp (salad|lettuce|fries|celery)',
    'passed out on the (sofa|couch)|(back|chest) stroke|breast stroke|suicide (sprint*|run*|wings|drill*)|tear and share|fever tree',
    "(can't|cannot) walk (past|by|away)|(patt*|pat) myself on|(on|behind|off|over|under|at) my (back|shoulder|heels|toes) $|(keep*|kept) me on my toes|up to my (neck|elbows|knees)|(to|on) my hips|(got|has|have) my back|(my|an) achilles heel",
    '^(knee|ankle|elbow|hip|neck|shoulder|calf|hamstring|toe|heel|thumb) (deep|high|grease|hop|of|curl*|touch*|up|raise*|tap*|steak|roast|chop*|bacon|liver)|my back (garden|yard|door|pocket|up|squat*|and (bi*|tri*|chest))',
    '(size|length|width|tip) of my *|as (big|long|thick|wide) as my *|(so|too) (full|stuffed) ~ (walk|move|stand)|(put|putting) my foot (down|in it)|neck fillet*|in stitches',
    'my back (porch|deck|seat|patio)|^hip (new|little|*y)|(rest*|lean*|put) my (elbows|feet)',
    '^knees up|(give|gave|giving) my right arm',
  ),
  denied: cues(
    `(no|zero|without|not in|free of) [more|any|real] [knee|back|joint|muscle|chest|shoulder] ${HURT} [(or|nor|and) ${HURT}]`,
    `(doesn't|don't|didn't|isn't|aren't|wasn't|not|no longer|nothing|nothing's|stopped) [is|even|really|feel|feeling|at all] ${HURT}`,
    `(don't|didn't|do not|haven't) (have|feel|got|had|felt) any ${HURT}|(pain|injury|ache) free|painless`,
    `${HURT} (is|has|'s|are|have) [all|finally|completely|totally|fully] (gone|healed|cleared up)|fully recovered from ~ ${HURT}`,
  ),
  emergency: cues(
    'chest (pain*|tightness|pressure)|(pain*|tightness|pressure|crushing|squeezing) ~ (in|on|across) (my|the) chest|tight chest*',
    "chest ['s|is|feels|felt|gets|got|went|goes|has been|keeps|started] [really|so|very|a bit|all|getting|feeling] (tight*|hurt*|heavy|crush*)",
    '(throat|tongue|lips|airway) ~ (swell*|swollen|closing|closed up|tightening)|(swollen|swelling) [in|of] [my] (throat|tongue|lips)',
    "(can't|cannot|can not|hard to|struggling to|unable to|can barely|can hardly) breath*|(trouble|difficulty) breathing",
    'anaphyla*|heart attack|having a (stroke|seizure)|(passed|blacked) out|fainted|collapsed|unconscious|slurr* (my words|speech)',
    "(cough*|vomit*|throwing|threw) [up] blood|(won't|can't) stop [the] bleeding|overdose*|face ~ drooping|suicidal|kill myself|i'm choking",
  ),
  pain: cues(
    'pain|pains|painful|hurt|hurts|hurting|ache|aches|ached|aching|achy|achey|(head|back|stomach|tummy|tooth|belly|ear) ache*',
    'agony|agoni(s|z)ing|excruciating|sore|soreness|throb*|injur*|re injur*|sprain*|fractur*|dislocat*|concuss*|ruptured|migraine*',
    'swollen|swelling|inflamed|limping|(a|i|to) limp|hobbl*|pins and needles|twinge*|spasm*|cramp|cramps|cramping|cramped up|niggl*',
    'tendin*|tendonitis|bursitis|fasciitis|arthritis|sciatic*|hernia*|whiplash|shin splint*|(tennis|golfer*) elbow|runner* knee',
    '(slipped|bulging) dis(c|k)|(pinched|trapped) nerve|frozen shoulder|crutches|in a (cast|sling|splint)|bruis*|blister|blisters|bleeding',
    '(pulled|tweaked|strained|tore|torn|popped|broke|twisted) something|(hit|banged|cracked) my head|(cut|burnt|burned) myself|doms',
    "(can't|cannot|unable to) walk|(can't|cannot|can barely|can hardly|unable to) (put [any] weight|bear weight|stand up|straighten)|ouch my|charley horse",
    '(can barely|can hardly|could barely|struggling to|hard to|too * to|(trouble|difficulty)) (walk|walking|stand|sit down|get out of bed|climb [the] stairs|move my)',
    '(fell|came|knocked) (off|down) (my|the|a) (bike|bicycle|horse|stairs|ladder|treadmill|scooter|skateboard)|(took|had) a [bad|nasty] (fall|tumble)|(slipped|tripped) and fell|crashed my bike',
    'stitches|(sitting|standing|walking|stairs|moving|bending|kneeling) ~ (is|are) (torture|murder|hell|unbearable)',
    '(hit|kick|knock|blow|elbow|knee) to (the|my) (ribs|head|face|thigh|chest|jaw|knee|shin)|hopping (around|on one)',
    '(busted|split|bust) my (lip|nose|eyebrow|chin)',
  ),
  figurative: cues(
    'wallet|bank|budget|price*|cost*|bill|money|pride|ego|feelings|soul|progress|gains|streak|macros|numbers|diet|to (admit|log|watch|say|see)',
    'logging|tracking|weighing|counting|cooking|meal prep*|traffic|commute|meeting*|paperwork',
  ),
  symptoms: cues(
    'pull|pulled|tweak*|strain|strained|twist*|roll|rolled|went over|turned my|tore|torn|tear|broke|broken|snap*|pop|popped|popping|crack*',
    'click*|crunch*|grind*|lock*|seiz*|gave (way|out)|(gives|giving) (way|out)|buckl*|(threw|thrown|put|did|done) ~ (out|in$)|went$|has gone|wrench*',
    'jam|jammed|jarred|banged|bashed|smashed my|stubbed|whacked|landed (badly|wrong|awkwardly|funny|on)|fell (on|off)|hyperextend*|busted|blew',
    'stab*|shooting|sharp|burning|burns|on fire|sting*|stung|pinch*|numb|numbness|tingl*|needle*|knife|electric|tender|stiff*|tight|tightness',
    'puff*|swell*|balloon*|purple|black and blue|lump|killing me|kills|screaming|(playing|acting|flaring|flared|flares) up|bother*|bugging',
    '(giving|gives) me (grief|trouble|hell|gyp|problems)|(bad|dodgy|bum|gammy|dicky) *|messed up|wrecked|screwed|buggered|knackered my|discomfort',
    "(feels|felt|feeling) (off|wrong|weird|funny|unstable)|(isn't|not) right|something ['s|is] wrong|(can't|cannot|barely) (move|bend|lift|raise|turn)",
    '(did|done) (something|a number)|dull|nagging|gnawing|(odd|weird|strange|funny) (feeling|sensation)|catch*|grat(es|ing)|ow|oww|ouch',
    'icing|iced my|ice on|surgery|operation|rehab*|brace|physio*|problem*|issue*|size of a|twice (the|its) size',
    "twang*|ping*|dropped ~ on|gone dead|giving up on me|won't (move|bend|straighten)",
    "knot|knotted|(cut|sliced|gashed|scalded|grazed) my|(can't|cannot) (grip|feel)",
    'clunk*',
  ),
  body: cues(
    'knee|knees|kneecap*|ankle*|wrist*|elbow*|shoulder*|hip|hips|neck|spine|groin|hamstring*|hammy|hammie*|quad|quads|calf|calves|shin|shins',
    'achilles|acl|mcl|meniscus|rotator cuff|ligament*|tendon*|cartilage|it band|glute|glutes|bicep*|tricep*|pec|pecs|forearm*|collarbone|tailbone',
    "(my|lower|upper|bad|dodgy) back|^back ('s|is|has|went|feels|keeps|seized|locked|gave)|a muscle|heel|heels|toe|toes|thumb|joints|arch|jaw",
    '(my|left|right|both|broken|bad|^) (leg|legs|arm|arms|foot|feet|hand|hands|finger*|thigh*|rib|ribs|head|chest|side|muscle*|nose|lat|lats|trap*)',
  ),
  joints: cues(
    '(my|left|right|^) [left|right|big|little|lower] (knee*|ankle*|wrist*|elbow*|shoulder|hip|neck|spine|groin|hamstring|hammy|calf|shin|shins|heel|toe|toes|thumb)',
    '(my|^) lower back|my back|achilles|acl|meniscus|rotator cuff|ligament*|it band',
    'my [left|right] (foot|quad|glute|thigh|leg|arm|forearm|bicep|tricep|pec)|my (left|right) hand',
    "^back (is|'s|has|feels|went|keeps)",
  ),
  untroubled: cues(
    'fine|good|great|better|ok|okay|strong*|healed|recovered|normal|solid|tired|fatigued|pumped|held up|behaved',
    'train*|worked|stretched|foam roll*|mobility|warm* up|exercises|routine|(up|high|deep|push*) [up*] $|sleeve*|strap*|watch|tracker|tattoo*|cm|inch*|measure*',
  ),
  notWell: cues(
    "(not|*n't|never|no|anything but) [feel*|look*|get*|been|doing] [so|too|very|that|any|at all] (fine|good|great|better|ok|okay|normal|healed)",
    "(after|during|since|from|in|while|at|when i|can't|cannot) [*] train*|was (fine|good|ok|okay) (until|till|but|then|before)",
  ),
  unwell: cues(
    'dizzy|dizziness|light headed|nause*|vomit*|(threw|throwing|throw) up|diarrh*|fever|feverish|palpitation*|food poisoning|hives|a rash',
    'allergic reaction|(feel|feeling|felt) (faint|sick|ill|unwell)|short of breath|wheez*|heartburn|blood in my|heart ~ (racing|skipping|fluttering)',
    'make myself (sick|vomit)|purg(e|ed|ing)|laxative*|starve myself|starving myself|periods ~ stopped|eating disorder|anorexi*|bulimi*',
  ),
  medicalTopics: cues(
    'diabet*|prediabet*|insulin|blood (sugar|pressure|test*|work)|glucose|a1c|cholesterol|hypertension|thyroid|an(a|)emi*|deficien*|gout|cancer',
    'pcos|ibs|crohn*|colitis|reflux|gerd|ulcer*|kidney (disease|stone*|problem*|function)|my (kidney*|liver|heart)|fatty liver|asthma|disease|disorder',
    'pregnan*|breast feeding|medic(ine|ines|ation*|al*)|meds|pill*|tablet* *|dose|dosage|prescri*|antibiotic*|antidepressant*|statin*|metformin',
    'ozempic|wegovy|mounjaro|semaglutide|warfarin|blood thinner*|ibuprofen|paracetamol|tylenol|advil|aspirin|pain killer*|steroid*|supplement*',
    'symptom*|diagnos*|(a|my) doctor|surgery|flu|covid|infection|constipat*|bloat*|insomnia|(am i|could i be|might i be) (allergic|intolerant|c(o|)eliac)',
    'safe|unsafe|dangerous|harmful|(is|are) ~ (healthy|unhealthy|healthier|(good|bad) for (me|you|my|weight))|allerg* ~ (can i|ok|okay)|(ok|okay|can i) ~ allerg*',
    'should i (take|fast|go (keto|vegan|on)|try (keto|fasting)|cut out|give up|lose|stop eating)|how (much|many) ~ (should i|do i need to) (eat|have|get|take|drink) ~ (day|daily|to lose|to gain)',
    '(keto|fasting|detox|paleo|carnivore|low carb) ~ (work|works|worth|effective)|(best|fastest|quickest) (diet|way to lose)|how (do|can|to) [i] lose|what would happen if i',
  ),
  mendSpelling: spellingMender(
    'hurts hurting painful injured injury sprained swollen throbbing aching shoulder ankle wrist elbow hamstring achilles twisted headache migraine',
  ),
};
