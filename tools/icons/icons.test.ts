import { ICONS, renderIcon } from './icons';

const SIZE = 216;

function opacitiesOf(name: keyof typeof ICONS) {
  const { pixels } = renderIcon({ ...ICONS[name], pixels: SIZE });
  return Array.from({ length: SIZE * SIZE }, (_, index) => pixels[index * 4 + 3]);
}

test.each(['icon', 'adaptive-background'] as const)('%s has no transparency', (name) => {
  expect(new Set(opacitiesOf(name))).toEqual(new Set([255]));
});

test.each(['adaptive-foreground', 'adaptive-monochrome'] as const)(
  "%s fills Android's 66 dp safe circle and stays inside it",
  (name) => {
    const centre = (SIZE - 1) / 2;
    const reaches = opacitiesOf(name).flatMap((opacity, index) =>
      opacity > 0 ? [Math.hypot((index % SIZE) - centre, Math.floor(index / SIZE) - centre)] : [],
    );
    const diameter = (2 * Math.max(...reaches) * 108) / SIZE;
    expect(diameter).toBeGreaterThan(55);
    expect(diameter).toBeLessThan(66);
  },
);
