/** The `localStorage` item that names the active fault, so that it outlasts a reload. */
export const FAULT_KEY = 'screenshots.fault';

export type Fault = 'databaseStall' | 'databaseError' | 'storageFull' | 'renderError';

/** Runs in the page before the app. The browser's SQLite runs in a worker, so every statement is a `postMessage`. */
export const installFaults = (faultKey: string): void => {
  window.Worker = class extends Worker {
    override postMessage(message: unknown) {
      const fault = localStorage.getItem(faultKey);
      if (fault === 'databaseError') throw new Error('Injected fault: disk I/O error');
      if (fault === 'storageFull') throw new Error('Injected fault: database or disk is full');
      if (fault === 'databaseStall') {
        setTimeout(() => this.postMessage(message), 100);
      } else {
        super.postMessage(message);
      }
    }
  };

  // A recipe's picture gets its URL while it renders.
  const createObjectUrl = URL.createObjectURL.bind(URL);
  URL.createObjectURL = (source) => {
    if (localStorage.getItem(faultKey) === 'renderError') throw new Error('Injected fault: render error');
    return createObjectUrl(source);
  };
};
