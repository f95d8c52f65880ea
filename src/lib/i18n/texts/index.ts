import * as backup from './backup';
import * as backupFile from './backupFile';
import * as calendar from './calendar';
import * as common from './common';
import * as editor from './editor';
import * as entries from './entries';
import * as errors from './errors';
import * as fields from './fields';
import * as guide from './guide';
import * as home from './home';
import * as location from './location';
import * as notifications from './notifications';
import * as pin from './pin';
import * as privacy from './privacy';
import * as profile from './profile';
import * as refusals from './refusals';
import * as report from './report';
import * as restore from './restore';
import * as settings from './settings';
import * as templates from './templates';
import * as time from './time';
import * as work from './work';
import * as workplaces from './workplaces';

/** Each topic's file holds its English and Polish texts side by side. */
export const topics = {
  backup,
  backupFile,
  calendar,
  common,
  editor,
  entries,
  errors,
  fields,
  guide,
  home,
  location,
  notifications,
  pin,
  privacy,
  profile,
  refusals,
  report,
  restore,
  settings,
  templates,
  time,
  work,
  workplaces,
};
