import { aWorkplace } from '@test/builders';

import { reportFileName } from '../fileName';

it.each([
  ['Ward A', 'doba-2026-10-ward-a'],
  ['Łódź; "SOR"', 'doba-2026-10-lodz-sor'],
  ['../../etc', 'doba-2026-10-etc'],
  ['Київський госпіталь 2', 'doba-2026-10-київський-госпіталь-2'],
  ['🏥', 'doba-2026-10-7f3a'],
])('names the report of %s %s', (name, fileName) => {
  const workplace = aWorkplace({ id: '7f3a', name });

  expect(reportFileName({ month: '2026-10', workplace })).toBe(fileName);
});
