import { type Frame, FRAMES } from '../../../dev/preview/frames';
import type { ThemeName } from '../../../src/styles/theme';
import type { Phone } from '../../e2e/support/Phone';

interface Variant {
  frame: Frame;
  theme: ThemeName;
  fontScale?: number;
  keyboardHeightPx?: number;
}

function rotateFrame({ width, height, insetBottomPx }: Frame): Frame {
  return { width: height, height: width, insetTopPx: 0, insetBottomPx };
}

export const BASE_VARIANT: Variant = { frame: FRAMES.phone, theme: 'light' };

const THEME_VARIANTS: Variant[] = [
  BASE_VARIANT,
  { frame: FRAMES.phone, theme: 'dark' },
  { frame: FRAMES.phone, theme: 'night' },
];

const PORTRAIT_VARIANTS: Variant[] = [
  ...THEME_VARIANTS,
  { frame: FRAMES.smallPhone, theme: 'light' },
  { frame: FRAMES.smallPhone, theme: 'light', fontScale: 1.3 },
];

export const VARIANT_SETS = {
  themes: THEME_VARIANTS,
  portrait: PORTRAIT_VARIANTS,
  all: [
    ...PORTRAIT_VARIANTS,
    { frame: rotateFrame(FRAMES.smallPhone), theme: 'light' },
    { frame: rotateFrame(FRAMES.phone), theme: 'light' },
    { frame: FRAMES.tablet, theme: 'light' },
    { frame: FRAMES.tablet, theme: 'night' },
    { frame: { ...FRAMES.tablet, width: 768, height: 1024 }, theme: 'dark' },
  ],
  keyboard: [
    { frame: FRAMES.phone, theme: 'light', keyboardHeightPx: 336 },
    { frame: FRAMES.smallPhone, theme: 'light', keyboardHeightPx: 260 },
    { frame: FRAMES.smallPhone, theme: 'light', keyboardHeightPx: 260, fontScale: 1.3 },
    { frame: rotateFrame(FRAMES.phone), theme: 'light', keyboardHeightPx: 200 },
  ],
} satisfies Record<string, Variant[]>;

/** Changes the open page, so that a scene is entered only once. */
export async function applyVariant({ page }: Phone, variant: Variant): Promise<void> {
  await page.setViewportSize({ width: variant.frame.width, height: variant.frame.height });
  await page.evaluate(({ frame, theme, fontScale = 1, keyboardHeightPx = 0 }) => {
    const { style } = document.documentElement;
    style.setProperty('--font-scale', `${fontScale}`);
    style.setProperty('--inset-top', `${frame.insetTopPx}px`);
    style.setProperty('--inset-bottom', `${keyboardHeightPx ? 0 : frame.insetBottomPx}px`);
    style.setProperty('--keyboard-height', `${keyboardHeightPx}px`);
    const { updateSettings } = window.preview.stores.settings.getState();
    updateSettings(theme === 'night' ? { nightMode: true } : { nightMode: false, theme });
  }, variant);
}

export function formatFileName(sceneName: string, { frame, theme, fontScale }: Variant): string {
  return `${sceneName}${fontScale ? 'LargeText' : ''}-${theme}-${frame.width}.png`;
}
