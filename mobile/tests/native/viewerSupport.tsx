import { openingView } from '@paperless/shared';
import { render } from '@testing-library/react-native/pure';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Tablet } from './support';

const MANAGER = { activate() {}, end() {}, fail() {} };

/** Sends the pane the touch events that the system would. A finger is `[id, x, y]`. */
function send(callback: string, pointerType = 0) {
  return (...fingers: number[][]) => {
    const changedTouches = fingers.map(([id, x, y]) => ({ id, x, y }));
    getByGestureTestId('pane-left').handlers[callback]({ changedTouches, pointerType }, MANAGER);
  };
}

export const touch = {
  down: send('onTouchesDown'),
  stylusDown: send('onTouchesDown', 1),
  cancel: send('onTouchesCancelled'),
  move: send('onTouchesMove'),
  up: send('onTouchesUp'),
};

/** The viewer on a file in a tablet's cache, with a parent that applies what it reports. */
export async function showViewer(
  name: string,
  bytes: Uint8Array,
  document,
  initial = {},
  device = {},
) {
  const tablet = new Tablet(device);
  tablet.require('src/i18n');
  const { Viewer } = tablet.require('src/viewer/Viewer');
  const { File, Paths } = tablet.require('../node_modules/expo-file-system/src');
  const file = new File(Paths.cache, name);
  file.create();
  file.write(bytes);

  const { Documents } = tablet.require('src/documents/Documents');
  const { DocumentsProvider } = tablet.require('src/viewer/DocumentsProvider');
  const documents = new Documents(tablet.require('src/platform/pdf/pdfEngine').createPdfEngine());
  documents.prepare(file.uri, {});

  const shown = { id: 'material', name, uri: file.uri, ...document };
  const viewer = { tablet, changes: [], reports: [], drawn: [], view: null, set: null };
  function Parent() {
    const [props, setProps] = useState({
      control: 'presenter',
      view: openingView(''),
      pageWidths: null,
      ...initial,
    });
    viewer.view = props.view;
    viewer.set = ({ view, ...rest }) =>
      setProps((old) => ({ ...old, ...rest, view: { ...old.view, ...view } }));
    const apply = (log) => (view) => {
      log.push(view);
      viewer.set({ view });
    };
    return (
      <GestureHandlerRootView>
        <Viewer
          {...props}
          document={shown}
          onChange={apply(viewer.changes)}
          onReport={apply(viewer.reports)}
          onPageWidths={(pageWidths) => viewer.set({ pageWidths })}
          onStylus={() => viewer.set({ hasStylus: true })}
          onMark={(mark) => viewer.drawn.push({ ...mark, page: props.view.page })}
        />
      </GestureHandlerRootView>
    );
  }
  tablet.screen = render(
    <DocumentsProvider documents={documents}>
      <Parent />
    </DocumentsProvider>,
  );
  tablet.process.onKill(() => tablet.screen.unmount());
  await tablet.screen.findByTestId('pane-left-page');
  return viewer;
}
