// A desktop window shows the phone frame, whose iframe loads this page again at phone size.
const isDesktopWindow =
  window.self === window.top &&
  window.matchMedia('(min-width: 900px) and (pointer: fine)').matches &&
  !new URLSearchParams(window.location.search).has('fullWindow');

await (isDesktopWindow ? import('./frame/main') : import('./main'));

export {};
