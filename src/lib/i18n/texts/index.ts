import * as common from './common';
import * as entries from './entries';
import * as refusals from './refusals';
import * as time from './time';

/** Each topic's file holds its English and Polish texts side by side. */
export const topics = { common, entries, refusals, time };
