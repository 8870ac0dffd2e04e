import { createRoot } from 'react-dom/client';
import { formatAppPath } from '../launchOptions';
import './panel.css';
import { PreviewPage } from './PreviewPage';

const MIN_PANEL_WIDTH_PX = 860;

if (innerWidth < MIN_PANEL_WIDTH_PX) {
  location.replace(formatAppPath({}));
} else {
  createRoot(document.getElementById('root') as HTMLElement).render(<PreviewPage />);
}
