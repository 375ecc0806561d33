// Writes the list that the Licences screen shows. Run it whenever a dependency comes or goes.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { collectLicences } from './licences/collectLicences';
import { REPOSITORY } from './tools';

writeFileSync(join(REPOSITORY, 'assets/licences.json'), `${JSON.stringify(collectLicences(), null, 2)}\n`);
