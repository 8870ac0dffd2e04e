/** The one font stack in `assets/glyphs`. A layer that names another draws nothing on the phone. */
export const LABEL_FONT = 'NotoSans';
