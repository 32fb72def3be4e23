import { cues } from '@tracker/core/text/cues';

import { cueTable, frames, type MemoryWords } from './memory-words';

const VERY =
  '[really|absolutely|just|totally|also|actually|honestly|generally|usually|simply|strictly|do|still|kind of|completely|now|always]';
const I = `(i|we|^) ${VERY} ${VERY}`;
const I_AM = `(i'm|i am|we're|we are|^am|^) ${VERY}`;
const I_HAVE = `(i've|i have|i|we've|we|^) ${VERY}`;
const DONT =
  "(don't|do not|never|no longer|won't|will not|can't|cannot|can not|can no longer|mustn't|shouldn't)";
const BADLY = '[severely|very|highly|deathly|seriously|super|mildly|slightly|a bit|badly|extremely|quite]';
const WEIGHT = '(weight|fat|kg|kgs|kilo*|lb|lbs|pound*|stone|belly)';

export const en: MemoryWords = {
  openers: cues(
    '^(and|but|so|also|plus|oh|ok|okay|hey|hi|well|actually|honestly|tbh|please|because|cause|since|as|although|anyway|sorry|yeah|fyi|btw|ps)',
    '^(by the way|heads up|[just] so you know|for (the record|future reference|your info*)|just a heads up|to be honest|turns out|you should know [that])',
    '^((can|could|will|would) you|from now on|going forward|i (just found out|forgot to (say|mention)|should mention) [that]|one more thing|quick note)',
  ),
  closers: cues(
    '(please|thanks|thank you|btw|by the way|fyi|lol|haha|tbh|though|ok|okay|[just] so you know)$',
  ),
  remember: cues(
    "^(remember|don't forget|do not forget|(keep|bear) in mind|note that|make a note|note down) [that]",
  ),
  self: cues('i|me|we|my'),
  others: cues(
    '(my|our|his|her|the|a) [best|little|big|older|younger] (sister|brother|mum|mom|mother|dad|father|wife|husband|partner|girlfriend|boyfriend|gf|bf|fiance*)[s]',
    '(my|our|his|her|the|a) [best|little] (friend|mate|son|daughter|kid|child*|baby|toddler|parent|family|boss|colleague|coworker|roommate|flatmate|neighbo*)[s]',
    '(my|our|the) (aunt*|uncle|cousin*|niece|nephew|gran*|in laws|guest*|dog|cat|client*)|he|she|they|everyone|people|someone',
  ),
  passing: cues(
    'today|tonight|tomorrow|yesterday|last night|this (morning|afternoon|evening|week|weekend|time|once|meal)|for (now|once|the day|a day)|right now',
    'if|unless|suppose|imagine|maybe|might|perhaps|wish|used to|as a (kid|child)|thinking (of|about)|considering|pretend*|not sure|whether|almost|joking|kidding',
  ),
  lasting: cues(
    '(from|starting|as of|since) (today|tomorrow|yesterday|this week)|if possible|if i can|almost (never|always)',
  ),
  forGood: cues('^(ever|for good|from now on|ever again|at all)$'),
  reported: cues(
    "(i|just|^|and|so) (had|ate|drank|grabbed|finished|ordered)|(i'm|am|just|^) having|log|kcal",
  ),

  pronouns: cues('it|them|the stuff|that stuff'),
  beforeSubject: cues(
    '^(a|an|the|any|all|to|on|of|both|eating|drinking|having|being|fully|strict|strictly|mostly|now|only|also|really|lifelong|committed|pretty much)',
    '^(severe|mild|bad|serious|slight|(taste|texture|smell|kinds|kind) of|anything (with|containing)|(food|foods|things) (with|containing))',
  ),
  afterSubject: cues(
    'since|because|due to|for (religious|ethical|health|medical|good|life|me|years|ages|about|over|almost|nearly|the (last|past)|#|* (year*|month*))|as a rule',
    '(#|a|two|three|few|*) (years|months|year) ago|last year|years ago|back in|in #|at all|any more|any longer|ever|now|nowadays|these days|again|too|either|as well',
    'completely|entirely|altogether|permanently|whatsoever|so much|very much|a lot|in (general|any form|my)|of any kind|with a passion|more than|by (a mile|far)',
    'from (now|today|tomorrow|my)|starting|all my life|my whole life|when|if|it|they|which|diet$|thing$|stuff$|after all|and (it|they|have|always|want)',
  ),
  listSeparators: cues('and|or|nor|&|/'),
  notSubjects: cues(
    'it|this|that|these|those|them|you|u|your|him|her|me|myself|my|i|how|what|when|where|why|idea|sound|app|life|mondays|everything|anything|nothing|one',
    'another|more|much|enough|less|too|late|after|before|until|out|alone|well|properly|a thing|#|logging|tracking|counting|weighing|admit|say|ask|know|think|see|be|face',
  ),
  foodWords: cues(
    'food*|cuisine|dish*|spic*|sweet*|savo(u|)ry|salt*|sour|bitter|sugar*|carb*|fried|processed|junk|veg*|fruit*|legume*|offal|organ*|grain*|nightshade*',
    'fodmap*|msg|gelatin*|cilantro|coriander|raw|fizzy|drink*|snack*|dessert*|takeaway*|animal products|sulphite*|sulfite*',
  ),
  groups: cueTable({
    redMeat: 'red meat*',
    pork: 'pork|pig',
    beef: 'beef',
    poultry: 'poultry|chicken',
    meat: 'meat|meats|animals',
    shellfish: 'shell fish|crustacean*|mollus*',
    seafood: 'sea food',
    fish: 'fish',
    egg: 'egg|eggs',
    dairy: "(dairy|milk) product*|dairy|lactose|[cow's] milk|casein",
    gluten: 'gluten|wheat',
    peanut: 'peanut*|groundnut*',
    treeNut: 'tree nut*',
    nuts: 'nut|nuts',
    soy: 'soy|soya|soybean*',
    sesame: 'sesame [seed*]',
    alcohol: 'alcohol|booze',
    honey: 'honey',
    caffeine: 'caffeine',
  }),
  diets: cueTable({
    vegan: 'vegan|plant based',
    vegetarian: '[lacto] [ovo] (vegetarian|vegitarian|vegeterian)|veggie$',
    pescatarian: 'pesc(a|e)tarian',
    halal: 'halal [food|meat]',
    kosher: 'kosher [food]',
    coeliac: 'c(o|)eliac [disease]',
    teetotal: "teetotal*|sober|non drinker|(don't|do not|never) drink",
    lowCarb: 'keto|ketogenic|low carb',
  }),

  forget: frames(
    '^(forget|unlearn|stop remembering) [about|that|what i (said|told you) [about]] _',
    '^(remove|delete|drop|erase|clear) _ from (your|my|the) (memory|notes|restrictions|preferences|goals)',
  ),
  lastLesson: cues('^[that|it|this|i said that|the last (thing|one)]$'),
  everything: cues('^(everything|all) ~ (about me|you know|learned|learnt)'),
  retract: frames(
    `${I_AM} (not|no longer) [actually|really] (allergic|intolerant) to _`,
    `${I_AM} (not|no longer) [actually|really] _ (intolerant|free)`,
    "(i'm|i am) (not|no longer) [actually|really]|^no longer|i (stopped|quit|gave up) being _",
    "i (don't|do not|no longer) (avoid|hate|dislike|mind)|i (stopped|quit) avoiding|i (outgrew|grew out of) [my] _",
    "i (don't|do not|no longer) have [a|an] _ (allergy|intolerance)",
    "i no longer (want|need) to|i'm done (with|trying to) _",
    "i (don't|do not) (want|need) to _ any more",
  ),
  resume: frames(
    "(i|i'm|i am|i've|i have|^) [can|started|have started] (eat|eating|drink|drinking|have) _ (again|now|these days)",
    "(i'm|i am|i've gone|i went|^) back (on|to (eating|drinking))|i (can|do) (eat|drink)|i['ve] reintroduced _",
    '_ (is|are) (fine|ok|okay|back on the menu) [for me] (now|again)',
  ),
  follows: frames(
    "i'm|i am|we're|we are|(i've|i have|^) (been|gone|become|turned)|(i|^) (went|became|turned)|^being|^as|^going _",
    `(i'm|i am|i've been|^) (going|doing|on|following|eating)|${I} [only|can only] (eat|keep|follow|do|stick to) _`,
    "(i|i've|i was|^) [been] (have|got|diagnosed with)|(has|have|needs|need) to be|must be _",
    '^i _',
    '_ (here|only|for (#|*) years|since)',
  ),
  stances: {
    allergy: frames(
      `(${I_AM}|(i've|i have) [always] been) ${BADLY} (allergic|alergic) to _`,
      `${I_HAVE} [have|got|developed] [a|an] [*] allerg(y|ies) to _`,
      "i have|i've got|i got|i've|^have|^got|^my|i developed|diagnosed with _ allerg(y|ies)",
      '_ allerg(y|ies) [here] $',
      '_ (give|gives) me (hives|a rash|anaphylaxis)|(could|would|can) [literally] kill me',
      '_ (make|makes) my (throat|tongue|lips|face|mouth) (swell|itch|close)|(bring|brings) me out in',
      'i (get|come out in|break out in) [a] (hives|rash) (from|with|when i eat|after eating)|i (react|have a reaction) [badly] to _',
    ),
    intolerance: frames(
      `${I_AM} ${BADLY} (intolerant|sensitive) (to|of)|(an|a) (intolerance|sensitivity) to|i can't (tolerate|digest) _`,
      "i'm|i am|i have|i've got|^ _ (intolerant|intolerance|sensitivity)",
      "_ (doesn't|don't|does not|do not) agree with me|(upsets|upset) my stomach|(makes|make) me (ill|sick|bloated)",
      "_ (and i|and me) (are not|aren't|don't) (friends|get (on|along)|mix)|(doesn't|don't) (sit well|like me)|(wreck*|mess* with|mess* up) my (stomach|gut*)|(give|gives) me (wind|gas|heartburn|the runs|cramps)",
    ),
    avoid: frames(
      `${I} ${DONT} [ever|really|usually] (eat|drink|consume)|${I_AM} not (allowed|supposed|able) to (eat|drink|have) _`,
      `${I_HAVE} (stopped|quit|given up|gave up) (eating|drinking)|(i'm|i am) (not|no longer) (eating|drinking) _`,
      "(i|^) haven't (eaten|touched) _ (in|for) [*] years",
      "(i|^) haven't (had|eaten|touched) _ (in|for) [*] years|since (#|i was|school|college|uni*)",
    ),
    dislike: frames(
      `${I} (hate|dislike|detest|loathe|despise|(can't|cannot) (stand|bear|stomach|abide)|(don't|do not) [really|much] (like|enjoy|care for)) _`,
      `${I_AM} not [really] (a [big|huge] fan of|keen on|into|fond of|big on|crazy about)|${I_HAVE} never liked|i've gone off _`,
      "_ (is|are) (disgusting|gross|revolting|vile|not my thing)|(grosses|gross) me out|(isn't|aren't) [really] my thing|(makes|make) me gag",
      `${I_AM} not [much of] a _ (person|fan|eater)`,
      '_ (taste|tastes) like soap|(is|are) the (worst|devil)$',
      "_ (is|are) (not|just not) for me$|(isn't|aren't) for me$|(is|are) (nasty|horrible|awful|yuck*)$",
      `${I_HAVE} never been (a [big|huge] fan of|keen on|into|big on) _`,
      'i have (a thing against|an aversion to) _',
    ),
    like: frames(
      `(i|we) ${VERY} ${VERY} (love|like|adore|enjoy|live for|can't get enough of)|^(love|adore)|i've always (loved|liked) _`,
      `${I_AM} [a] [big|huge|massive] (fan of|obsessed with|crazy about|fond of|partial to|sucker for|addicted to)|i'm [really|big] into _`,
      'my [all time|absolute] (favo(u|)rite|fave|fav) [*] [*] (is|are|has to be) _',
      '_ (is|are) [easily|definitely|by far|one of] my [all time|absolute] (favo(u|)rite*|fave|fav|weakness)',
      `${I_AM} a [big|huge] _ (lover|fan|addict)`,
      'i could (eat|live on|live off) _ (every|all) day|forever',
      '^nothing beats [a good] _',
    ),
  },
  givesUp: frames(
    `${I} [try to|have to|need to|must|tend to] (avoid|(stay|keep) (away from|off)|steer clear of)|${I_AM} (avoiding|cutting out|giving up|off|staying off) _`,
    `${I} ${DONT} (have|do|touch|take)|${I_HAVE} (gave up|given up|quit|cut out|ditched|sworn off|eliminated)|${I_AM} not allowed _`,
    `${I_HAVE} cut _ out`,
    "(i'm|i am|i eat|i've gone|i went|i've been|i need to eat|to be) _ free [diet|now|for *|since *] $",
    '_ (is|are) [*] (off the (menu|table)|off limits|a no go|forbidden|banned|out for me)',
    '^no [more] _ (for me (ever|from now on|for good)|ever|from now on|in my diet)',
    "^(never|don't|do not|stop) [ever] (suggest*|recommend*|offer*) [me] _",
    '_ (is|are) a [hard|big|definite|firm] (no|pass|nope) [from me|for me|no] $',
    '^no [more] _ for good',
    '^(keep|leave) _ (out of|off) (my|your) (suggestions|diet|menu)',
    "_ (isn't|is not|aren't|are not) something i (eat|drink|do|can have)",
  ),
  prefers: cues(
    "(i|^) [much|really|generally|usually|always|do] prefer|(i'd|i would) [much|always] rather ~ than|i have a sweet tooth|i've got a sweet tooth",
    'i (like|love|take|want) my (coffee|tea|eggs|steak|food|meals|breakfast*|lunch*|dinner*|toast|curry)|i like to (eat|cook|train|keep|have|work out)|more of a ~ person',
  ),
  aims: cues(
    "(my|^|the) [main|new|big|current|long term|fitness] (goal|aim|objective|ambition|resolution|target weight|goal weight) ~ (is|to|'s)|^goal",
    "(i'm|i am|^|i've been|started) (training|prepping|preparing) for|(i'm|i am|^) [currently] (bulking|on a (cut|bulk)|cutting for|working towards)",
    'i (want|would like|need|hope) to (be|reach|weigh|get to|hit) # (kg|kgs|kilo*|lb|lbs|pound*|stone)',
  ),
  wants: cues(
    `${I} (want|wanna|need|hope|plan|aim|intend|would (like|love))|i'd [really] (like|love)|i've decided`,
    "(i'm|i am|^|i've been) [really|currently|just] (trying|aiming|hoping|looking|planning|determined|working on|going to|gonna)",
  ),
  goals: cueTable({
    loseWeight: `(lose|losing|loose|drop*|shed*|shift|cut|burn) ~ ${WEIGHT}|(slim*|get) down|(dress|jeans|clothes) size*|get (lean*|shredded)|(weight|fat) loss|on a cut|lean out`,
    muscle: 'muscle*|bulk*|get* (strong*|bigger|toned|jacked)|tone up|strength|six pack|abs',
    gainWeight: `(gain*|put* on|add) ~ ${WEIGHT}`,
    keepWeight: `(maintain*|keep|stay at|hold) ~ ${WEIGHT}`,
    event:
      'marathon|triathlon|ironman|# k|race|(bench|squat|deadlift|lift|run|swim) [a|my] (#|sub|body*)|pull up*|get (fit*|in shape|back in shape)',
    habit:
      '(eat*|drink*|get*|cook*|walk*|sleep*|train*|exercis*|work out) (more|less|fewer|healthier|better|cleaner)|cut* (down|back)|reduce|lower my|improve|(a|per|every|each) (day|week)|daily',
  }),
  facts: cueTable({
    work: `${I} [mostly] work (as|at|in|from|for|night*|shift*|late|long|early|remote*|weekend*|part|full|on|a|an|the|#|rotating)|i'm (a|an) [*] (nurse|doctor|teacher|student|driver|engineer|developer|chef|firefighter|pilot|worker)|i (have|do) a * job|my job|i'm (retired|on (nights|night shift*))|i do (night shift*|shift work)`,
    home: "i (live|moved) (in|to|with|alone|on|by)|i'm (from|based in|living)",
    age: "(i'm|i am|i [just] turned) # (years old|yo|$)",
    height: "(i'm|i am) (# (cm|m|ft|foot|feet)|#'#|~ tall)|my height",
    family:
      "(i|we) (have|'ve got) [*] [young|little] (kid*|child*|toddler*|baby|twins|son*|daughter*)|i cook for|i'm a [single|new] (mum|mom|dad|parent)",
    routine:
      "i ~ (every (day|morning|evening|night|week*|*day)|[on] (mon|tues|wednes|thurs|fri|satur|sun|week)days|(times|days|once|twice) (a|per) week|most (days|mornings))|i (play|coach) *|i (train|run|swim|lift|work out) (in the (mornings|evenings)|(before|after) work|at home)|i (cycle|bike|walk|run|commute) to work|i (always|usually|normally|never|don't) (skip|eat breakfast|cook|train|get up|wake up)|i (don't have|have no|only have) [a|an] (oven|kitchen|microwave|stove|gym|dumbbells)|i (can't cook|travel a lot|do intermittent)|i'm a [*] (runner|cyclist|swimmer|climber|*lifter)",
    health:
      "(i'm|i am|i have|i've got) [a] [type #|# (weeks|months)] (diabetic|diabetes|pregnant|breastfeeding|high (blood pressure|cholesterol))",
  }),
};
