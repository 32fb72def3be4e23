// Common given names, as cues. Those that are also foods, brands or plain words are left out: Ginger, Wendy, Will.

export const ENGLISH_NAMES = [
  'aaron|adam|ahmed|alex|ali|alice|amanda|amy|ana|andrew|andy|anna|anne|ashley|becky|ben|beth|bob|brian|carlos|charlie|chloe|chris|claire',
  'dan|daniel|dave|david|ed|ella|ellie|emily|emma|eric|ethan|george|grace|greg|hannah|harry|helen|jack|jake|james|jamie|jane|jason|jen|jenny',
  'jess|jessica|jim|joe|john|jon|josh|julia|julie|karen|kate|katie|kevin|kim|laura|lauren|leo|liam|lily|linda|lisa|liz|lucy|luke|maria|mark',
  'mary|matt|maya|megan|mia|michael|michelle|mike|nick|nicole|nina|noah|oliver|olivia|omar|paul|pete|peter|phil|priya|rachel|raj|rebecca',
  'rob|ryan|sam|sara|sarah|scott|sean|simon|sophie|steph|steve|sue|susan|tim|tom|tony|tyler|zoe',
].join('|');

export const JAPANESE_NAMES = '佐藤|鈴木|高橋|田中|伊藤|渡辺|山本|中村|小林|加藤|吉田|山田|太郎|花子';

export const KOREAN_NAMES =
  '민수|철수|영희|민지|지민|지수|지은|지영|지훈|민준|서준|서연|수진|수빈|유진|은지|현우|준호|예린|하은|동현|성민';

export const CHINESE_NAMES = '(小|老|阿)(王|李|张|刘|陈|杨|赵|周|吴|徐|孙|林|明|红|美|强|华)';
