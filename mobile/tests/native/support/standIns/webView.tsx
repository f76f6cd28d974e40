import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { Component } from 'react';
import { View } from 'react-native';
import type { AppProcess } from '../appProcess';

const PDFJS = dirname(require.resolve('pdfjs-dist/package.json'));

/** In place of Metro's `require.context`, which Jest lacks. */
export const cMaps = {
  readCMap: async (filename) => readFileSync(join(PDFJS, 'cmaps', filename), 'base64'),
};

/**
 * The web view of an Expo DOM component, with the testID `web-view`. Props and the arguments and
 * results of functions cross it as JSON. Given the option `webViews`, the app's extractor and the
 * real pdf.js run in a thread; otherwise the view never finishes loading.
 */
export function createDomWebView(app: AppProcess) {
  return class WebView extends Component {
    private page?: Worker;

    componentDidMount() {
      if (!app.device.options.webViews) return;
      const page = new Worker(join(__dirname, 'webViewPage.mjs'));
      this.page = page;
      page.on('message', async (message) => {
        const { call, name, args } = JSON.parse(message);
        const outcome = await app
          .later(() => this.props[name](...args))
          .then(
            (result) => ({ result }),
            (error) => ({ error: error.message }),
          );
        page.postMessage(JSON.stringify({ call, ...outcome }));
      });
      app.onKill(() => page.terminate());
      this.componentDidUpdate();
    }

    componentDidUpdate() {
      this.page?.postMessage(JSON.stringify({ asked: this.props.asked }));
    }

    componentWillUnmount() {
      this.page?.terminate();
    }

    render() {
      return <View testID="web-view" />;
    }
  };
}
