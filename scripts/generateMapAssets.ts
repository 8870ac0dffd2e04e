import { writeGlyphs } from './mapAssets/writeGlyphs';
import { writeSprites } from './mapAssets/writeSprites';

void Promise.all([writeGlyphs('src/assets/glyphs'), writeSprites('src/assets/sprites')]);
