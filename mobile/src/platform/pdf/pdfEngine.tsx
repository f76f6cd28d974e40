import type { PdfEngine } from '../../device/pdf/pdfEngine.types';
import { PdfPage } from '../../device/pdf/PdfPage';
import { ExtractorViews } from '../../device/pdf/webview/ExtractorViews';
import { RemoteExtractors } from '../../device/pdf/webview/RemoteExtractors';

/** react-native-pdf paints, and holds a file only while it shows it. pdf.js extracts. */
export function createPdfEngine(): PdfEngine {
  const extractors = new RemoteExtractors();
  return {
    warm: () => undefined,
    open: (uri) => ({
      Picture: (props) => <PdfPage {...props} uri={uri} />,
      structure: () => extractors.ask(uri, { type: 'structure' }),
      pages: (pages) => extractors.ask(uri, { type: 'pages', pages }),
      stopExtracting: () => extractors.stop(uri),
      close: async () => extractors.stop(uri),
    }),
    whenFirstPage: async () => undefined,
    stop: async () => undefined,
    Backstage: () => <ExtractorViews extractors={extractors} />,
  };
}
