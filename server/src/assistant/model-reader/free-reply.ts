import { InvalidAnswer } from '../../model/model';
import { escapeMarkdown } from '../wording/phrasebook';

const LONGEST_REPLY = 600;

/** Model-written. Words that claim a change to the diary, or call a food safe. */
const CLAIMS = {
  en: /\b(logged|saved|recorded|tracked|added|deleted|removed|updated|noted|done|safe)\b/,
  es: /\b(registr|guard|anot|apunt|añad|agreg|elimin|borr|actualiz)(ad[oa]|id[oa]|é|í)|\b(listo|hecho|segur[oa]s?)\b/,
  fr: /\b(enregistr|ajout|not|supprim|sauvegard|modifi)é|c['’]est fait|sans (danger|risque)/,
  ja: /(記録|登録|保存|追加|削除|更新)(しまし|した|済|完了|され|してお)|安全/,
  ko: /(기록|등록|저장|추가|삭제|수정) ?(했|하였|됐|되었|완료|해 ?두|해 ?뒀)|안전/,
  zh: /已.{0,4}([记記]|保存|儲存|添加|新增|加入|[删刪]除|更新)|([记記][录錄下]?|保存|添加)(好?了|完成|成功)|安全/,
};

/** A model's own words as markdown. Figures and the state of the diary come only from code. */
export function freeReply(text: string): string {
  const folded = text.normalize('NFKC').toLowerCase();
  if (text.length > LONGEST_REPLY) throw new InvalidAnswer('The reply is too long.');
  if (/\d|:\/\/|www\./.test(folded)) throw new InvalidAnswer('A reply holds no digits and no links.');
  if (Object.values(CLAIMS).some((claim) => claim.test(folded))) {
    throw new InvalidAnswer('A reply never says that something is logged, saved, changed or safe.');
  }
  return escapeMarkdown(text.trim());
}
