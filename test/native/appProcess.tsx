import { act, render } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';

const core = jest.requireMock('expo-modules-core');

const requireStub = core.requireOptionalNativeModule;

/** jest-expo stubs the modules that have no fake here. One of them would pass for Expo Go. */
const stubOf = (name: string) => (name === 'ExpoGo' ? null : requireStub(name));

// Each launch evaluates Doba and its libraries anew. The renderer needs these to stay the same.
for (const name of ['react', 'react-native', '@react-navigation/native']) {
  const shared = jest.requireActual(name);
  jest.doMock(name, () => shared);
}

/** Doba's process on the phone: it loads index.ts, draws its root component, and can be killed. */
export class AppProcess {
  isRunning = false;
  private view = null;
  private Root = null;
  private loadedModules = new Map();
  private stateListeners = new Set();

  /** `nativeModules` gives the fakes, under the names that the libraries ask Expo for. */
  constructor(private nativeModules: () => object) {}

  get isInFront() {
    return this.isRunning && AppState.currentState === 'active';
  }

  get hasScreen() {
    return this.view !== null;
  }

  open() {
    if (!this.isRunning) this.start('active');
    this.view ??= render(<this.Root />);
    this.setState('active');
  }

  startWithoutScreen() {
    if (!this.isRunning) this.start('background');
  }

  leave() {
    this.setState('background');
  }

  kill() {
    this.view?.unmount();
    this.view = null;
    this.isRunning = false;
    this.loadedModules.forEach(disconnect);
    this.loadedModules.clear();
    this.stateListeners.clear();
    jest.clearAllTimers();
  }

  /** Sends a native module's event to JavaScript. */
  emit(moduleName: string, event: string, body: object) {
    act(() => this.loadedModules.get(moduleName)?.emit(event, body));
  }

  private setState(state: string) {
    if (AppState.currentState === state) return;
    AppState.currentState = state;
    act(() => this.stateListeners.forEach((listener) => listener(state)));
  }

  private start(state: string) {
    this.isRunning = true;
    AppState.currentState = state;
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
      this.stateListeners.add(listener);
      return { remove: () => this.stateListeners.delete(listener) };
    });
    this.loadNativeModules();
    jest.isolateModules(() => {
      jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_, getRoot) => {
        this.Root = getRoot();
      });
      jest.requireActual('../../index');
    });
  }

  private loadNativeModules() {
    for (const [name, fake] of Object.entries(this.nativeModules())) {
      const module = Object.assign(new core.NativeModule(), fake, { __expo_module_name__: name });
      this.loadedModules.set(name, module);
    }
    core.requireNativeModule = (name) => this.loadedModules.get(name) ?? stubOf(name);
    core.requireOptionalNativeModule = core.requireNativeModule;
  }
}

/** Promises cannot be killed, so a dead process's leftover work stalls at its next native call. */
function disconnect(module) {
  for (const name of Object.keys(module).filter((key) => key.endsWith('Async'))) {
    module[name] = () => new Promise(() => {});
  }
}
