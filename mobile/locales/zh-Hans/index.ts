import chat from './chat.json';
import common from './common.json';
import entry from './entry.json';
import settings from './settings.json';
import today from './today.json';
import units from './units.json';
import welcome from './welcome.json';

export const translation = {
  chat,
  common,
  entry,
  settings,
  today,
  units,
  welcome,
};
