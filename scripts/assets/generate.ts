import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { getAlpha2Codes } from 'i18n-iso-countries';

import { buildCountryGrid } from './country-grid';
import { buildCountryNames } from './country-names';
import { buildFlags } from './flags';
import { buildLogoImages } from './logo-images';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

// Ascension Island and Tristan da Cunha have calling codes but only reserved ISO codes.
const isoCodes = [...Object.keys(getAlpha2Codes()), 'AC', 'TA'].sort();

const dataFiles = {
  'country-grid.json': buildCountryGrid(),
  'country-names.json': buildCountryNames(isoCodes),
  // XX is the neutral flag for an unknown code.
  'flags.json': buildFlags([...isoCodes, 'EU', 'XX']),
};

for (const [fileName, data] of Object.entries(dataFiles)) {
  writeFileSync(path.join(ASSETS_DIRECTORY, 'data', fileName), `${JSON.stringify(data)}\n`);
}
for (const [fileName, content] of Object.entries(buildLogoImages())) {
  writeFileSync(path.join(ASSETS_DIRECTORY, 'images', fileName), content);
}
