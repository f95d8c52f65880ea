import * as fc from 'fast-check';

import { takeLoggedFailures } from './failures';

fc.configureGlobal({ seed: 20261025 });

afterEach(() => expect(takeLoggedFailures()).toEqual([]));
