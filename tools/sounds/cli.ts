import { writeFileSync } from 'node:fs';

import { RECIPES } from './recipes';
import { renderSound } from './synthesis';

for (const [name, recipe] of Object.entries(RECIPES)) {
  const file = `assets/sounds/${name}.wav`;
  writeFileSync(file, renderSound(recipe));
  console.log(`Wrote ${file}`);
}
