import type { Polish } from '../textTypes';

export const en = {
  required: 'Fill in this field.',
  ambiguousNumber: 'The separator could mean thousands or a fraction. Write it like 1200 or 1.20.',
  notCoordinates: 'Enter the latitude and then the longitude, like 52.2297, 21.0122.',
  someText: 'It must be text of 1 to %{max} characters.',
  text: 'It must be text of at most %{max} characters.',
  amount: 'It must be a number from 0 to %{max}, with at most two decimal places.',
  latitude: 'The latitude must be a number from −%{max} to %{max}.',
  longitude: 'The longitude must be a number from −%{max} to %{max}.',
  wholeNumber: 'It must be a whole number from 1 to %{max}.',
  duration: 'The work must last from 1 min to %{hours} h.',
  color: 'It must be a colour written as #RRGGBB.',
  startTime: 'It must be a time like 07:30.',
  decimalMark: '.',
  nameTaken: 'Another workplace already has this name.',
  addressTyped: 'Tap Search to find this address, or clear it.',
  searching: 'Doba is still finding the location. Save again in a moment.',
} as const;

export const pl: Polish<typeof en> = {
  required: 'Wypełnij to pole.',
  ambiguousNumber: 'Separator może oznaczać tysiące albo ułamek. Wpisz na przykład 1200 albo 1,20.',
  notCoordinates: 'Wpisz szerokość, a potem długość geograficzną, na przykład 52.2297, 21.0122.',
  someText: 'Tekst musi mieć od 1 do %{max} znaków.',
  text: 'Tekst może mieć do %{max} znaków.',
  amount: 'Musi to być liczba od 0 do %{max}, najwyżej z dwoma miejscami po przecinku.',
  latitude: 'Szerokość geograficzna musi być liczbą od −%{max} do %{max}.',
  longitude: 'Długość geograficzna musi być liczbą od −%{max} do %{max}.',
  wholeNumber: 'Musi to być liczba całkowita od 1 do %{max}.',
  duration: 'Praca musi trwać od 1 min do %{hours} h.',
  color: 'Musi to być kolor zapisany jako #RRGGBB.',
  startTime: 'Musi to być godzina, na przykład 07:30.',
  decimalMark: ',',
  nameTaken: 'Inne miejsce pracy ma już tę nazwę.',
  addressTyped: 'Dotknij Szukaj, aby znaleźć ten adres, albo go usuń.',
  searching: 'Trwa ustalanie lokalizacji. Zapisz ponownie za chwilę.',
};
