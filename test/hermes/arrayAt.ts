// The app's Hermes has `at`. The older stand-alone VM, the only one published to npm, does not.
Object.defineProperty(Array.prototype, 'at', {
  value(index: number) {
    return this[index < 0 ? this.length + index : index];
  },
});
