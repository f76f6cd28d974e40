import { readFileSync } from 'node:fs';
import { Component } from 'react';
import { View } from 'react-native';
import type { AppProcess } from '../appProcess';
import { isAndroid } from '../files/disk';
import { realPath } from '../files/uris';

/** How long Android goes on painting a page after it has reported the load. */
const PAINTING_MS = 300;

async function openDocument(app: AppProcess, { source, singlePage }) {
  const { PDFDocument } = require('@cantoo/pdf-lib');
  const path = realPath(app.device.disk, source.uri.replace(/^\//, 'file:///'));
  try {
    const bytes = new Uint8Array(readFileSync(path));
    const pages = (await PDFDocument.load(bytes, { password: '' })).getPages();
    const size = pages.at(isAndroid ? 0 : -1).getSize();
    return { path, size, pageCount: isAndroid && singlePage ? 1 : pages.length };
  } catch (cause) {
    const locked = /password/i.test(cause.message);
    const text = locked
      ? 'Password required or incorrect password.'
      : `Load pdf failed. path=${path}`;
    throw new Error(text, { cause });
  }
}

/**
 * The share of its view that a page fills after the view has grown by `factor`. RNPDFPdfView.mm
 * sets the scale within the old limits, and only if a limit differs from its default.
 */
export function shareAfterResize({ minScale = 1, maxScale = 3 }, factor: number) {
  if (isAndroid) return 1;
  if (minScale === 1 && maxScale === 3) return 1 / factor;
  return Math.min(maxScale, Math.max(minScale, factor)) / factor;
}

/**
 * react-native-pdf, which opens the real file and paints nothing. Its view has the testID
 * `native-pdf` and the props given, plus the page that it has `painted` and `reattach`, which is
 * what a list does to a row that scrolls out and back. The device hears of each `pdfHazard`: a
 * document freed under a running render, which can crash Android.
 */
export function createPdf(app: AppProcess) {
  return class Pdf extends Component {
    state = { painted: undefined };
    private loads = 0;
    /** PdfView.java's own `page`. */
    private page = this.props.page ?? 1;
    private opened?: { pageCount: number; at: number };

    componentDidMount() {
      this.load();
    }

    componentDidUpdate(before) {
      const nativeProps = ({ children, ...props }) => JSON.stringify(props);
      if (nativeProps(before) === nativeProps(this.props)) return;
      if (before.page !== this.props.page) this.jumpTo(this.props.page);
      // Android draws afresh after any update, and iOS compares its path by identity.
      this.load();
    }

    componentWillUnmount() {
      this.free();
      this.loads = -1;
    }

    render() {
      const { painted } = this.state;
      const reattach = () => isAndroid && this.load();
      return <View {...this.props} testID="native-pdf" painted={painted} reattach={reattach} />;
    }

    /** With `singlePage` Android's document has one page, so every jump lands on page 1. */
    private jumpTo(page: number) {
      this.page = Math.min(page, this.opened?.pageCount ?? page);
      if (this.opened) this.props.onPageChanged?.(this.page, this.opened.pageCount);
    }

    private free() {
      const isPainting = this.opened && app.clock.now() - this.opened.at < PAINTING_MS;
      if (isAndroid && isPainting) app.device.events.emit('pdfHazard');
      this.opened = undefined;
    }

    private async load() {
      this.free();
      const attempt = ++this.loads;
      const { page } = this;
      try {
        const { path, size, pageCount } = await app.later(() => openDocument(app, this.props));
        if (attempt !== this.loads) return;
        this.opened = { pageCount, at: app.clock.now() };
        this.setState({ painted: page });
        this.props.onLoadComplete?.(pageCount, path, size);
        this.jumpTo(page);
      } catch (error) {
        if (attempt !== this.loads) return;
        this.setState({ painted: undefined });
        this.props.onError?.(error);
      }
    }
  };
}
