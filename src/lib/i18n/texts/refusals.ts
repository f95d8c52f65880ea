import type { Polish } from '../textTypes';

export const en = {
  overlap: 'Overlaps %{entry}.',
  endNotAfterStart: 'The end must be after the start.',
  tooLong: 'An entry can be at most %{hours} h long. Split longer work into two entries.',
  startInFuture: 'The start cannot be in the future.',
  alreadyDeleted: 'This entry has been deleted.',
  missingHour: '%{time} does not exist on %{day}: the clocks go forward that night.',
  repeatedHour: '%{time} happens twice on %{day}. Choose summer or winter time.',
  startTooEarly: 'The start cannot be before the year %{year}.',
  noteTooLong: 'The note is too long. Shorten it from %{length} to %{max} characters.',
} as const;

export const pl: Polish<typeof en> = {
  overlap: 'Nakłada się na wpis: %{entry}.',
  endNotAfterStart: 'Koniec musi być później niż początek.',
  tooLong: 'Wpis może trwać najwyżej %{hours} h. Dłuższą pracę podziel na dwa wpisy.',
  startInFuture: 'Początek nie może być w przyszłości.',
  alreadyDeleted: 'Ten wpis został usunięty.',
  missingHour: 'Godzina %{time} nie istnieje (%{day}): tej nocy zegary przestawia się do przodu.',
  repeatedHour: 'Godzina %{time} występuje dwa razy (%{day}). Wybierz czas letni albo zimowy.',
  startTooEarly: 'Początek nie może być przed rokiem %{year}.',
  noteTooLong: 'Notatka jest za długa. Skróć ją z %{length} do %{max} znaków.',
};
