export interface Frame {
  width: number;
  height: number;
  insetTopPx: number;
  insetBottomPx: number;
}

export const FRAMES = {
  phone: { width: 390, height: 844, insetTopPx: 44, insetBottomPx: 24 },
  smallPhone: { width: 360, height: 640, insetTopPx: 24, insetBottomPx: 0 },
  tablet: { width: 1024, height: 768, insetTopPx: 24, insetBottomPx: 20 },
} satisfies Record<string, Frame>;

export type FrameName = keyof typeof FRAMES;
