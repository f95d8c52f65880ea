import type { Polish } from '../textTypes';

export const en = {
  title: 'Location',
  recognition: 'Workplace recognition',
  recognitionHint:
    'Start reads your position once to suggest where you are. It is never stored or sent.',
  recognitionOff:
    'Turn on workplace recognition in Settings, and Start will suggest this workplace when you are here.',
  useCurrent: 'Use current position',
  useCurrentHint: 'It becomes this workplace’s saved location.',
  address: 'Address',
  search: 'Search',
  addressHint: 'Your phone’s maps service looks the typed address up.',
  coordinates: 'Latitude, longitude',
  radius: 'Radius in metres',
  clear: 'Clear location',
  notFound: 'Address not found. The search needs an internet connection.',
  denied: 'Doba may not use your location. You can allow it in system settings.',
  imprecise: 'Your position is only approximate. Turn on precise location in system settings.',
  noFix: 'Your position could not be found.',
  noMatch: 'None of your saved workplaces is nearby.',
  locating: 'Locating…',
  here: 'You are here',
} as const;

export const pl: Polish<typeof en> = {
  title: 'Lokalizacja',
  recognition: 'Rozpoznawanie miejsca pracy',
  recognitionHint:
    'Start jednorazowo odczytuje lokalizację, aby podpowiedzieć, gdzie jesteś. Nie jest ona zapisywana ani wysyłana.',
  recognitionOff:
    'Włącz rozpoznawanie miejsca pracy w Ustawieniach, a Start podpowie to miejsce, gdy tu będziesz.',
  useCurrent: 'Użyj bieżącej lokalizacji',
  useCurrentHint: 'Zostanie zapisana jako lokalizacja tego miejsca pracy.',
  address: 'Adres',
  search: 'Szukaj',
  addressHint: 'Adres zostanie wyszukany przez usługę map telefonu.',
  coordinates: 'Szerokość, długość geograficzna',
  radius: 'Promień w metrach',
  clear: 'Wyczyść lokalizację',
  notFound: 'Nie znaleziono adresu. Wyszukiwanie wymaga połączenia z internetem.',
  denied: 'Doba nie ma dostępu do lokalizacji. Możesz go włączyć w ustawieniach systemowych.',
  imprecise: 'Lokalizacja jest tylko przybliżona. Włącz dokładną w ustawieniach systemowych.',
  noFix: 'Nie udało się ustalić Twojej lokalizacji.',
  noMatch: 'Żadne z zapisanych miejsc pracy nie jest w pobliżu.',
  locating: 'Ustalanie lokalizacji…',
  here: 'Jesteś tutaj',
};
