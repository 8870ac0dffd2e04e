import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import './app.css';
import { createPreview } from './createPreview';
import { parseLaunchOptions } from './launchOptions';

const options = parseLaunchOptions(location.search);
const { style } = document.documentElement;
style.setProperty('--font-scale', `${options.fontScale}`);
style.setProperty('--inset-top', `${options.insetTopPx}px`);
style.setProperty('--inset-bottom', `${options.insetBottomPx}px`);

// Text is measured once, so the fonts load before the first render.
const FONTS = [
  '400 1em Roboto',
  '500 1em Roboto',
  '700 1em Roboto',
  '1em Comfortaa-Bold',
  '1em MaterialDesignIcons',
];
const [preview] = await Promise.all([
  createPreview(options),
  ...FONTS.map(font => document.fonts.load(font)),
]);

window.preview = preview;
createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={preview.services} />,
);
