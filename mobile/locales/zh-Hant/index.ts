import about from './about.json';
import account from './account.json';
import calendar from './calendar.json';
import camera from './camera.json';
import chat from './chat.json';
import common from './common.json';
import entry from './entry.json';
import foods from './foods.json';
import lists from './lists.json';
import memory from './memory.json';
import paywall from './paywall.json';
import phone from './phone.json';
import plan from './plan.json';
import session from './session.json';
import settings from './settings.json';
import today from './today.json';
import trends from './trends.json';
import units from './units.json';
import usuals from './usuals.json';
import welcome from './welcome.json';

export const translation = {
  about,
  account,
  calendar,
  camera,
  chat,
  common,
  entry,
  foods,
  lists,
  memory,
  paywall,
  phone,
  plan,
  session,
  settings,
  today,
  trends,
  units,
  usuals,
  welcome,
};
