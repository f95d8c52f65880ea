import { createContext } from 'react';

import type { Zone } from '@/domain/time/zone';
import { chooseLanguage } from '@/lib/i18n/languages';
import { createTranslate } from '@/lib/i18n/translate';

export const t = createTranslate(chooseLanguage(navigator.languages));

export const computerZone: Zone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The zone that the open backup counts its days in. */
export const ZoneContext = createContext(computerZone);
