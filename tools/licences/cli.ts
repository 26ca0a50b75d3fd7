import { writeFileSync } from 'node:fs';

import { exportBundles, PLATFORMS, sourcesOf } from '../release/bundles';
import { EMBEDDED } from './embedded';
import { mergeNotices, noticeOf } from './notices';
import { linkedPackages, packagesOf } from './packages';

const SCREEN_FILE = 'assets/licences.json';
const NOTICES_FILE = 'THIRD_PARTY_NOTICES.txt';
const HEADING = 'Remate includes the software and fonts below. This file is written by "npm run licences".';

console.log('Exporting the bundles...');
const folder = exportBundles();
const bundled = packagesOf(PLATFORMS.flatMap((platform) => sourcesOf(folder, platform)));
const notices = mergeNotices([...[...bundled, ...linkedPackages()].map(noticeOf), ...EMBEDDED]);

const sections = notices.map(
  ({ licence, text, packages }) => `${packages.join(', ')}\nLicence: ${licence}\n\n${text}`,
);
writeFileSync(NOTICES_FILE, `${[HEADING, ...sections].join(`\n\n${'-'.repeat(80)}\n\n`)}\n`);
writeFileSync(SCREEN_FILE, `[\n${notices.map((notice) => JSON.stringify(notice)).join(',\n')}\n]\n`);
console.log(`Wrote ${notices.length} notices to ${NOTICES_FILE} and ${SCREEN_FILE}`);
