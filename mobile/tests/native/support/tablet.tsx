import { setRenderResult } from '@testing-library/react-native/build/screen';
import { fireEvent, render, waitFor, type RenderResult } from '@testing-library/react-native/pure';
import { AppProcess } from './appProcess';
import { Device, type DeviceOptions, type PickedFile } from './device';
import { installStandIns } from './standIns';

/** A tablet with the real app on it. Every tablet of a test is removed after that test. */
export class Tablet extends Device {
  /** Testing Library's queries for what this tablet shows. */
  screen!: RenderResult;

  /** A module of the app, such as 'src/launch', as this tablet's process sees it. */
  require(path: string) {
    if (!this.process) installStandIns((this.process = new AppProcess(this)));
    return this.process.load(require.resolve(`../../../${path}`));
  }

  /** Opens the app, by a link if one is given, and waits until it shows something. */
  async launch(url: string | null = null) {
    this.initialUrl = url;
    const { App } = this.require('App');
    const app = this.process;
    const screen = (this.screen = render(<App />));
    // A kill can come in the middle of a render, when React cannot unmount.
    app.onKill(() => queueMicrotask(() => screen.unmount()));
    await waitFor(() => {
      if (app.alive && screen.toJSON() === null) throw new Error('The app shows nothing yet.');
    });
    return this;
  }

  async relaunch(url?: string) {
    this.kill();
    await new Promise(setImmediate);
    return this.launch(url);
  }

  /** Testing Library drops events for all but the screen that it takes to be current. */
  get fire() {
    setRenderResult(this.screen);
    return fireEvent;
  }

  /** Waits for an enabled button of that name, and presses it. */
  async press(name: string | RegExp) {
    this.fire.press(await this.screen.findByRole('button', { name, disabled: false }));
  }

  async pressTestId(testID: string) {
    this.fire.press(await this.screen.findByTestId(testID));
  }

  async type(label: string | RegExp, text: string) {
    const field = await waitFor(() => {
      const input = this.screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
      if (!input) throw new Error(`No text field is labelled ${label}.`);
      return input;
    });
    this.fire.changeText(field, text);
    return field;
  }

  /** What the user chooses the next time that the file picker opens. */
  willPick(answer: PickedFile[] | Error) {
    this.pickerAnswers.push(answer);
  }

  setAppState(state: 'active' | 'inactive' | 'background') {
    this.appState = state;
    this.events.emit('appState', state);
  }

  /** The cover is closed, until the result is called. */
  sleep() {
    this.setAppState('background');
    const resume = this.process!.suspend();
    return (sleptMs = 0) => {
      this.clockOffsetMs += sleptMs;
      resume();
      this.setAppState('active');
    };
  }

  /** Offline, open connections break and new ones fail at once. */
  setOnline(online: boolean) {
    this.online = online;
    if (!online) this.process?.network.disconnect();
    this.events.emit('network');
  }

  openUrl(url: string) {
    this.events.emit('url', { url });
  }

  /** Android's back button. Says whether the app handled it. */
  pressBack() {
    return this.events
      .listeners('back')
      .reverse()
      .some((listener) => listener());
  }

  /** Time passes on this tablet alone: its clock jumps, and each timer that is due fires once. */
  skipTime(ms: number) {
    this.clockOffsetMs += ms;
    this.process?.clock.skip(ms);
  }

  /** Every file and stored key whose name or content holds the text. */
  search(text: string) {
    const keys = [...this.asyncStorage, ...this.secureStore]
      .filter((entry) => entry.join().includes(text))
      .map(([key]) => key);
    return [...this.disk.search(text), ...keys];
  }
}

export function launchTablet(options: DeviceOptions = {}) {
  return new Tablet(options).launch();
}
