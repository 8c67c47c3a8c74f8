module.exports = async () => {
  const { startPreview } = await import('../../scripts/startPreview.mjs');
  globalThis.stopPreview = await startPreview();
};
