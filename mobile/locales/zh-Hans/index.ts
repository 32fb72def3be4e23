import camera from './camera.json';
import chat from './chat.json';
import common from './common.json';
import entry from './entry.json';
import paywall from './paywall.json';
import phone from './phone.json';
import settings from './settings.json';
import plan from './plan.json';
import session from './session.json';
import calendar from './calendar.json';
import trends from './trends.json';
import today from './today.json';
import units from './units.json';
import welcome from './welcome.json';

export const translation = {
  camera,
  chat,
  common,
  entry,
  paywall,
  phone,
  settings,
  plan,
  session,
  calendar,
  trends,
  today,
  units,
  welcome,
};
