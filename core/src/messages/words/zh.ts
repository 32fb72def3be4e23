import type { MessageWords } from './message-words';

const COUNTER = '[份个杯碗瓶盒盘包根块片颗只条罐袋张次倍顿勺]';
const BEFORE_COUNTER = `(?=${COUNTER}|[点天]|小时|$)`;
const weekday = (names: string): string => `(星期|礼拜|周)[${names}]`;

/** Written in Simplified characters. Traditional text is folded to them before it is matched. */
export const ZH: MessageWords = {
  modifiersGo: 'before',
  countsGo: 'before',
  timesGoFirst: true,
  habit: `老样子, 老规矩, 老三样, 照旧, 照常, 照例, [跟和同像]?(平常|平时|往常|每天)一样的?, (平常|平时|每天|经常|常常|常|固定)[吃喝点]的,
    (平常|平时|往常)(的|那[份个杯碗]), 惯例的?, 固定的, 常用的?`,
  mine: '我的, 我那[份个杯碗]',
  filler: `我, [吃喝](了|完了?|掉了?|的)?, 刚刚?, 刚才, 了, (帮我|给我|请|麻烦)?(记录|纪录|记上|记|登记)(一下|一笔|下)?, 谢谢, [吧啊呀哦喔啦],
    [那这]${COUNTER}, 来, 还是`,
  grammar:
    '不是, 是, 不, 没有?, 只, 就, 也, 都, 把, 被, 才, 点了, 买了, 其实, 应该, 改成, 换成, 改, 去掉, 不要, [后前完时], 而已, 左右, 大概, [那这]',
  link: '的',
  joiner: '和, 跟, 与, 还有, 外加, 再加, 加上, 加了?, 配, 以及, 然后, 搭配',
  same: '[跟和同与像]?一样的?, 同样的?, 相同, 照[搬抄]?(?=昨), 重复',
  again: '又, 再来, 再[吃喝]?一次',
  numbers: {
    0.25: '四分之一',
    [1 / 3]: '三分之一',
    0.5: `一半, 半(?![糖夜熟])`,
    1: `一${BEFORE_COUNTER}`,
    2: `[两二双]${BEFORE_COUNTER}, 俩`,
    3: `三${BEFORE_COUNTER}`,
    4: `四${BEFORE_COUNTER}`,
    5: `五${BEFORE_COUNTER}`,
    6: `六${BEFORE_COUNTER}`,
    7: `七${BEFORE_COUNTER}`,
    8: `八${BEFORE_COUNTER}`,
    9: `九${BEFORE_COUNTER}`,
    10: `十${BEFORE_COUNTER}`,
    11: '十一',
    12: '十二',
  },
  counter: `x, 乘以?, (?<=[\\d一两二双三四五六七八九十半] )人?${COUNTER}, (?<=[吃喝]了?)[份个杯碗]`,
  measure: 'g, kg, ml, cc, kcal, cal, kj, 公?克, 毫升, [大千]?卡(路里)?, 千焦, 分钟, 公里',
  days: ['今天, 今日, 今儿', '昨天, 昨日, 昨儿', '前天', '大前天'],
  weekdays: ['日天', '一', '二', '三', '四', '五', '六'].map(weekday),
  months: [],
  date: '#月#[日号]',
  lastWeek: '上个?(?=星期|礼拜|周)',
  slots: {
    breakfast: '早[餐饭上晨点], 上午, 一早',
    lunch: '午[餐饭], 中[午饭餐], 早午餐',
    afternoon: '下午茶?',
    dinner: '晚[餐饭上], 傍晚',
    late: '[夜宵消][宵夜], 睡前, 半夜',
    snack: '加餐',
  },
  moments: [
    ['今早', 0, 'breakfast'],
    ['今晚', 0, 'dinner'],
    ['昨早', 1, 'breakfast'],
    ['昨晚, 昨夜', 1, 'dinner'],
    ['前晚', 2, 'dinner'],
  ],
  clock: '(凌晨)?(?!一点(?![半钟]))%点(?![点儿心五])(半|#分?|钟)?(多|左右)?, \\d\\d?:\\d\\d',
  halfPast: '半',
  am: '凌晨',
  pm: '',
  daysAgo: '%天前',
  weeksAgo: '%个?(周|星期|礼拜)前',
  halfHoursAgo: ['半个?小时前', '(1|一)个半小时前'],
  hoursAgo: '%个?小时前',
  minutesAgo: '#分钟前',
  lookalikes:
    '昨[天晚]的?(剩|没吃完|做的|买的), 午餐肉, 早餐[店奶饼], 三杯[鸡菇], 晚上好, 早上好, 比平[常时], 不一样, 和牛, 一点点',
};
