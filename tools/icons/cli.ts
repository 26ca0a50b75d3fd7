import { writeFileSync } from 'node:fs';

import { ICONS, renderIcon } from './icons';

for (const [name, icon] of Object.entries(ICONS)) {
  const file = `assets/icons/${name}.png`;
  writeFileSync(file, renderIcon(icon).asPng());
  console.log(`Wrote ${file}`);
}
