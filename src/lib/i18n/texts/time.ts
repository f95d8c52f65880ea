import type { Polish } from '../textTypes';

export const en = {
  hours: { one: '%{count} hour', other: '%{count} hours' },
  minutes: { one: '%{count} minute', other: '%{count} minutes' },
  running: 'running',
  summer: '%{time} summer time',
  winter: '%{time} winter time',
  backHour: 'Clocks went back at %{time}. The extra hour is counted.',
  forwardHour: 'Clocks went forward at %{time}. The skipped hour is not counted.',
  backOther: 'Clocks went back at %{time}. The extra %{duration} is counted.',
  forwardOther: 'Clocks went forward at %{time}. The skipped %{duration} is not counted.',
  backLabel: 'clock change +%{duration}',
  forwardLabel: 'clock change −%{duration}',
  warsaw: 'Warsaw',
  timesAreIn: 'Times are in %{city} time',
  useZone: 'Use %{city} time',
  today: 'Today',
  yesterday: 'Yesterday',
} as const;

export const pl: Polish<typeof en> = {
  hours: { one: '%{count} godzina', few: '%{count} godziny', many: '%{count} godzin' },
  minutes: { one: '%{count} minuta', few: '%{count} minuty', many: '%{count} minut' },
  running: 'trwa',
  summer: '%{time} czasu letniego',
  winter: '%{time} czasu zimowego',
  backHour: 'O %{time} cofnięto zegary. Dodatkowa godzina jest wliczona.',
  forwardHour: 'O %{time} przestawiono zegary do przodu. Pominięta godzina nie jest wliczona.',
  backOther: 'O %{time} cofnięto zegary. Dodatkowy czas (%{duration}) jest wliczony.',
  forwardOther:
    'O %{time} przestawiono zegary do przodu. Pominięty czas (%{duration}) nie jest wliczony.',
  backLabel: 'zmiana czasu +%{duration}',
  forwardLabel: 'zmiana czasu −%{duration}',
  warsaw: 'Warszawa',
  timesAreIn: 'Strefa czasowa: %{city}',
  useZone: 'Zmień na: %{city}',
  today: 'Dziś',
  yesterday: 'Wczoraj',
};
