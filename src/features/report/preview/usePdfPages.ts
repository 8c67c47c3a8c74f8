import { useEffect, useState } from 'react';
import type { RasterImage } from '../../../core/services/services';
import { useServices } from '../../../core/services/useServices';
import { openPdfPages, type PdfPages } from './pdfPages';

/** A page that scrolls past within this time is never rendered. */
const RENDER_DELAY_MS = 80;

export type Loadable<Value> =
  { readonly status: 'loading' | 'error' } | { readonly status: 'ready'; readonly value: Value };

const LOADING = { status: 'loading' } as const;

export function usePdfPages(pdfPath: string): Loadable<PdfPages> {
  const services = useServices();
  const [state, setState] = useState<Loadable<PdfPages>>(LOADING);

  useEffect(() => {
    let isMounted = true;
    const opening = openPdfPages(services, pdfPath).catch(() => undefined);
    void opening.then((value) => {
      if (isMounted) setState(value ? { status: 'ready', value } : { status: 'error' });
    });
    return () => {
      isMounted = false;
      void opening.then((pages) => pages?.close());
    };
  }, [services, pdfPath]);

  return state;
}

export function usePageImage(
  pages: PdfPages,
  pageIndex: number,
  longestSidePx: number,
): Loadable<RasterImage> {
  // The list recycles its rows, so the state records which page it belongs to.
  const [result, setResult] = useState<{ pageIndex: number; state: Loadable<RasterImage> }>();

  useEffect(() => {
    let isCurrent = true;
    const storeState = (state: Loadable<RasterImage>) =>
      isCurrent && setResult({ pageIndex, state });
    const timer = setTimeout(() => {
      pages.getPageImage(pageIndex, longestSidePx).then(
        (value) => storeState({ status: 'ready', value }),
        () => storeState({ status: 'error' }),
      );
    }, RENDER_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [pages, pageIndex, longestSidePx]);

  return result?.pageIndex === pageIndex ? result.state : LOADING;
}
