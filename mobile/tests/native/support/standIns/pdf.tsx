import { readFileSync } from 'node:fs';
import { Component } from 'react';
import { View } from 'react-native';
import type { AppProcess } from '../appProcess';
import { isAndroid } from '../files/disk';
import { realPath } from '../files/uris';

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
 * react-native-pdf, which opens the real file and paints nothing. Its view has the testID
 * `native-pdf` and the props given, plus `loaded` and `loads`.
 */
export function createPdf(app: AppProcess) {
  return class Pdf extends Component {
    state = { loaded: false };
    private loads = 0;

    componentDidMount() {
      this.load();
    }

    componentDidUpdate(before) {
      const nativeProps = ({ children, ...props }) => JSON.stringify(props);
      // Android reloads the document whenever any prop changes.
      const reloads = isAndroid
        ? nativeProps(before) !== nativeProps(this.props)
        : before.source.uri !== this.props.source.uri;
      if (reloads) this.load();
      else if (before.page !== this.props.page && this.state.loaded) this.reportPage();
    }

    componentWillUnmount() {
      this.loads = -1;
    }

    render() {
      return (
        <View {...this.props} testID="native-pdf" loaded={this.state.loaded} loads={this.loads} />
      );
    }

    private reportPage() {
      this.props.onPageChanged?.(this.props.page ?? 1, this.state.pageCount);
    }

    private async load() {
      const attempt = ++this.loads;
      try {
        const { path, size, pageCount } = await app.later(() => openDocument(app, this.props));
        if (attempt !== this.loads) return;
        this.setState({ loaded: true, pageCount }, () => this.reportPage());
        this.props.onLoadComplete?.(pageCount, path, size);
      } catch (error) {
        if (attempt !== this.loads) return;
        this.setState({ loaded: false });
        this.props.onError?.(error);
      }
    }
  };
}
