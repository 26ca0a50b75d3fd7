import notices from '../../assets/licences.json';
import { androidSizeOf, exportBundles } from './bundles';
import { faultsOf, megabytes } from './faults';

console.log('Exporting the bundles...');
const folder = exportBundles();

const { codeBytes, assetBytes } = androidSizeOf(folder);
console.log(
  `Android: ${megabytes(codeBytes + assetBytes)} (bundle ${megabytes(codeBytes)}, assets ${megabytes(assetBytes)})`,
);

const credited = notices.flatMap((notice) => notice.packages);
const faults = faultsOf(folder, credited);
if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The bundles hold only the app and the packages it credits.');
}
