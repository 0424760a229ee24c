import { t } from '../domain/language/index.js';

// The PDF preview is a page of its own on phones, so it is handed its words.
export const buildPreviewLabels = () => ({
  page: t('Page {number} of {count}'),
  pages: t('Document pages'),
  zoomOut: t('Zoom out'),
  zoomIn: t('Zoom in'),
});
