// The app's Hermes has all of these. The older stand-alone VM, the only one published to npm, does not.
import { Buffer } from 'buffer';

Object.defineProperty(Array.prototype, 'at', {
  value(index: number) {
    return this[index < 0 ? this.length + index : index];
  },
});

Promise.allSettled = (promises) =>
  Promise.all(
    promises.map((promise) =>
      promise.then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );

globalThis.atob = (base64) => Buffer.from(base64, 'base64').toString('latin1');
globalThis.btoa = (binaryString) => Buffer.from(binaryString, 'latin1').toString('base64');
