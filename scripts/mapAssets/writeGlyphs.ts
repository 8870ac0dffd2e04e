import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { LABEL_FONT } from '../../src/styles/map/labelFont';

const SOURCE_DIRECTORY = 'node_modules/smp-noto-glyphs/fixtures/glyphs';
const RANGE_SIZE = 256;
const CODE_UNIT_COUNT = 0x10000;
/** Latin with its extensions and accents, Greek, Cyrillic, punctuation and letterlike symbols. */
const DRAWN_RANGE_STARTS = [0, 256, 512, 768, 1024, 7680, 8192, 8448];

/** A length-delimited Protocol Buffers field of under 128 bytes. */
function encodeField(fieldNumber: number, content: Buffer): Buffer {
  return Buffer.concat([Buffer.of((fieldNumber << 3) | 2, content.length), content]);
}

function encodeEmptyRange(range: string): Buffer {
  const fields = [encodeField(1, Buffer.from(LABEL_FONT)), encodeField(2, Buffer.from(range))];
  return encodeField(1, Buffer.concat(fields));
}

/** Every range gets a file: on the phone, one that fails to load takes all labels of its tile with it. */
export async function writeGlyphs(outputDirectory: string): Promise<void> {
  await mkdir(`${outputDirectory}/${LABEL_FONT}`, { recursive: true });
  for (let start = 0; start < CODE_UNIT_COUNT; start += RANGE_SIZE) {
    const range = `${start}-${start + RANGE_SIZE - 1}`;
    const path = `${outputDirectory}/${LABEL_FONT}/${range}.pbf`;
    await (DRAWN_RANGE_STARTS.includes(start)
      ? copyFile(`${SOURCE_DIRECTORY}/${range}.pbf`, path)
      : writeFile(path, encodeEmptyRange(range)));
  }
}
