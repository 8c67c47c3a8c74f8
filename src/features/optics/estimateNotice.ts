export const ESTIMATE_NOTICE =
  'Results are planning estimates from a distortion-free (rectilinear) lens model. Check them on site.';
