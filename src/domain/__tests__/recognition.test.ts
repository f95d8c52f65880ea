import { aWorkplace } from '@test/builders';

import { workplaceAt } from '../recognition';

const HERE = { lat: 52.2297, lon: 21.0122 };
const metresNorth = (metres) => ({ lat: HERE.lat + metres / 111_195, lon: HERE.lon });

it('picks the nearest workplace in reach', () => {
  const nearest = aWorkplace(metresNorth(100));

  expect(workplaceAt(HERE, [aWorkplace(metresNorth(250)), nearest])).toBe(nearest);
});

it('judges each workplace by its own radius', () => {
  const campus = aWorkplace({ ...metresNorth(800), radiusM: 1000 });

  expect(workplaceAt(HERE, [aWorkplace(metresNorth(310)), campus])).toBe(campus);
});

it('allows for degrees of longitude being shorter in the north', () => {
  const about270MetresEast = aWorkplace({ lat: HERE.lat, lon: HERE.lon + 0.004 });

  expect(workplaceAt(HERE, [about270MetresEast])).toBe(about270MetresEast);
});

it('never suggests a deleted workplace', () => {
  expect(workplaceAt(HERE, [aWorkplace({ ...HERE, deletedAt: 1 })])).toBeUndefined();
});
