import { cues } from '@tracker/core/text/cues';

import { ENGLISH_NAMES } from './first-names';
import type { TalkWords } from './talk-words';

const KIN =
  'wife|husband|partner|girlfriend|boyfriend|gf|bf|fiance*|son|daughter|kid*|child|children|baby|toddler|mum|mom|mother|dad|father|parents|brother*|sister*|grand*|aunt|uncle|cousin|niece|nephew';
const OTHERS =
  'friend*|mate*|buddy|room mate*|flat mate*|house mate*|co worker*|colleague*|boss|neighbo*|guy*|girl*|boy*|man|woman|lady|guests|client*|coach|trainer|someone|stranger|date|ex|team|family|dog*|cat*|puppy|seagull*';
const PERSON = `((my|our|the|a|his|her) [little|big|older|younger|best|(${KIN}|${OTHERS})'s] (${KIN}|${OTHERS})|${ENGLISH_NAMES}|mum|mom|dad|hubby|grandma|grandpa|he|she|they|(everyone|everybody|someone|somebody) [else] [(at|in) [the] (work|office|table|home|party)]|the others)`;
const TOOK =
  '(ate|eats|eating|eaten|had|having|drank|drinks|drinking|ordered|got|stole|finished|took|nicked|swiped|devoured|demolished|scoffed|wolfed|polished|gobbled|inhaled|snatched|grabbed|went for|got into|helped (him|her|them)sel*|loves|likes|wants|tried)';
const EAT = '(eat|have|get|grab|order|make|cook|bake|try|drink|do|go for|pick up|buy)';
const EATEN =
  '(eat|ate|eaten|eating|have|had|having|drink|drank|drunk|drinking|touch*|get|got|order*|take|took|try|finish*|manage*|fancy|bother* with|feel like|end up|want)';

export const en: TalkWords = {
  eating: {
    opening: cues(
      'but|because|although|though|while|whereas|whilst|except|apart from|other than',
      "after (skipping|missing)|before (i|going)|(that|which) i (didn't|never)",
      'so (i|we|just|had|ate|got|went|grabbed|made|ordered|it|a|an|just|here|there)',
      '(only|just) (a|an|some|one|two|#)',
      `(and|then) [then] (i|i'm|i'll|i've|we|there|just|had|ate|drank|got|grabbed|didn't|skipped|will|now|tomorrow|later|gave|${PERSON} ${TOOK})`,
      "how (much|many)|what (should|can|do|does|is)|what's|(wish|if|dreamt|dreamed) i (had|ate|got)",
      'i (had|ate|got|just|only|stuck|went with)',
    ),
    closing: cues(),
    verbComesLast: false,
    ate: cues(
      "ate|eaten|had|having|drank|drunk|(i'm|am|been|just|currently|now) (eating|drinking)|finished",
      'grabbed|downed|nibbl*|snack(ed|ing)|munch*|sipp*|log|add|track',
      'scoffed|devoured|demolished|wolfed|polished off|inhaled|enjoyed|treated myself|caved|gave in',
      '(i|we) (got|ordered|went with|went for|stuck)|(breakfast|lunch|dinner|supper) was',
      'tried|tasted|stuffed|chugged|smashed|knocked back|tucked into|settled for',
      'ended up (with|having|eating|getting)',
    ),
    harmless: cues(
      "(couldn't|can't|could not|cannot) (resist|help|stop|say no)",
      "(didn't|did not|haven't|have not) ~ (anything|much|a thing) (but|except|besides|other than)",
      'nothing but',
      "(shouldn't|should not) have|(didn't|couldn't|did not|could not) [quite|even] finish",
      "never had (such|a better|better)|(best|worst) ~ (i've|i have) ever had",
      '(want|need|like|have|forgot|going) to (log|add|track|record|say|mention)',
      'almost (all|half|a whole|the whole|an entire|a full|#)',
      'nearly (all|half|a whole|the whole|a full|#)',
      '(skipped|skipping|left off|left out) the (cheese|sauce|dressing|mayo|bun|butter|cream|sugar)',
      "will do|i'd say|i would say|meal prep*",
    ),
    request: cues(
      '(can|could|would|will) (you|u) [please] (log|add|track|record|put|note)|maybe|probably',
      'i (think|guess)|about #|ish|guess (what|who)',
    ),
    skipped: cues(
      `(didn't|did not|haven't|have not|hadn't|never|not|won't|will not|couldn't|wasn't|don't|do not|can't) [even|actually|really|yet|to|be|get to|get round to] ${EATEN}`,
      'skip|skipp*|missed|passed on|turned down|said no to|resisted|refused|declined|avoid*|stayed away',
      'went without|fasting|forgot (to (eat|drink|have|take|bring|pack)|my)',
      '(almost|nearly) (caved|had|ate|got|ordered|bought|grabbed|gave)',
      '(threw|thrown|tossed|chucked|binned) ~ (away|out|bin|trash)|threw (it|my|the|his|her)|binned',
      '(dropped|spilled|spilt|burnt|burned) (my|the)',
      'left ~ (at (home|work)|(in|on) (the|my) (fridge|car|bag|counter|table|desk|bus|train|kitchen)|untouched|behind)',
      "(ran|run|we're|i'm|were|was|all|sold) out of|^no ~ (today|tonight|for me|yet|this morning)$",
      "went (off|bad|mouldy|moldy)|(don't|do not) (log|count|add|track)",
      "(stayed|staying|laid|laying|kept|keeping) off|held off|gave ~ a miss|didn't (go near|need)|^zero",
      '(ditched|forgot) (breakfast|lunch|dinner)',
      "(couldn't|can't|could not) (face|stomach|get)|(sick|tired|bored) of (my|the)",
      '(place|shop|cafe|restaurant|kitchen|canteen) (was|is) (closed|shut)',
      'no (time|room|appetite) for (my|the)|ended up not|decided against|cut(ting) out',
      "(is|are|'s) still (in|on|sitting)",
      'walked [right|straight] (past|by|away from)|steered clear|managed (not to|to avoid|to resist)',
      'held out against',
      '^out of|(sold|selling|donated|returned) (my|the|all)',
    ),
    planned: cues(
      '(wish|if|dreamt|dreamed) i (had|ate|got)',
      `(going|goin|planning|plan|about|want|wanted|hoping|hope|need|intend|tempted|supposed|meant|love|like|used|ought|have|dying|off|out) to ${EAT}`,
      `(gonna|wanna|gotta) ${EAT}`,
      `(i'll|we will|i will|will|might|may|should|could|would|i'd|let's|shall) [probably|just|really|be|definitely|maybe] (${EAT}|having|eating|making|murder|kill|love|like|use|demolish)`,
      '(thinking|think|dreaming|dream|dreamt|dreamed|fantasi*) (of|about)|planning|considering|crav*',
      'fancy (a|an|some)|(want|wanted|need|fancied|planned on|planning on) (a|an|some|my)',
      '(i|really) (want|need|miss)|feel like|in the mood|wish|if i|what if|tempted|tempting|hungry for',
      'tomorrow*|tmrw|tmr|next (week*|month|time|*day)|for later|later (on|today|tonight)|later$',
      "in an hour|can't wait|looking forward|remind me|on (its|the) way$|in the oven$",
      '(packing|prepping|defrosting|marinating|saving)|(having|making|cooking) ~ (later|after)|used to',
      "(we're|i'm|we are|i am) (having|doing|getting|going for) ~ (on *day|weekend)",
      "(we're|i'm|we are|i am) (making|cooking|baking|ordering|roasting)|on the menu|plan is",
      'for the weekend|(heading|headed|off) [out] for',
      "will be|(going|gonna) [to] be|debating|deciding|torn between|whether|^[i'm|was] thinking",
      "(can't|cannot) decide|tonight's plan|lined up",
      'prepped|packed (my|a)|for the morning|still waiting for (it|them|my|the (food|delivery))',
      'freezing (my|the)|batch cook*',
    ),
    others: cues(
      `${PERSON} ['s|has|have|is|are|was|were|just|all|both|only|already|also] [just] ${TOOK}`,
      `(he's|she's|they're) ${TOOK}|(eaten|stolen|taken) by`,
      `${PERSON} ~ (allerg*|intoleran*|hates|vegan|vegetarian|avoids|prefers|gave up|given up|quit|can't|cannot|doesn't|won't|never|always|favo*)`,
      `(gave|fed|give|giving|feeding|served|offered|handed) (~ to ${PERSON}|${PERSON}|him|her|them|~ away)`,
      `(made|cooked|packed|bought|got|baked|ordered|making|cooking) (~ for (${PERSON}|him|her|them)|(my|the) (${KIN}))`,
      '^[and|but|then] (the|my|our|his|her|some) ~ (ate|eats|is eating|was eating|drank|is drinking|stole|nicked|scoffed|devoured|demolished|wolfed|polished off)',
      '(baked|baking|made|making|cooked|bought) ~ for (the|a|my) ~ (fair|sale|party|office|fundraiser|potluck|birthday)',
      '(was|were|got) offered',
    ),
    shared: cues(
      "(i|we|i've) [just|finally|already|only|also] (ate|drank|eaten|scoffed|devoured|demolished|wolfed|finished|polished)",
      `(and|&) (i|me) [both] ${TOOK}|(i|me) and|(${TOOK}|gave|made|bought|brought) (me|us)`,
      'for (me|us|myself)|and (me|myself)|we|so did i|with me|shared|split|(it|they) (had|got)|^they had',
    ),
    aside: cues(
      'price*|(is|are|so|too|got|getting|more) (expensive|pricey|overrated|underrated)|recipe for',
      'groceries|grocery (list|shopping)|shopping list|(need|have) to buy|stocked up|for the week',
      '(is|are) [really|so|very|not] (good for|bad for|high in|low in|healthy|unhealthy|fattening)',
      '(watching|watched|saw|read|reading) ~ (about|video|show|advert|ad|documentary)|smells (of|like)',
      '(looks|looked) like|piece of cake$',
      '(i|we) (have|have got|got) ~ (in the fridge|at home|in the freezer)|(planted|growing|selling)',
      '(calories|kcal|protein|carbs|macros|sugar) (in|of) (a|an|one|the|my)|^(calories|kcal) (in|of|for)',
      '^[i] [really|just] (love|hate|like|adore|dislike)',
      '(looks|smells|sounds|look|smell|sound) [so|really] (amazing|good|great|delicious|nice|bad|weird)',
      '(store|supermarket|shops|market|costco|shopping) (with|for|and (got|bought))',
      '(bought|picked up|got) ~ (at|from) the (store|supermarket|shops)$',
      '(apple (watch|health|pay)|(hands|legs|arms) shake)|expired|my (job|work) is',
      '(burn|burned|burnt|burning) [about|off|around] #|(target|goal|budget|limit) (is|to|of)',
      '(is|are) (closing|opening|on (sale|offer|special))|(has|have) (closed|opened|gone up)',
    ),
    contrast: cues(
      '^(but|so|just|only|instead|except|apart|other than|me|mine|while|whereas|though|and (i|there|me))',
      'for me|instead|ended up|settled for',
    ),
    insteadOf: cues('(instead of|rather than|in place of|not|no|without|minus) [the|a]$'),
    retracted: cues(
      "(i|but) (didn't|did not|resisted|held back|held off|stopped myself|said no|passed|changed my mind) [in the end|though]$",
      "(didn't|did not|never|haven't) [even|actually] (eat|eaten|drink|drank|touch*|have|had|ate) (it|any|them|one|any of it) [yet|though|in the end]$",
      '(none|not) for me|(threw|gave|binned) (it|them) [away|out]$|just kidding|jk$',
      "^[it's|that's] for (tomorrow|later)$",
      "still waiting for (it|them)|(hasn't|haven't|not) (arrived|come|here) [yet]",
      "^[but|and|so] [i] (couldn't|could not|can't) (eat|stomach|face) (it|them|any of it)$",
      "^[still|just|now] waiting (on|for) (it|them)$|^(it|they) (hasn't|haven't|never) (arrived|come|came)",
    ),
    gaveIn: cues(
      '(had|ate|got|grabbed|ordered|took|made|bought|tried|stole) (one|some|it|them|the same|one too|two|half|a (slice|piece|bite|few|bit|bowl)) [too|as well|anyway|myself|of it]$',
      '(caved|gave in|so did i|me too|so i did|went for it)$',
    ),
  },
  correction: {
    cancel: cues(
      'never mind|nvm|forget (it|that|this|about it)',
      '(cancel|undo|discard|scrap|disregard) [it|that|this|the last one|the card]',
      '(scratch|delete|remove|ignore|drop|bin|erase|skip) (it|that|this|them|all|everything|the (lot|whole thing|last|entry|meal)) [all|one|entry|meal]',
      "(don't|do not|no need to) (log|add|count|save|track|record|bother) [it|that|this|any of that]",
      'take (it|that) (off|out|back)',
      "(didn't|did not|never) [actually] (eat|have|drink|ate|had) (it|that|any of it) [after all|in the end]",
      '^(delete|remove)$|get rid of (it|that)',
      'start (over|again)|leave it|not that|wrong chat',
    ),
    fix: cues(
      '^[oh|ah|um|hmm|and|no|ok] (actually|sorry|oops|whoops|wait|correction|typo|well|my (mistake|bad)|hang on|hold on|nope|wrong|on second thought*|come to think of it|to be honest|tbh)',
      '^no$|actually$|sorry$',
      '(make|call) (it|that|them|those)|i (meant|mean) [to say]|meant|should (be|have been|say)',
      '(change|update|correct|set|fix|edit|move|put|log|bump|adjust) (it|that|this|them) [up|down] [to|on|as|under|for|at]',
      'more like|closer to|turns out|in fact',
      '[the] (label|packet|pack|package|packaging|menu|wrapper|box|app|website|scale|bottle|can|tub) (says|said|shows|lists|reads)',
      'according to the (label|menu|packet)|(weighed|checked|measured|counted) [it|them|again|the label]',
      '[i] only (had|ate|drank|managed|finished|got through)|[i] (had|ate|drank) only',
      '^(change|update|correct|set|move|make)|^(just|only)|^no (it|that|i|they|just|only)',
      'i (lied|messed up|misspoke|miscounted|was wrong)|wrong (day|amount|number)',
      'too (low|high|much|little)',
      "let's (say|go with|make it)|^say",
      '(should go|belongs|goes) (on|under|in|to)|(the|change) date',
    ),
    itWas: cues(
      '^[and|but|no|oh|actually|sorry] (it|that|they|those|this|these) (was|were|is|are) [actually|really|only|just]',
      "^[and|actually] (it's|that's)",
      '^[oh|actually] there (were|was only|was actually) [only|actually]',
    ),
    is: cues('(was|were|is|are|had|has|came to|comes to) [actually|really|only|just|about]'),
    swap: cues(
      'instead [of]|rather than|in place of|swap*|switch*|replac*|substitut*|sub|^not',
      "(wasn't|weren't|was not|were not|isn't)|not (a|an|the|my|#|one|two|three|today|yesterday)",
    ),
    swapSides: cues(),
    remove: cues(
      '^[and|oh|but|actually|also|sorry] [there was|there were|it had|i had|with] (no|without|minus|hold|skip|skipped|lose|less)',
      "[i] (didn't|did not|never) [actually|even] (eat|have|drink|touch|get|ate|had|finish)",
      "(there wasn't|there weren't) [any]|forget [about]|drop|ditch",
    ),
    erase: cues(
      'remove|delete|cancel|erase|get rid of',
      '^[and|oh|actually|please|also] (scratch|scrap|strike|take [off|out]|leave (off|out))',
      "(don't|do not) (count|log|include)",
    ),
    leftOver: cues("^[but|and|actually] [i] (left|couldn't finish|didn't finish) [out|off]"),
    denied: cues("(wasn't|weren't|isn't|not) (mine|for me)|was for ~|was (my|his|her) ~'s$"),
    only: cues('just|only'),
    each: cues('each|apiece|per (piece|one|slice)'),
    rather: cues('^(no wait|wait no|scratch that|or rather|make that)|^[sorry|oops|no] i (mean|meant)'),
    also: cues(
      '^[oh|and] (can|could) (you|u) [please|also] add|^please add',
      '^[oh|ah|ok|oops|sorry|wait|actually] (and|plus|also|add) [also|add]|^[but|only|except] with|^(throw in|include)',
      'i also|(too|as well)$',
    ),
    withIt: cues(
      "[i] had (it|that|them) with|(don't|do not) forget",
      '[it|they|that] (came|comes) with|washed (it|them|that) down with',
      '[i] (forgot|forgotten|missed) [to (say|add|mention)|about]',
      '(with|to|on|in|alongside) (it|that|them|this)|on the side|on top|to go with',
      'for (dessert|pudding|afters)|there was also',
    ),
    more: cues('^[and|plus|i] [had|ate] (another|a second|seconds)|(one|two|three|#) more'),
    multiple: cues('double*|twice|triple*|halve|times|x'),
    fresh: cues(
      "just (had|ate|drank|finished|got|grabbed|ordered|made|cooked|bought|downed|demolished)|later|now|^then|afterwards|(i'm|am) (having|eating)",
      'forgot to (log|track|record)',
    ),
  },
  reply: {
    beforeName: cues(
      '[and|please|can you] (save|remember|keep|store|add|make) [that|this|it|these|them] [meal|one|combo] (as|under) [a (usual|favo*) (called|named)|my usual|the name]',
      '[and] (save|add) ~ (usual*|favo*) [and] (as|called|named|call it)',
      '[and] (name|call) (it|that|this) [meal]|[and] make (that|this|it) my [usual]',
    ),
    afterName: cues('[please|pls|thanks|for next time|for me|instead]$'),
    save: cues(
      '[and|please|can you] (save|remember|keep|add|make) [that|this|it] [meal|one] [as|to|in] (a|my|the|one of my) (usual*|favo*|regular*) [meal*|please]$',
      '^save (that|this|it) [meal|one] [please|for next time]$',
    ),
    yes: cues(
      '^(yes|yeah|yep|yup|sure|ok|okay|k|alright|fine|cool|great|nice|perfect|good|got it|sounds good|go on|do it|right|lol|haha*|no|nope|nah)',
    ),
    replace: cues('replace|overwrite|update|^(yes|yeah|yep|sure|ok|okay|do it)'),
    ordinals: [
      cues('first|1st|former|top one'),
      cues('second|2nd|latter|middle'),
      cues('third|3rd'),
      cues('fourth|4th'),
    ],
    last: cues('last [one]|bottom one'),
    all: cues(
      '^[i had|had|oh|actually] (both|all (of them|three|3)|one of each) [of them] [please|actually]$',
    ),
    picking: cues(
      "(i'll|i will|let's) (have|take|go with|go for|do|try)|(go|going|went) (with|for)",
      'sounds (good|great|nice)|it is|option|number|that one|i (choose|pick|want)|give me',
      '^(yes|yeah|yep|sure|go on)',
    ),
    doubt: cues(
      "(seems|looks|sounds|feels|that's|thats|is) [a bit|way|really|kind of|so] [too] (high|low|wrong|off|a lot|much)$|(can't be|doesn't (look|seem|sound)|that's not) right|are you sure",
    ),
    greeting: cues(
      'hi|hii*|hey*|hello|hiya|howdy|yo|good (morning|afternoon|evening)|^(morning|evening)$|how are you',
      "what's up|sup",
    ),
    thanks: cues("thank*|thx|ty|cheers|ta|appreciate*|you're the best"),
    farewell: cues('bye|goodbye|good night|^night$|see (you|ya)|talk (later|soon)|gn'),
  },
};
