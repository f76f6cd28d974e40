// What ExtractorPage does in a web view, on the other side of webView.tsx.
import { parentPort } from 'node:worker_threads';
import { tsImport } from 'tsx/esm/api';
import '../../../../../testkit/pdfJsOnNode.mjs';

const { createAnswerer } = await tsImport(
  '../../../../src/device/pdf/webview/answerer.ts',
  import.meta.url,
);

const calls = [];
const action =
  (name) =>
  (...args) =>
    new Promise((resolve, reject) => {
      const call = calls.push({ resolve, reject }) - 1;
      parentPort.postMessage(JSON.stringify({ call, name, args }));
    });
const answer = createAnswerer({
  readFile: action('readFile'),
  readCMap: action('readCMap'),
  onAnswer: action('onAnswer'),
});

let answeredId;
parentPort.on('message', (message) => {
  const { asked, call, result, error } = JSON.parse(message);
  if (error) calls[call].reject(new Error(error));
  else if (!asked) calls[call].resolve(result);
  else if (asked.id !== answeredId) {
    answeredId = asked.id;
    answer(asked);
  }
});
